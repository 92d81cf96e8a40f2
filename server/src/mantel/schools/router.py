from fastapi import APIRouter

from mantel.auth.dependencies import CurrentUser
from mantel.core.dependencies import CurrentTime, DatabaseSession
from mantel.schools import service
from mantel.schools.schemas import CalendarResponse

router = APIRouter(prefix="/school", tags=["school"])


@router.get("/calendar")
def get_calendar(user: CurrentUser, session: DatabaseSession, now: CurrentTime) -> CalendarResponse:
    return service.get_calendar(session, user.school, now)
