"""Keyset pagination over `(timestamp, id)`, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from datetime import datetime
from typing import Annotated, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from mantel.core.errors import InvalidFieldError
from mantel.core.schemas import Schema

ItemT = TypeVar("ItemT")
ColumnsT = TypeVarTuple("ColumnsT")


class PageFilter(Schema):
    cursor: Annotated[str, Field(max_length=200)] | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 30


def select_page(
    statement: Select[*ColumnsT],
    key_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    page: PageFilter,
) -> Select[*ColumnsT]:
    """Select the page and one more row, which tells `split_page` whether another page exists."""
    if page.cursor is not None:
        statement = statement.where(tuple_(*key_columns) < decode_cursor(page.cursor))
    return statement.order_by(*(column.desc() for column in key_columns)).limit(page.limit + 1)


def split_page(
    items: list[ItemT], page: PageFilter, get_key: Callable[[ItemT], tuple[datetime, UUID]]
) -> tuple[list[ItemT], str | None]:
    """Return the page's items and the cursor of the next page."""
    page_items = items[: page.limit]
    return page_items, encode_cursor(*get_key(page_items[-1])) if len(items) > page.limit else None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(f"{timestamp.isoformat()} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(timestamp), UUID(row_id)
    except ValueError:
        raise InvalidFieldError("cursor", "invalid", "cursor is not a nextCursor value") from None
