from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mantel.auth.dependencies import CurrentAdmin, CurrentStaff
from mantel.core.dependencies import AppServices, DatabaseSession
from mantel.core.schemas import EmptyResponse
from mantel.students import editing, service
from mantel.students.schemas import (
    StudentBulkUpdate,
    StudentCreate,
    StudentDetailResponse,
    StudentList,
    StudentUpdate,
)

router = APIRouter(prefix="/students", tags=["students"])


@router.get("")
def list_students(
    staff: CurrentStaff,
    session: DatabaseSession,
    classroom_id: Annotated[UUID | None, Query(alias="classroomId")] = None,
    archived: bool = False,
) -> StudentList:
    return StudentList(items=service.list_students(session, staff, classroom_id, archived=archived))


@router.post("", status_code=201)
def create_student(
    admin: CurrentAdmin, session: DatabaseSession, request: StudentCreate
) -> StudentDetailResponse:
    student_id = editing.create_student(session, admin, request)
    return service.get_student_detail(session, admin, student_id)


@router.patch("")
def update_students(
    admin: CurrentAdmin, session: DatabaseSession, services: AppServices, request: StudentBulkUpdate
) -> EmptyResponse:
    editing.update_students(session, services, admin, request.student_ids, request.changes)
    return EmptyResponse()


@router.get("/{student_id}")
def get_student(
    admin: CurrentAdmin, session: DatabaseSession, student_id: UUID
) -> StudentDetailResponse:
    return service.get_student_detail(session, admin, student_id)


@router.patch("/{student_id}")
def update_student(
    admin: CurrentAdmin,
    session: DatabaseSession,
    services: AppServices,
    student_id: UUID,
    request: StudentUpdate,
) -> StudentDetailResponse:
    editing.update_students(session, services, admin, [student_id], request)
    return service.get_student_detail(session, admin, student_id)


@router.post("/{student_id}/registration-code")
def regenerate_registration_code(
    admin: CurrentAdmin, session: DatabaseSession, student_id: UUID
) -> StudentDetailResponse:
    editing.regenerate_registration_code(session, admin, student_id)
    return service.get_student_detail(session, admin, student_id)


@router.delete("/{student_id}/parents/{user_id}")
def unlink_parent(
    admin: CurrentAdmin,
    session: DatabaseSession,
    services: AppServices,
    student_id: UUID,
    user_id: UUID,
) -> StudentDetailResponse:
    editing.unlink_parent(session, services, admin, student_id, user_id)
    return service.get_student_detail(session, admin, student_id)
