import logging
from collections.abc import Mapping, Sequence
from uuid import UUID

from mantel.core.settings import Settings
from mantel.push.gateway import PushGateway, PushToken

logger = logging.getLogger(__name__)


class DisabledPushGateway:
    """The gateway of a deployment without a push relay: it discards every push."""

    def register(self, user_id: UUID, token: PushToken) -> None:
        pass

    def send(
        self, tokens: Sequence[PushToken], title: str, body: str, data: Mapping[str, str]
    ) -> list[PushToken]:
        return []


def create_push_gateway(settings: Settings) -> PushGateway:
    logger.warning("No push relay is configured: push notifications are disabled")
    return DisabledPushGateway()
