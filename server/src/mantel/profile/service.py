from datetime import datetime

from sqlalchemy.orm import Session

from mantel.auth.models import Role, User
from mantel.classrooms.service import list_classroom_summaries
from mantel.core.services import Services
from mantel.profile.schemas import ProfileResponse, ProfileUpdate
from mantel.realtime.access import emit_access_changed
from mantel.schools.schemas import AdminSchoolResponse, SchoolResponse
from mantel.students.parent_links import add_parent_link, get_student_by_code
from mantel.students.service import list_students


def get_profile(session: Session, user: User, now: datetime) -> ProfileResponse:
    school_schema = AdminSchoolResponse if user.role is Role.ADMIN else SchoolResponse
    return ProfileResponse(
        id=user.id,
        school_id=user.school_id,
        role=user.role,
        name=user.name,
        email=user.email,
        notifications_on=user.notifications_on,
        locale=user.locale,
        created_at=user.created_at,
        school=school_schema.model_validate(user.school),
        students=list_students(session, user) if user.role is Role.PARENT else [],
        classrooms=list_classroom_summaries(session, user) if user.role is Role.MONITOR else [],
        server_time=now,
    )


def update_profile(
    session: Session, user: User, request: ProfileUpdate, now: datetime
) -> ProfileResponse:
    request.apply_changes(user)
    session.commit()
    return get_profile(session, user, now)


def link_student(session: Session, services: Services, parent: User, code: str) -> ProfileResponse:
    add_parent_link(session, get_student_by_code(session, parent.school_id, code), parent)
    session.commit()
    emit_access_changed(session, services, User.id == parent.id)
    return get_profile(session, parent, services.clock())
