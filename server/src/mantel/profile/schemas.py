from datetime import datetime
from uuid import UUID

from mantel.auth.models import Locale, Role
from mantel.classrooms.schemas import ClassroomSummary
from mantel.core.schemas import Code, NewPassword, Password, Schema, UpdateSchema
from mantel.schools.schemas import AdminSchoolResponse, SchoolResponse
from mantel.students.schemas import StudentResponse


class ProfileResponse(Schema):
    """`students` is filled for parents and `classrooms` for monitors."""

    id: UUID
    school_id: UUID
    role: Role
    name: str
    email: str
    notifications_on: bool
    locale: Locale
    created_at: datetime
    school: AdminSchoolResponse | SchoolResponse
    students: list[StudentResponse]
    classrooms: list[ClassroomSummary]
    server_time: datetime


class ProfileUpdate(UpdateSchema):
    notifications_on: bool | None = None
    locale: Locale | None = None


class LinkStudentRequest(Schema):
    student_code: Code


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword
