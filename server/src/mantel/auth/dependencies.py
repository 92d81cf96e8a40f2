"""`Annotated` aliases that state who may call a route."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mantel.auth import sessions
from mantel.auth.models import AuthSession, Role, User
from mantel.auth.throttle import Throttle
from mantel.core.dependencies import AppServices, CurrentTime, DatabaseSession
from mantel.core.errors import PermissionDeniedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_bearer_token(bearer: HTTPAuthorizationCredentials | None) -> str:
    return bearer.credentials if bearer else ""


def get_auth_session(
    bearer: BearerCredentials, session: DatabaseSession, services: AppServices
) -> AuthSession:
    return sessions.authenticate_token(session, services, get_bearer_token(bearer))


def get_auth_session_ignoring_enrolment(
    bearer: BearerCredentials, session: DatabaseSession, services: AppServices
) -> AuthSession:
    return sessions.load_auth_session(session, services, get_bearer_token(bearer))


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]
AuthSessionIgnoringEnrolment = Annotated[AuthSession, Depends(get_auth_session_ignoring_enrolment)]


def require_roles(*roles: Role) -> Callable[[AuthSession], Awaitable[User]]:
    async def get_user(auth_session: CurrentAuthSession) -> User:
        user = auth_session.user
        if user.role not in roles:
            raise PermissionDeniedError(
                "forbidden", f"Route requires role {' or '.join(roles)}, got {user.role}"
            )
        return user

    return get_user


CurrentUser = Annotated[User, Depends(require_roles(*Role))]
CurrentParent = Annotated[User, Depends(require_roles(Role.PARENT))]
CurrentStaff = Annotated[User, Depends(require_roles(Role.MONITOR, Role.ADMIN))]
CurrentAdmin = Annotated[User, Depends(require_roles(Role.ADMIN))]


async def get_route_throttle(
    request: Request, session: DatabaseSession, now: CurrentTime
) -> Throttle:
    client_address = request.client.host if request.client else ""
    return Throttle(session, request.scope["path"], client_address, now)


RouteThrottle = Annotated[Throttle, Depends(get_route_throttle)]
