"""Seeds the demo data. A rerun adds what the current date lacks and changes no existing row."""

from datetime import date, datetime, timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from mantel.attendance.models import Attendance, AttendanceState
from mantel.core.dates import get_month_range
from mantel.menus.models import MenuDay, MenuStatus
from mantel.schools.calendar import get_school_today, load_calendar
from mantel.schools.models import School
from mantel.students.models import Student
from mantel.students.visibility import select_active_students
from mantel_dev.demo.dishes import select_dinner_suggestion, select_dishes
from mantel_dev.demo.notices import create_demo_notices
from mantel_dev.demo.people import SCHOOL_CODE, create_demo_school, create_unenrolled_school
from mantel_dev.factories import build_attendance, create_closure, create_menu_day


def seed_demo_data(session: Session, now: datetime) -> None:
    school = session.scalar(select(School).where(School.code == SCHOOL_CODE))
    if school is None:
        school = create_demo_school(session)
        create_unenrolled_school(session)
        create_demo_notices(session, now)
        closure_date = get_school_today(school, now) + timedelta(days=19)
        create_closure(
            session, school, closure_date, closure_date + timedelta(days=2), "Fiestas locales"
        )

    today = get_school_today(school, now)
    school.open_weekdays = sorted({*school.open_weekdays, today.isoweekday()})
    seed_menus(session, school, today)
    seed_attendance(session, school, today)
    session.commit()


def seed_menus(session: Session, school: School, today: date) -> None:
    """Fill this month and the next. The last school day stays a draft."""
    start_date = today.replace(day=1)
    _, end_date = get_month_range(f"{start_date + timedelta(days=32):%Y-%m}")
    school_days = load_calendar(session, school).list_school_days(start_date, end_date)
    stored_dates = set(session.scalars(select(MenuDay.date).where(MenuDay.school_id == school.id)))
    for menu_date in set(school_days) - stored_dates:
        status = MenuStatus.DRAFT if menu_date == school_days[-1] else MenuStatus.PUBLISHED
        create_menu_day(
            session,
            school,
            menu_date,
            select_dishes(menu_date, today),
            status=status,
            dinner_suggestion=select_dinner_suggestion(menu_date),
        )


def seed_attendance(session: Session, school: School, today: date) -> None:
    """Fill the school days from the start of last month until yesterday."""
    start_date = (today.replace(day=1) - timedelta(days=1)).replace(day=1)
    calendar = load_calendar(session, school)
    school_days = calendar.list_school_days(start_date, today - timedelta(days=1))
    stored_dates = set(
        session.scalars(select(Attendance.date).where(Attendance.school_id == school.id).distinct())
    )
    diners = session.scalars(select_active_students(school.id).where(Student.dining_enrolled)).all()
    for attendance_date in set(school_days) - stored_dates:
        random = Random(attendance_date.toordinal())
        states = random.choices(list(AttendanceState), weights=[90, 6, 4], k=len(diners))
        session.add_all(
            build_attendance(student, attendance_date, state)
            for student, state in zip(diners, states, strict=True)
        )
