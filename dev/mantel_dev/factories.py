"""Row factories shared by the demo seed, pytest and Playwright. Each one commits."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time
from typing import Any, TypeVar
from uuid import uuid4

from passlib.context import CryptContext
from sqlalchemy.orm import Session

from mantel.attendance.models import Attendance, AttendanceState
from mantel.auth.models import Role, User
from mantel.classrooms.models import Classroom, ClassroomMonitor
from mantel.core.clock import get_system_time
from mantel.core.codes import generate_code
from mantel.core.models import Base
from mantel.menus.courses import serialize_courses
from mantel.menus.models import MenuDay, MenuStatus
from mantel.menus.schemas import Course, CourseKind, Dish
from mantel.schools.models import Closure, School
from mantel.students.models import Student, StudentParent
from mantel_dev.logins import PASSWORD

# The lowest bcrypt cost keeps test sign-ins fast.
PASSWORD_HASH = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=4).hash(PASSWORD)

RowT = TypeVar("RowT", bound=Base)


def save_row(session: Session, row: RowT) -> RowT:
    session.add(row)
    session.commit()
    return row


def create_school(session: Session, **fields: Any) -> School:
    defaults = {"name": "CEIP Los Olivos", "code": generate_code(6), "timezone": "Europe/Madrid"}
    return save_row(session, School(**defaults | fields))


def create_closure(
    session: Session, school: School, start_date: date, end_date: date, name: str = "Carnaval"
) -> Closure:
    closure = Closure(school_id=school.id, name=name, start_date=start_date, end_date=end_date)
    return save_row(session, closure)


def create_user(session: Session, school: School, role: Role, **fields: Any) -> User:
    defaults = {
        "name": "Marta Gil Ortega",
        "email": f"{role}-{uuid4().hex[:12]}@example.com",
        "password_hash": PASSWORD_HASH,
        "created_at": get_system_time(),
    }
    return save_row(session, User(school=school, role=role, **defaults | fields))


def create_classroom(
    session: Session, school: School, name: str, monitors: Sequence[User] = ()
) -> Classroom:
    links = [ClassroomMonitor(user_id=monitor.id) for monitor in monitors]
    return save_row(session, Classroom(school_id=school.id, name=name, monitor_links=links))


def create_student(
    session: Session, classroom: Classroom, parents: Sequence[User] = (), **fields: Any
) -> Student:
    student = Student(
        school_id=classroom.school_id,
        classroom=classroom,
        parent_links=[StudentParent(user_id=parent.id) for parent in parents],
        **{"name": "Hugo Castro Gil"} | fields,
    )
    return save_row(session, student)


def build_courses(dishes: Sequence[Dish]) -> list[Course]:
    """Assign `dishes` to the courses in serving order, one dish each."""
    return [
        Course(kind=kind, dishes=[dish]) for kind, dish in zip(CourseKind, dishes, strict=False)
    ]


def create_menu_day(
    session: Session, school: School, menu_date: date, dishes: Sequence[Dish], **fields: Any
) -> MenuDay:
    menu_day = MenuDay(
        school_id=school.id,
        date=menu_date,
        courses=serialize_courses(build_courses(dishes)),
        **{"status": MenuStatus.PUBLISHED} | fields,
    )
    return save_row(session, menu_day)


def build_attendance(
    student: Student, attendance_date: date, state: AttendanceState = AttendanceState.PRESENT
) -> Attendance:
    return Attendance(
        student_id=student.id,
        date=attendance_date,
        school_id=student.school_id,
        classroom_id=student.classroom_id,
        state=state,
        updated_at=datetime.combine(attendance_date, time(9, 40), UTC),
    )


def create_attendance(
    session: Session,
    student: Student,
    attendance_date: date,
    state: AttendanceState = AttendanceState.PRESENT,
) -> Attendance:
    return save_row(session, build_attendance(student, attendance_date, state))
