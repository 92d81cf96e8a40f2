from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mantel.auth.dependencies import CurrentAdmin, CurrentStaff
from mantel.core.dependencies import DatabaseSession
from mantel.students import service
from mantel.students.schemas import AdminStudentResponse, StudentCreate, StudentList

router = APIRouter(prefix="/students", tags=["students"])


@router.get("")
def list_students(
    staff: CurrentStaff,
    session: DatabaseSession,
    classroom_id: Annotated[UUID | None, Query(alias="classroomId")] = None,
) -> StudentList:
    return StudentList(items=service.list_students(session, staff, classroom_id))


@router.post("", status_code=201)
def create_student(
    admin: CurrentAdmin, session: DatabaseSession, request: StudentCreate
) -> AdminStudentResponse:
    return service.create_student(session, admin, request)
