from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mantel.auth.dependencies import CurrentAdmin, CurrentParent, CurrentStaff, CurrentUser
from mantel.core.dependencies import AppServices, CurrentTime, DatabaseSession
from mantel.notices import retraction, sending, service
from mantel.notices.schemas import (
    CountResponse,
    NoticeCreate,
    NoticeFilter,
    NoticeHeader,
    NoticePage,
    NoticeResponse,
    NoticeTarget,
    RecipientList,
)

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


@router.get("/unread-count")
def count_unread_notices(parent: CurrentParent, session: DatabaseSession) -> CountResponse:
    return CountResponse(count=service.count_unread_notices(session, parent))


@router.get("/recipient-count")
def count_target_parents(
    staff: CurrentStaff, session: DatabaseSession, target: Annotated[NoticeTarget, Query()]
) -> CountResponse:
    return CountResponse(count=service.count_target_parents(session, staff, target))


@router.get("/{notice_id}")
def get_notice(user: CurrentUser, session: DatabaseSession, notice_id: UUID) -> NoticeResponse:
    return service.get_notice(session, user, notice_id)


@router.post("/{notice_id}/read")
def mark_notice_read(
    parent: CurrentParent, session: DatabaseSession, now: CurrentTime, notice_id: UUID
) -> NoticeResponse:
    return service.mark_notice_read(session, parent, notice_id, now)


@router.post("/{notice_id}/retract")
def retract_notice(
    staff: CurrentStaff, session: DatabaseSession, services: AppServices, notice_id: UUID
) -> NoticeHeader:
    return retraction.retract_notice(session, services, staff, notice_id)


@router.get("/{notice_id}/recipients")
def list_recipients(
    admin: CurrentAdmin, session: DatabaseSession, notice_id: UUID
) -> RecipientList:
    return RecipientList(items=service.list_recipients(session, admin, notice_id))
