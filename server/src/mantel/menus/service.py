from datetime import date

from sqlalchemy import Select, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mantel.auth.models import Role, User
from mantel.core.dates import get_month_range
from mantel.menus.courses import parse_courses, serialize_courses
from mantel.menus.models import MenuDay, MenuStatus
from mantel.menus.nutrition import compute_totals
from mantel.menus.schemas import MenuDayRequest, MenuDayResponse


def select_visible_menu_days(user: User) -> Select[MenuDay]:
    statement = select(MenuDay).where(MenuDay.school_id == user.school_id)
    if user.role is Role.ADMIN:
        return statement
    return statement.where(MenuDay.status == MenuStatus.PUBLISHED)


def list_menu_days(session: Session, user: User, month: str) -> list[MenuDayResponse]:
    menu_days = session.scalars(
        select_visible_menu_days(user)
        .where(MenuDay.date.between(*get_month_range(month)))
        .order_by(MenuDay.date)
    )
    return [build_menu_day_response(menu_day) for menu_day in menu_days]


def save_menu_day(
    session: Session, admin: User, menu_date: date, request: MenuDayRequest
) -> MenuDayResponse:
    """Create the day as a draft, or replace its courses and keep its status."""
    courses = serialize_courses(request.courses)
    menu_day = session.scalars(
        insert(MenuDay)
        .values(school_id=admin.school_id, date=menu_date, courses=courses)
        .on_conflict_do_update(index_elements=["school_id", "date"], set_={"courses": courses})
        .returning(MenuDay)
    ).one()
    session.commit()
    return build_menu_day_response(menu_day)


def publish_month(session: Session, admin: User, month: str) -> list[date]:
    """Publish the month's non-empty drafts and return their dates."""
    published_dates = session.scalars(
        update(MenuDay)
        .where(
            MenuDay.school_id == admin.school_id,
            MenuDay.date.between(*get_month_range(month)),
            MenuDay.status == MenuStatus.DRAFT,
            func.jsonb_array_length(MenuDay.courses) > 0,
        )
        .values(status=MenuStatus.PUBLISHED)
        .returning(MenuDay.date)
    ).all()
    session.commit()
    return sorted(published_dates)


def build_menu_day_response(menu_day: MenuDay) -> MenuDayResponse:
    courses = parse_courses(menu_day)
    return MenuDayResponse(
        id=menu_day.id,
        date=menu_day.date,
        status=menu_day.status,
        courses=courses,
        totals=compute_totals(courses),
    )
