from fastapi import APIRouter

from mantel.auth.dependencies import CurrentAdmin
from mantel.core.dependencies import CurrentTime, DatabaseSession
from mantel.overview import service
from mantel.overview.schemas import OverviewResponse

router = APIRouter(prefix="/overview", tags=["overview"])


@router.get("")
def get_overview(
    admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> OverviewResponse:
    return service.get_overview(session, admin.school, now)
