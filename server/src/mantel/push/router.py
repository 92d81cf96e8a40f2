from fastapi import APIRouter

from mantel.auth.dependencies import CurrentAuthSession
from mantel.core.dependencies import AppServices, DatabaseSession
from mantel.core.schemas import EmptyResponse
from mantel.push import service
from mantel.push.gateway import PushToken
from mantel.push.schemas import PushTokenRequest

router = APIRouter(tags=["push"])


@router.put("/me/push-token")
def save_push_token(
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    services: AppServices,
    request: PushTokenRequest,
) -> EmptyResponse:
    token = PushToken(request.token, request.platform)
    service.save_push_token(session, services.push_gateway, auth_session, token)
    return EmptyResponse()
