import logging
from collections.abc import Mapping, Sequence
from uuid import UUID

from mantel.push.gateway import PushToken
from mantel_dev.json_log import JsonLog
from mantel_dev.settings import DevSettings

logger = logging.getLogger(__name__)


class FakePushGateway:
    """Logs each send, and records it in `sends` for tests to read."""

    def __init__(self, settings: DevSettings) -> None:
        self.sends = JsonLog(settings.get_output_path("pushes.jsonl"))

    def register(self, user_id: UUID, token: PushToken) -> None:
        logger.info("Registered a push token on %s for user %s", token.platform, user_id)

    def send(
        self, tokens: Sequence[PushToken], title: str, body: str, data: Mapping[str, str]
    ) -> list[PushToken]:
        logger.info("Push to %d tokens with data %s", len(tokens), data)
        token_values = [token.value for token in tokens]
        self.sends.append_entry(
            {"tokens": token_values, "title": title, "body": body, "data": dict(data)}
        )
        return []
