"""Reading notices."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, tuple_, update
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.core.errors import NotFoundError
from mantel.core.pagination import decode_cursor, encode_cursor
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
    statement = select_visible_notices(user).order_by(Notice.sent_at.desc(), Notice.id.desc())
    if filters.type is not None:
        statement = statement.where(Notice.type == filters.type)
    if filters.cursor is not None:
        statement = statement.where(
            tuple_(Notice.sent_at, Notice.id) < decode_cursor(filters.cursor)
        )

    # One extra row tells whether another page exists.
    rows = session.execute(statement.limit(filters.limit + 1)).mappings().all()
    items = [NoticeResponse(**row) for row in rows[: filters.limit]]
    has_next_page = len(rows) > filters.limit
    next_cursor = encode_cursor(items[-1].sent_at, items[-1].id) if has_next_page else None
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
    return [RecipientResponse.model_validate(row) for row in rows]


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
