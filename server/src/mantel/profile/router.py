from fastapi import APIRouter

from mantel.auth.dependencies import CurrentUser
from mantel.core.dependencies import CurrentTime, DatabaseSession
from mantel.profile import service
from mantel.profile.schemas import ProfileResponse, ProfileUpdate

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
def get_profile(user: CurrentUser, session: DatabaseSession, now: CurrentTime) -> ProfileResponse:
    return service.get_profile(session, user, now)


@router.patch("")
def update_profile(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime, request: ProfileUpdate
) -> ProfileResponse:
    return service.update_profile(session, user, request, now)
