from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from mantel.auth.dependencies import CurrentAdmin
from mantel.core.dependencies import SLOW_ROUTE_DEPENDENCIES, AppServices, DatabaseSession
from mantel.imports import menu_import, roster_import
from mantel.imports.schemas import ImportOptions, MenuReport, RosterOptions, RosterReport

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/students", dependencies=SLOW_ROUTE_DEPENDENCIES)
def import_roster(
    admin: CurrentAdmin,
    session: DatabaseSession,
    services: AppServices,
    file: UploadFile,
    options: Annotated[RosterOptions, Query()],
) -> RosterReport:
    return roster_import.import_roster(session, services, admin, file.file.read(), options)


@router.post("/menus", dependencies=SLOW_ROUTE_DEPENDENCIES)
def import_menus(
    admin: CurrentAdmin,
    session: DatabaseSession,
    file: UploadFile,
    options: Annotated[ImportOptions, Query()],
) -> MenuReport:
    return menu_import.import_menus(session, admin, file.file.read(), options)
