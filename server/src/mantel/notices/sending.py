"""Sending a notice: store it with its recipients, then emit it and enqueue its pushes."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import literal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mantel.auth.models import Role, User
from mantel.core.errors import ConflictError, InvalidFieldError, PermissionDeniedError
from mantel.core.services import Services
from mantel.notices.delivery import deliver_notices
from mantel.notices.models import Notice, NoticeCategory, NoticeRecipient, NoticeType, TargetType
from mantel.notices.schemas import MAX_DINING_BODY_LENGTH, NoticeCreate, NoticeResponse
from mantel.notices.service import get_notice
from mantel.notices.targets import resolve_target, select_target_parent_ids


def send_notice(
    session: Session, services: Services, sender: User, request: NoticeCreate
) -> NoticeResponse:
    if request.type is NoticeType.DINING:
        validate_dining_note(sender, request)
    else:
        validate_school_notice(sender, request)

    notice_id = request.id or uuid4()
    notice = add_notice(session, sender, notice_id, request, services.clock())
    session.commit()
    if notice is not None:
        deliver_notices(session, services, [notice])
    elif session.get_one(Notice, notice_id).sender_id != sender.id:
        raise ConflictError("notice_id_taken", f"id {notice_id} belongs to another sender")
    return get_notice(session, sender, notice_id)


def validate_dining_note(sender: User, request: NoticeCreate) -> None:
    if sender.role is Role.MONITOR and request.target_type is not TargetType.STUDENT:
        raise PermissionDeniedError("forbidden", "Role monitor requires targetType student")
    if request.category is NoticeCategory.ALLERGEN_ADDED:
        raise InvalidFieldError("category", "invalid", "category allergen_added is reserved")
    if not request.category and not request.body:
        raise InvalidFieldError("body", "required", "A dining note requires category or body")
    if len(request.body) > MAX_DINING_BODY_LENGTH:
        raise InvalidFieldError(
            "body", "too_long", f"body exceeds the limit of {MAX_DINING_BODY_LENGTH} characters"
        )


def validate_school_notice(sender: User, request: NoticeCreate) -> None:
    if sender.role is not Role.ADMIN:
        raise PermissionDeniedError("forbidden", "Type school requires role admin")
    if request.category:
        raise InvalidFieldError("category", "invalid", "category requires type dining")
    if not request.title:
        raise InvalidFieldError("title", "required", "A school notice requires title")
    if not request.body:
        raise InvalidFieldError("body", "required", "A school notice requires body")


def add_notice(
    session: Session, sender: User, notice_id: UUID, request: NoticeCreate, now: datetime
) -> Notice | None:
    """Insert the notice and its recipients, or return None if `notice_id` exists.

    The caller commits.
    """
    target = resolve_target(session, sender, request.target_type, request.target_id)
    notice = session.scalar(
        insert(Notice)
        .values(
            id=notice_id,
            school_id=sender.school_id,
            type=request.type,
            target_type=target.type,
            target_id=target.id,
            target_name=target.name,
            category=request.category,
            title=request.title,
            body=request.body,
            sender_id=sender.id,
            sender_role=sender.role,
            sent_at=now,
            task_due_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Notice)
    )
    if notice is not None:
        recipients = select_target_parent_ids(target).add_columns(literal(notice_id))
        session.execute(insert(NoticeRecipient).from_select(["user_id", "notice_id"], recipients))
    return notice
