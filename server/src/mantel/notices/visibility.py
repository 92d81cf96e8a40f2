"""Who receives a notice, and who may still see it."""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select

from mantel.auth.models import AuthSession, Role, User
from mantel.auth.sessions import select_active_sessions
from mantel.notices.models import Notice, NoticeRecipient
from mantel.schools.models import School
from mantel.students.models import Student, StudentParent

SELECT_NOTICES = select(
    Notice.id,
    Notice.school_id,
    Notice.type,
    Notice.target_type,
    Notice.target_id,
    Notice.target_name,
    Notice.category,
    Notice.title,
    Notice.body,
    Notice.menu_change,
    Notice.sender_id,
    Notice.sender_role,
    Notice.sent_at,
)

# True while the target is one of the recipient's children, their classroom, or the school.
IS_RECIPIENT_IN_TARGET: ColumnElement[bool] = (
    Notice.target_id == Notice.school_id
) | exists().where(
    StudentParent.user_id == NoticeRecipient.user_id,
    StudentParent.student_id == Student.id,
    ~Student.archived,
    Notice.target_id.in_([Student.id, Student.classroom_id]),
)

RECIPIENT_COUNT = (
    select(func.count()).where(NoticeRecipient.notice_id == Notice.id).label("recipient_count")
)
READ_COUNT = (
    select(func.count(NoticeRecipient.read_at))
    .where(NoticeRecipient.notice_id == Notice.id)
    .label("read_count")
)


SELECT_SENT_NOTICES = SELECT_NOTICES.add_columns(RECIPIENT_COUNT, READ_COUNT)
SELECT_RECEIVED_NOTICES = (
    SELECT_NOTICES.add_columns(NoticeRecipient.read_at)
    .join(NoticeRecipient)
    .where(IS_RECIPIENT_IN_TARGET)
)


def select_visible_notices(user: User, *, retracted: bool = False) -> Select[*tuple[Any, ...]]:
    """Select the `NoticeResponse` fields of every notice that `user` may see."""
    match user.role:
        case Role.ADMIN:
            statement = SELECT_SENT_NOTICES
        case Role.MONITOR:
            statement = SELECT_SENT_NOTICES.where(Notice.sender_id == user.id)
        case Role.PARENT:
            statement = SELECT_RECEIVED_NOTICES.where(NoticeRecipient.user_id == user.id)
    return statement.where(
        Notice.school_id == user.school_id,
        Notice.retracted_at.is_not(None) if retracted else Notice.retracted_at.is_(None),
    )


def select_recipient_sessions(notice_ids: Collection[UUID], now: datetime) -> Select[AuthSession]:
    """Select the auth sessions that may receive events and pushes about `notice_ids`."""
    return (
        select_active_sessions(now)
        .join(NoticeRecipient, NoticeRecipient.user_id == User.id)
        .join(Notice, Notice.id == NoticeRecipient.notice_id)
        .where(Notice.id.in_(notice_ids), School.enrolled, IS_RECIPIENT_IN_TARGET)
    )
