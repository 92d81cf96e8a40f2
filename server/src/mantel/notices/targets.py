"""Resolves a notice's target and the parents in it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.classrooms.service import get_classroom
from mantel.core.errors import InvalidFieldError, NotFoundError
from mantel.notices.models import TargetType
from mantel.students.models import Student, StudentParent
from mantel.students.visibility import get_visible_student

STUDENT_COLUMN_BY_TARGET_TYPE = {
    TargetType.STUDENT: Student.id,
    TargetType.CLASSROOM: Student.classroom_id,
    TargetType.SCHOOL: Student.school_id,
}


@dataclass(frozen=True)
class Target:
    type: TargetType
    id: UUID
    name: str


def resolve_target(
    session: Session, sender: User, target_type: TargetType, target_id: UUID | None
) -> Target:
    if target_type is TargetType.SCHOOL:
        if target_id not in (None, sender.school_id):
            raise NotFoundError("School", target_id)
        return Target(target_type, sender.school_id, sender.school.name)
    if target_id is None:
        raise InvalidFieldError(
            "targetId", "required", f"targetId is required for targetType {target_type}"
        )
    if target_type is TargetType.CLASSROOM:
        return Target(target_type, target_id, get_classroom(session, sender, target_id).name)
    return Target(target_type, target_id, get_visible_student(session, sender, target_id).name)


def select_target_parent_ids(target: Target) -> Select[UUID]:
    return (
        select(StudentParent.user_id)
        .join(Student)
        .where(STUDENT_COLUMN_BY_TARGET_TYPE[target.type] == target.id, ~Student.archived)
        .distinct()
    )
