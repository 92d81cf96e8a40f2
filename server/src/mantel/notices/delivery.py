"""Socket events and push tasks for notices that are already committed."""

from collections.abc import Sequence

from sqlalchemy import func
from sqlalchemy.orm import Session

from mantel.auth.models import AuthSession
from mantel.core.services import Services
from mantel.notices.models import Notice
from mantel.notices.schemas import NoticeHeader, NoticeResponse
from mantel.notices.visibility import select_recipient_sessions


def emit_notice_events(
    session: Session, services: Services, event_name: str, payloads: Sequence[NoticeHeader]
) -> None:
    payloads_by_id = {payload.id: payload for payload in payloads}
    rows = session.execute(
        select_recipient_sessions(payloads_by_id.keys(), services.clock())
        .with_only_columns(Notice.id, func.array_agg(AuthSession.id))
        .group_by(Notice.id)
    )
    for notice_id, auth_session_ids in rows:
        body = payloads_by_id[notice_id].model_dump(mode="json", by_alias=True)
        services.realtime.emit_event(event_name, body, auth_session_ids)


def deliver_notices(session: Session, services: Services, notices: Sequence[Notice]) -> None:
    if not notices:
        return
    payloads = [NoticeResponse.model_validate(notice) for notice in notices]
    emit_notice_events(session, services, "notice:new", payloads)
    services.task_queue.enqueue_tasks(notices)
