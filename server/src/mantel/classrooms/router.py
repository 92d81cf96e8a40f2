from uuid import UUID

from fastapi import APIRouter

from mantel.auth.dependencies import CurrentAdmin, CurrentStaff
from mantel.classrooms import editing, service
from mantel.classrooms.schemas import (
    ClassroomCreate,
    ClassroomList,
    ClassroomResponse,
    ClassroomUpdate,
)
from mantel.core.dependencies import AppServices, DatabaseSession
from mantel.core.schemas import EmptyResponse

router = APIRouter(prefix="/classrooms", tags=["classrooms"])


@router.get("")
def list_classrooms(staff: CurrentStaff, session: DatabaseSession) -> ClassroomList:
    return ClassroomList(items=service.list_classrooms(session, staff))


@router.post("", status_code=201)
def create_classroom(
    admin: CurrentAdmin, session: DatabaseSession, services: AppServices, request: ClassroomCreate
) -> ClassroomResponse:
    return editing.create_classroom(session, services, admin, request)


@router.patch("/{classroom_id}")
def update_classroom(
    admin: CurrentAdmin,
    session: DatabaseSession,
    services: AppServices,
    classroom_id: UUID,
    request: ClassroomUpdate,
) -> ClassroomResponse:
    return editing.update_classroom(session, services, admin, classroom_id, request)


@router.delete("/{classroom_id}")
def remove_classroom(
    admin: CurrentAdmin, session: DatabaseSession, services: AppServices, classroom_id: UUID
) -> EmptyResponse:
    editing.remove_classroom(session, services, admin, classroom_id)
    return EmptyResponse()
