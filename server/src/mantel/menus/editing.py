"""An admin's changes to menu days."""

from datetime import date

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.core.dates import get_month_range
from mantel.core.errors import ConflictError, InvalidInputError, NotFoundError
from mantel.core.services import Services
from mantel.menus.allergen_alerts import add_alert_notices, list_allergen_alerts
from mantel.menus.courses import serialize_courses
from mantel.menus.models import MenuDay, MenuStatus
from mantel.menus.schemas import MenuDayRequest, MenuDayResponse
from mantel.menus.service import build_menu_day_response, find_menu_day
from mantel.notices.delivery import deliver_notices
from mantel.schools.service import lock_school


def save_menu_day(
    session: Session, services: Services, admin: User, menu_date: date, request: MenuDayRequest
) -> MenuDayResponse:
    """Create the day as a draft, or replace its content and keep its status."""
    now = services.clock()
    lock_school(session, admin.school_id)
    menu_day = find_menu_day(session, admin, menu_date)
    check_revision(menu_day, request)
    alerts = list_allergen_alerts(session, admin.school, menu_day, request.courses, now)

    if menu_day is None:
        menu_day = MenuDay(school_id=admin.school_id, date=menu_date)
    menu_day.courses = serialize_courses(request.courses)
    menu_day.dinner_suggestion = request.dinner_suggestion
    if not menu_day.courses and menu_day.status is MenuStatus.PUBLISHED:
        raise InvalidInputError("empty_published_menu", "courses of a published day need a dish")
    session.add(menu_day)
    notices = add_alert_notices(session, admin, menu_date, alerts, now)
    session.commit()

    deliver_notices(session, services, notices)
    return build_menu_day_response(menu_day)


def check_revision(menu_day: MenuDay | None, request: MenuDayRequest) -> None:
    revision = menu_day.revision if menu_day else None
    if "expected_revision" in request.model_fields_set and request.expected_revision != revision:
        raise ConflictError(
            "menu_outdated",
            f"expectedRevision is {request.expected_revision}, the stored revision is {revision}",
            details={"storedDay": build_menu_day_response(menu_day) if menu_day else None},
        )


def get_menu_day_for_update(session: Session, admin: User, menu_date: date) -> MenuDay:
    lock_school(session, admin.school_id)
    menu_day = find_menu_day(session, admin, menu_date)
    if menu_day is None:
        raise NotFoundError("Menu day", menu_date)
    return menu_day


def delete_menu_day(session: Session, admin: User, menu_date: date) -> None:
    session.delete(get_menu_day_for_update(session, admin, menu_date))
    session.commit()


def unpublish_menu_day(session: Session, admin: User, menu_date: date) -> MenuDayResponse:
    menu_day = get_menu_day_for_update(session, admin, menu_date)
    menu_day.status = MenuStatus.DRAFT
    session.commit()
    return build_menu_day_response(menu_day)


def publish_month(session: Session, admin: User, month: str) -> list[date]:
    """Publish the month's non-empty drafts and return their dates."""
    lock_school(session, admin.school_id)
    published_dates = session.scalars(
        update(MenuDay)
        .where(
            MenuDay.school_id == admin.school_id,
            MenuDay.date.between(*get_month_range(month)),
            MenuDay.status == MenuStatus.DRAFT,
            func.jsonb_array_length(MenuDay.courses) > 0,
        )
        # `updated_at` orders dish suggestions by their last edit, which publishing is not.
        .values(status=MenuStatus.PUBLISHED, updated_at=MenuDay.updated_at)
        .returning(MenuDay.date)
    ).all()
    session.commit()
    return sorted(published_dates)
