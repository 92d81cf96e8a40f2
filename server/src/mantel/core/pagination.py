"""Keyset pagination over `(timestamp, id)`, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mantel.core.errors import InvalidFieldError
from mantel.core.schemas import Schema


class PageFilter(Schema):
    cursor: Annotated[str, Field(max_length=200)] | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 30


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(f"{timestamp.isoformat()} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(timestamp), UUID(row_id)
    except ValueError:
        raise InvalidFieldError("cursor", "invalid", "cursor is not a nextCursor value") from None
