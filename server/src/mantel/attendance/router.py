from typing import Annotated

from fastapi import APIRouter, Query

from mantel.attendance import batch, service
from mantel.attendance.schemas import (
    AttendanceBatchRequest,
    AttendanceBatchResponse,
    AttendanceFilter,
    AttendanceList,
    AttendanceRejectedResponse,
)
from mantel.auth.dependencies import CurrentStaff, CurrentUser
from mantel.core.dependencies import CurrentTime, DatabaseSession

router = APIRouter(prefix="/attendance", tags=["attendance"])


@router.get("")
def list_attendance(
    user: CurrentUser, session: DatabaseSession, filters: Annotated[AttendanceFilter, Query()]
) -> AttendanceList:
    return AttendanceList(items=service.list_attendance(session, user, filters))


@router.put("", responses={403: {"model": AttendanceRejectedResponse}})
def save_attendance(
    staff: CurrentStaff, session: DatabaseSession, now: CurrentTime, request: AttendanceBatchRequest
) -> AttendanceBatchResponse:
    return batch.save_attendance(session, staff, request.records, now)
