from typing import Annotated

from fastapi import APIRouter, Query

from mantel.absences import service
from mantel.absences.schemas import AbsenceList, StudentDateRange
from mantel.auth.dependencies import CurrentParent, CurrentUser
from mantel.core.dependencies import CurrentTime, DatabaseSession
from mantel.core.schemas import DateRange, EmptyResponse

router = APIRouter(prefix="/absences", tags=["absences"])


@router.get("")
def list_absences(
    user: CurrentUser, session: DatabaseSession, dates: Annotated[DateRange, Query()]
) -> AbsenceList:
    return AbsenceList(items=service.list_absences(session, user, dates))


@router.post("", status_code=201)
def report_absence(
    parent: CurrentParent, session: DatabaseSession, now: CurrentTime, request: StudentDateRange
) -> AbsenceList:
    return AbsenceList(items=service.report_absence(session, parent, request, now))


@router.delete("")
def cancel_absence(
    parent: CurrentParent,
    session: DatabaseSession,
    now: CurrentTime,
    request: Annotated[StudentDateRange, Query()],
) -> EmptyResponse:
    service.cancel_absence(session, parent, request, now)
    return EmptyResponse()
