from fastapi import APIRouter

from mantel.auth import service, sessions
from mantel.auth.dependencies import AuthSessionIgnoringEnrolment
from mantel.auth.schemas import (
    AcceptInvitationRequest,
    AuthResponse,
    LoginRequest,
    RegistrationRequest,
)
from mantel.core.dependencies import AppServices, DatabaseSession
from mantel.core.schemas import EmptyResponse

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def register_parent(
    session: DatabaseSession, services: AppServices, request: RegistrationRequest
) -> AuthResponse:
    return service.register_parent(session, services, request)


@router.post("/accept-invitation", status_code=201)
def accept_invitation(
    session: DatabaseSession, services: AppServices, request: AcceptInvitationRequest
) -> AuthResponse:
    return service.accept_invitation(session, services, request)


@router.post("/login")
def log_in_user(
    session: DatabaseSession, services: AppServices, request: LoginRequest
) -> AuthResponse:
    return service.log_in_user(session, services, request)


@router.post("/logout")
def log_out_user(
    auth_session: AuthSessionIgnoringEnrolment, session: DatabaseSession
) -> EmptyResponse:
    sessions.revoke_session(session, auth_session)
    return EmptyResponse()
