"""Reading menus."""

from datetime import date

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from mantel.auth.models import Role, User
from mantel.core.dates import get_month_range
from mantel.menus.courses import parse_courses
from mantel.menus.models import MenuDay, MenuStatus
from mantel.menus.nutrition import compute_totals
from mantel.menus.schemas import Dish, MenuDayResponse

# About two school years.
MAX_SUGGESTION_DAY_COUNT = 400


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


def find_menu_day(session: Session, user: User, menu_date: date) -> MenuDay | None:
    return session.scalar(select_visible_menu_days(user).where(MenuDay.date == menu_date))


def list_known_dishes(session: Session, admin: User) -> list[Dish]:
    """Return the last saved version of each dish that the school has used."""
    course_lists = session.scalars(
        select_visible_menu_days(admin)
        .with_only_columns(MenuDay.courses)
        .order_by(MenuDay.updated_at.desc(), MenuDay.date.desc())
        .limit(MAX_SUGGESTION_DAY_COUNT)
    )
    dishes = [dish for courses in course_lists for course in courses for dish in course["dishes"]]
    latest_dishes_by_name = {dish["name"].casefold(): dish for dish in reversed(dishes)}
    return [Dish.model_validate(dish) for dish in latest_dishes_by_name.values()]


def build_menu_day_response(menu_day: MenuDay) -> MenuDayResponse:
    courses = parse_courses(menu_day)
    return MenuDayResponse(
        id=menu_day.id,
        date=menu_day.date,
        status=menu_day.status,
        courses=courses,
        totals=compute_totals(courses),
        dinner_suggestion=menu_day.dinner_suggestion,
        revision=menu_day.revision,
    )
