"""Reading notices."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.core.errors import NotFoundError
from mantel.core.pagination import select_page, split_page
from mantel.notices.models import Notice, NoticeRecipient
from mantel.notices.schemas import (
    NoticeFilter,
    NoticePage,
    NoticeResponse,
    NoticeTarget,
    RecipientResponse,
)
from mantel.notices.targets import resolve_target, select_target_parent_ids
from mantel.notices.visibility import select_visible_notices


def list_notices(session: Session, user: User, filters: NoticeFilter) -> NoticePage:
    statement = select_page(select_visible_notices(user), (Notice.sent_at, Notice.id), filters)
    if filters.type is not None:
        statement = statement.where(Notice.type == filters.type)
    notices = NoticeResponse.validate_rows(session.execute(statement))
    items, next_cursor = split_page(notices, filters, lambda notice: (notice.sent_at, notice.id))
    return NoticePage(items=items, next_cursor=next_cursor)


def get_notice(session: Session, user: User, notice_id: UUID) -> NoticeResponse:
    statement = select_visible_notices(user).where(Notice.id == notice_id)
    row = session.execute(statement).mappings().first()
    if row is not None:
        return NoticeResponse(**row)
    if session.scalar(select_visible_notices(user, retracted=True).where(Notice.id == notice_id)):
        raise NotFoundError("Notice", notice_id, "notice_retracted")
    raise NotFoundError("Notice", notice_id)


def count_unread_notices(session: Session, parent: User) -> int:
    unread_notices = select_visible_notices(parent).where(NoticeRecipient.read_at.is_(None))
    return session.scalars(select(func.count()).select_from(unread_notices.subquery())).one()


def count_target_parents(session: Session, staff: User, request: NoticeTarget) -> int:
    target = resolve_target(session, staff, request.target_type, request.target_id)
    parent_ids = select_target_parent_ids(target).subquery()
    return session.scalars(select(func.count()).select_from(parent_ids)).one()


def list_recipients(session: Session, admin: User, notice_id: UUID) -> list[RecipientResponse]:
    notice = get_notice(session, admin, notice_id)
    rows = session.execute(
        select(User.id, User.name, NoticeRecipient.read_at)
        .join(NoticeRecipient)
        .where(NoticeRecipient.notice_id == notice.id, User.school_id == admin.school_id)
        .order_by(User.name)
    )
    return RecipientResponse.validate_rows(rows)


def mark_notice_read(
    session: Session, parent: User, notice_id: UUID, now: datetime
) -> NoticeResponse:
    """Record the first time that `parent` read the notice."""
    session.execute(
        update(NoticeRecipient)
        .where(
            NoticeRecipient.notice_id == notice_id,
            NoticeRecipient.user_id == parent.id,
            NoticeRecipient.read_at.is_(None),
        )
        .values(read_at=now)
    )
    notice = get_notice(session, parent, notice_id)
    session.commit()
    return notice
