"""The production `PushGateway`: a client of a self-hosted Gorush relay."""

import logging
import re
from collections.abc import Mapping, Sequence
from uuid import UUID

import httpx2

from mantel.core.settings import Settings
from mantel.push.gateway import PushGateway, PushPlatform, PushToken

logger = logging.getLogger(__name__)

# Gorush's limit for one Android notification. A request carries one notification.
MAX_TOKENS_PER_REQUEST = 500
REQUEST_TIMEOUT_SECONDS = 10
CONNECT_RETRY_COUNT = 2

# BadDeviceToken is not listed: a relay that targets the wrong APNs environment also causes it.
UNREGISTERED_ERROR_PATTERN = re.compile(
    r"unregistered|not-?registered|requested entity was not found", re.IGNORECASE
)


class RelayPushGateway:
    def __init__(self, relay_url: str, ios_topic: str) -> None:
        self._push_url = f"{relay_url.rstrip('/')}/api/push"
        self._ios_topic = ios_topic

    def register(self, user_id: UUID, token: PushToken) -> None:
        """Gorush stores no tokens: each send names them."""

    def send(
        self, tokens: Sequence[PushToken], title: str, body: str, data: Mapping[str, str]
    ) -> list[PushToken]:
        """Raise if the relay fails or times out, so that the task is retried."""
        unregistered_values = set()
        transport = httpx2.HTTPTransport(retries=CONNECT_RETRY_COUNT)
        with httpx2.Client(transport=transport, timeout=REQUEST_TIMEOUT_SECONDS) as client:
            for platform, token_values in split_into_batches(tokens):
                notification = {
                    "tokens": token_values,
                    "title": title,
                    "message": body,
                    "priority": "high",
                    "sound": "default",
                    **self._build_platform_fields(platform, data),
                }
                response = client.post(self._push_url, json={"notifications": [notification]})
                unregistered_values |= {
                    entry["token"]
                    for entry in response.raise_for_status().json().get("logs") or []
                    if UNREGISTERED_ERROR_PATTERN.search(entry["error"])
                }
        return [token for token in tokens if token.value in unregistered_values]

    def _build_platform_fields(
        self, platform: PushPlatform, data: Mapping[str, str]
    ) -> dict[str, object]:
        # A retry can repeat a push. With this id, the phone replaces the first copy.
        collapse_id = data["noticeId"]
        if platform is PushPlatform.IOS:
            # expo-notifications on iOS reads custom data only from a top-level `body` key.
            return {
                "platform": 1,
                "topic": self._ios_topic,
                "collapse_id": collapse_id,
                "data": {"body": data},
            }
        return {"platform": 2, "android": {"notification": {"tag": collapse_id}}, "data": data}


def split_into_batches(tokens: Sequence[PushToken]) -> list[tuple[PushPlatform, list[str]]]:
    batches = []
    for platform in PushPlatform:
        values = [token.value for token in tokens if token.platform is platform]
        for start in range(0, len(values), MAX_TOKENS_PER_REQUEST):
            batches.append((platform, values[start : start + MAX_TOKENS_PER_REQUEST]))
    return batches


class DisabledPushGateway:
    """The gateway of a deployment without a push relay: it discards every push."""

    def register(self, user_id: UUID, token: PushToken) -> None:
        pass

    def send(
        self, tokens: Sequence[PushToken], title: str, body: str, data: Mapping[str, str]
    ) -> list[PushToken]:
        return []


def create_push_gateway(settings: Settings) -> PushGateway:
    if settings.push_relay_url is None:
        logger.warning("PUSH_RELAY_URL is not set: push notifications are disabled")
        return DisabledPushGateway()
    return RelayPushGateway(settings.push_relay_url, settings.push_relay_ios_topic)
