from datetime import datetime

from sqlalchemy import ColumnExpressionArgument, Select, func, select
from sqlalchemy.orm import Session

from mantel.auth.models import Role, User
from mantel.classrooms.models import Classroom
from mantel.core.dates import get_month_range
from mantel.exports.models import ExportRun, ExportStatus
from mantel.menus.models import MenuDay, MenuStatus
from mantel.notices.models import Notice, NoticeType
from mantel.overview.schemas import OverviewResponse
from mantel.schools.calendar import get_school_today
from mantel.schools.models import School
from mantel.staff.models import Invitation
from mantel.students.models import Student


def select_count(*criteria: ColumnExpressionArgument[bool]) -> Select[int]:
    return select(func.count()).where(*criteria)


def get_overview(session: Session, school: School, now: datetime) -> OverviewResponse:
    month_range = get_month_range(f"{get_school_today(school, now):%Y-%m}")
    is_current_menu = (MenuDay.school_id == school.id) & MenuDay.date.between(*month_range)
    is_student = (Student.school_id == school.id) & ~Student.archived
    is_staff = (User.school_id == school.id) & (User.role != Role.PARENT)
    last_notice_time = select(func.max(Notice.sent_at)).where(
        Notice.school_id == school.id,
        Notice.type == NoticeType.SCHOOL,
        Notice.retracted_at.is_(None),
    )
    last_exported_month = select(func.max(ExportRun.month)).where(
        ExportRun.school_id == school.id, ExportRun.status == ExportStatus.COMPLETED
    )
    statement = select(
        select_count(is_student).label("student_count"),
        select_count(is_student, Student.dining_enrolled).label("diner_count"),
        select_count(Classroom.school_id == school.id, ~Classroom.archived).label(
            "classroom_count"
        ),
        select_count(is_staff, User.active).label("staff_count"),
        select_count(Invitation.school_id == school.id).label("invitation_count"),
        select_count(is_current_menu, MenuDay.status == MenuStatus.PUBLISHED).label(
            "published_day_count"
        ),
        select_count(is_current_menu, MenuDay.status == MenuStatus.DRAFT).label("draft_day_count"),
        last_notice_time.label("last_notice_sent_at"),
        last_exported_month.label("last_exported_month"),
    )
    return OverviewResponse.model_validate(session.execute(statement).one())
