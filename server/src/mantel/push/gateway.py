from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushToken:
    value: str
    platform: PushPlatform


class PushGateway(Protocol):
    def register(self, user_id: UUID, token: PushToken) -> None:
        """Announce that `token` now belongs to `user_id`."""

    def send(
        self, tokens: Sequence[PushToken], title: str, body: str, data: Mapping[str, str]
    ) -> list[PushToken]:
        """Send one push to each of `tokens` and return those reported as unregistered."""
