from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mantel.auth.dependencies import CurrentParent, CurrentStaff, CurrentUser
from mantel.core.dependencies import AppServices, CurrentTime, DatabaseSession
from mantel.notices import sending, service
from mantel.notices.schemas import NoticeCreate, NoticeFilter, NoticePage, NoticeResponse

router = APIRouter(prefix="/notices", tags=["notices"])


@router.get("")
def list_notices(
    user: CurrentUser, session: DatabaseSession, filters: Annotated[NoticeFilter, Query()]
) -> NoticePage:
    return service.list_notices(session, user, filters)


@router.post("", status_code=201)
def send_notice(
    staff: CurrentStaff, session: DatabaseSession, services: AppServices, request: NoticeCreate
) -> NoticeResponse:
    return sending.send_notice(session, services, staff, request)


@router.get("/{notice_id}")
def get_notice(user: CurrentUser, session: DatabaseSession, notice_id: UUID) -> NoticeResponse:
    return service.get_notice(session, user, notice_id)


@router.post("/{notice_id}/read")
def mark_notice_read(
    parent: CurrentParent, session: DatabaseSession, now: CurrentTime, notice_id: UUID
) -> NoticeResponse:
    return service.mark_notice_read(session, parent, notice_id, now)
