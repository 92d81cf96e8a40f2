from fastapi import APIRouter

from mantel.auth.dependencies import (
    AuthSessionIgnoringEnrolment,
    CurrentAuthSession,
    CurrentParent,
    CurrentUser,
    RouteThrottle,
)
from mantel.core.dependencies import (
    SLOW_ROUTE_DEPENDENCIES,
    AppServices,
    CurrentTime,
    DatabaseSession,
)
from mantel.core.schemas import EmptyResponse
from mantel.profile import account, service
from mantel.profile.schemas import (
    LinkStudentRequest,
    PasswordChangeRequest,
    ProfileResponse,
    ProfileUpdate,
)

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
def get_profile(user: CurrentUser, session: DatabaseSession, now: CurrentTime) -> ProfileResponse:
    return service.get_profile(session, user, now)


@router.patch("")
def update_profile(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime, request: ProfileUpdate
) -> ProfileResponse:
    return service.update_profile(session, user, request, now)


@router.delete("")
def delete_account(
    auth_session: AuthSessionIgnoringEnrolment, session: DatabaseSession, services: AppServices
) -> EmptyResponse:
    account.delete_account(session, services, auth_session.user)
    return EmptyResponse()


@router.post("/password", dependencies=SLOW_ROUTE_DEPENDENCIES)
def change_password(
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    services: AppServices,
    throttle: RouteThrottle,
    request: PasswordChangeRequest,
) -> EmptyResponse:
    with throttle.limit_failures(auth_session.user.email):
        account.change_password(session, services, auth_session, request)
    return EmptyResponse()


@router.post("/students")
def link_student(
    parent: CurrentParent,
    session: DatabaseSession,
    services: AppServices,
    throttle: RouteThrottle,
    request: LinkStudentRequest,
) -> ProfileResponse:
    with throttle.limit_failures(parent.email):
        return service.link_student(session, services, parent, request.student_code)
