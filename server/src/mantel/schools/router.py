from uuid import UUID

from fastapi import APIRouter

from mantel.auth.dependencies import CurrentAdmin, CurrentUser
from mantel.core.dependencies import CurrentTime, DatabaseSession
from mantel.core.schemas import EmptyResponse
from mantel.schools import closures, service
from mantel.schools.schemas import CalendarResponse, ClosureRequest, ClosureResponse, SchoolUpdate

router = APIRouter(prefix="/school", tags=["school"])


@router.get("/calendar")
def get_calendar(user: CurrentUser, session: DatabaseSession, now: CurrentTime) -> CalendarResponse:
    return service.get_calendar(session, user.school, now)


@router.patch("")
def update_school(
    admin: CurrentAdmin, session: DatabaseSession, request: SchoolUpdate
) -> EmptyResponse:
    service.update_school(session, admin.school, request)
    return EmptyResponse()


@router.post("/closures", status_code=201)
def create_closure(
    admin: CurrentAdmin, session: DatabaseSession, request: ClosureRequest
) -> ClosureResponse:
    return closures.create_closure(session, admin.school, request)


@router.put("/closures/{closure_id}")
def update_closure(
    admin: CurrentAdmin, session: DatabaseSession, closure_id: UUID, request: ClosureRequest
) -> ClosureResponse:
    return closures.update_closure(session, admin.school, closure_id, request)


@router.delete("/closures/{closure_id}")
def delete_closure(
    admin: CurrentAdmin, session: DatabaseSession, closure_id: UUID
) -> EmptyResponse:
    closures.delete_closure(session, admin.school, closure_id)
    return EmptyResponse()
