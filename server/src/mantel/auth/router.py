from fastapi import APIRouter

from mantel.auth import password_reset, service
from mantel.auth.dependencies import AuthSessionIgnoringEnrolment, RouteThrottle
from mantel.auth.schemas import (
    AcceptInvitationRequest,
    AuthResponse,
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RegistrationRequest,
)
from mantel.core.dependencies import SLOW_ROUTE_DEPENDENCIES, AppServices, DatabaseSession
from mantel.core.schemas import EmptyResponse

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201, dependencies=SLOW_ROUTE_DEPENDENCIES)
def register_parent(
    session: DatabaseSession,
    services: AppServices,
    throttle: RouteThrottle,
    request: RegistrationRequest,
) -> AuthResponse:
    with throttle.limit_failures(request.email):
        return service.register_parent(session, services, request)


@router.post("/accept-invitation", status_code=201, dependencies=SLOW_ROUTE_DEPENDENCIES)
def accept_invitation(
    session: DatabaseSession,
    services: AppServices,
    throttle: RouteThrottle,
    request: AcceptInvitationRequest,
) -> AuthResponse:
    with throttle.limit_failures(request.name):
        return service.accept_invitation(session, services, request)


@router.post("/login", dependencies=SLOW_ROUTE_DEPENDENCIES)
def log_in_user(
    session: DatabaseSession, services: AppServices, throttle: RouteThrottle, request: LoginRequest
) -> AuthResponse:
    with throttle.limit_failures(request.email):
        return service.log_in_user(session, services, request)


@router.post("/logout")
def log_out_user(
    auth_session: AuthSessionIgnoringEnrolment, session: DatabaseSession, services: AppServices
) -> EmptyResponse:
    service.log_out_user(session, services, auth_session)
    return EmptyResponse()


@router.post("/password-reset", status_code=202)
def request_password_reset(
    session: DatabaseSession,
    services: AppServices,
    throttle: RouteThrottle,
    request: PasswordResetRequest,
) -> EmptyResponse:
    # Every request counts, because each one can send a mail.
    throttle.check_limits(request.email)
    throttle.record_attempt(request.email)
    password_reset.request_password_reset(session, services, request.email)
    return EmptyResponse()


@router.post("/password-reset/confirm", dependencies=SLOW_ROUTE_DEPENDENCIES)
def confirm_password_reset(
    session: DatabaseSession,
    services: AppServices,
    throttle: RouteThrottle,
    request: PasswordResetConfirmation,
) -> AuthResponse:
    with throttle.limit_failures(request.email):
        return password_reset.confirm_password_reset(session, services, request)
