from typing import Annotated

from pydantic import Field

from mantel.core.schemas import Schema
from mantel.push.gateway import PushPlatform


class PushTokenRequest(Schema):
    token: Annotated[str, Field(max_length=1024, pattern=r"^[!-~]+$")]
    platform: PushPlatform
