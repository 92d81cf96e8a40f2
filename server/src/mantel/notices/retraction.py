from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.core.errors import NotFoundError, PermissionDeniedError
from mantel.core.services import Services
from mantel.notices.delivery import emit_notice_events
from mantel.notices.models import Notice
from mantel.notices.schemas import NoticeHeader

RETRACTION_WINDOW = timedelta(seconds=600)


def retract_notice(
    session: Session, services: Services, sender: User, notice_id: UUID
) -> NoticeHeader:
    """Hide the notice from everyone and erase its content. Repeating the request is harmless."""
    notice = session.scalar(
        select(Notice).where(Notice.id == notice_id, Notice.school_id == sender.school_id)
    )
    if notice is None:
        raise NotFoundError("Notice", notice_id)
    if notice.sender_id != sender.id:
        raise PermissionDeniedError("not_sender", f"User {sender.id} did not send {notice_id}")
    header = NoticeHeader.model_validate(notice)
    if notice.retracted_at is not None:
        return header

    now = services.clock()
    if now - notice.sent_at > RETRACTION_WINDOW:
        raise PermissionDeniedError(
            "retraction_window_closed",
            f"sentAt is more than {RETRACTION_WINDOW.seconds} seconds ago",
        )
    notice.retracted_at = now
    notice.title = notice.body = ""
    notice.category = notice.menu_change = None
    session.commit()
    emit_notice_events(session, services, "notice:retracted", [header])
    return header
