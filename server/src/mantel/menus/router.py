from fastapi import APIRouter

from mantel.auth.dependencies import CurrentAdmin, CurrentUser
from mantel.core.dependencies import DatabaseSession
from mantel.core.schemas import Month, SchoolDate
from mantel.menus import service
from mantel.menus.schemas import (
    MenuDayList,
    MenuDayRequest,
    MenuDayResponse,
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
        published_dates=service.publish_month(session, admin, request.month)
    )


@router.put("/{date}")
def save_menu_day(
    admin: CurrentAdmin, session: DatabaseSession, date: SchoolDate, request: MenuDayRequest
) -> MenuDayResponse:
    return service.save_menu_day(session, admin, date, request)
