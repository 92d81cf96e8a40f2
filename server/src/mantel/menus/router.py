from fastapi import APIRouter

from mantel.auth.dependencies import CurrentAdmin, CurrentUser
from mantel.core.dependencies import AppServices, CurrentTime, DatabaseSession
from mantel.core.schemas import EmptyResponse, Month, SchoolDate
from mantel.menus import allergen_alerts, drafts, editing, service
from mantel.menus.schemas import (
    AlertPreview,
    AlertPreviewList,
    CopyWeekRequest,
    CopyWeekResponse,
    DishList,
    DraftsExistResponse,
    MenuDayList,
    MenuDayRequest,
    MenuDayResponse,
    MenuOutdatedResponse,
    PublishMonthRequest,
    PublishMonthResponse,
)

router = APIRouter(prefix="/menus", tags=["menus"])


@router.get("")
def list_menu_days(user: CurrentUser, session: DatabaseSession, month: Month) -> MenuDayList:
    return MenuDayList(items=service.list_menu_days(session, user, month))


@router.post("/publish")
def publish_month(
    admin: CurrentAdmin, session: DatabaseSession, request: PublishMonthRequest
) -> PublishMonthResponse:
    return PublishMonthResponse(
        published_dates=editing.publish_month(session, admin, request.month)
    )


@router.get("/dishes")
def list_known_dishes(admin: CurrentAdmin, session: DatabaseSession) -> DishList:
    return DishList(items=service.list_known_dishes(session, admin))


@router.post("/copy-week", responses={409: {"model": DraftsExistResponse}})
def copy_week(
    admin: CurrentAdmin, session: DatabaseSession, request: CopyWeekRequest
) -> CopyWeekResponse:
    return drafts.copy_week(session, admin, request)


@router.put("/{date}", responses={409: {"model": MenuOutdatedResponse}})
def save_menu_day(
    admin: CurrentAdmin,
    session: DatabaseSession,
    services: AppServices,
    date: SchoolDate,
    request: MenuDayRequest,
) -> MenuDayResponse:
    return editing.save_menu_day(session, services, admin, date, request)


@router.delete("/{date}")
def delete_menu_day(
    admin: CurrentAdmin, session: DatabaseSession, date: SchoolDate
) -> EmptyResponse:
    editing.delete_menu_day(session, admin, date)
    return EmptyResponse()


@router.post("/{date}/unpublish")
def unpublish_menu_day(
    admin: CurrentAdmin, session: DatabaseSession, date: SchoolDate
) -> MenuDayResponse:
    return editing.unpublish_menu_day(session, admin, date)


@router.post("/{date}/alert-preview")
def preview_allergen_alerts(
    admin: CurrentAdmin,
    session: DatabaseSession,
    now: CurrentTime,
    date: SchoolDate,
    request: MenuDayRequest,
) -> AlertPreviewList:
    """List the students whose families would be notified if this request were saved."""
    menu_day = service.find_menu_day(session, admin, date)
    alerts = allergen_alerts.list_allergen_alerts(
        session, admin.school, menu_day, request.courses, now
    )
    return AlertPreviewList(
        items=[
            AlertPreview(student_name=alert.student.name, allergens=alert.allergens)
            for alert in alerts
        ]
    )
