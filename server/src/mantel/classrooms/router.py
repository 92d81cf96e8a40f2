from fastapi import APIRouter

from mantel.auth.dependencies import CurrentAdmin, CurrentStaff
from mantel.classrooms import service
from mantel.classrooms.schemas import ClassroomCreate, ClassroomList, ClassroomResponse
from mantel.core.dependencies import DatabaseSession

router = APIRouter(prefix="/classrooms", tags=["classrooms"])


@router.get("")
def list_classrooms(staff: CurrentStaff, session: DatabaseSession) -> ClassroomList:
    return ClassroomList(items=service.list_classrooms(session, staff))


@router.post("", status_code=201)
def create_classroom(
    admin: CurrentAdmin, session: DatabaseSession, request: ClassroomCreate
) -> ClassroomResponse:
    return service.create_classroom(session, admin, request)
