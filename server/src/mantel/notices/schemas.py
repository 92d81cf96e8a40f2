from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mantel.auth.models import Role
from mantel.core.allergens import Allergen
from mantel.core.pagination import PageFilter
from mantel.core.schemas import MultilineText, Schema, SchoolDate, SingleLineText
from mantel.notices.models import NoticeCategory, NoticeType, TargetType

MAX_TITLE_LENGTH = 80
MAX_SCHOOL_BODY_LENGTH = 2000
MAX_DINING_BODY_LENGTH = 500


class NoticeTarget(Schema):
    """`targetId` is optional when `targetType` is `school`."""

    target_type: TargetType
    target_id: UUID | None = None


class NoticeCreate(NoticeTarget):
    """A request that repeats an `id` returns the stored notice and sends nothing.

    A dining note needs a `category` or a `body`. A school notice needs a `title` and a `body`.
    """

    id: UUID | None = None
    type: NoticeType
    category: NoticeCategory | None = None
    title: Annotated[SingleLineText, Field(max_length=MAX_TITLE_LENGTH)] = ""
    body: Annotated[MultilineText, Field(max_length=MAX_SCHOOL_BODY_LENGTH)] = ""


class NoticeFilter(PageFilter):
    type: NoticeType | None = None


class MenuChange(Schema):
    """The day and the added allergens of an `allergen_added` notice. Its body names the dishes."""

    date: SchoolDate
    allergens: list[Allergen]


class NoticeHeader(Schema):
    """A notice without its content."""

    id: UUID
    school_id: UUID
    type: NoticeType
    target_type: TargetType
    target_id: UUID
    target_name: str
    sender_id: UUID | None
    sender_role: Role
    sent_at: datetime


class NoticeResponse(NoticeHeader):
    """`readAt` is set for parents only; `recipientCount` and `readCount` for staff only."""

    category: NoticeCategory | None
    title: str
    body: str
    menu_change: MenuChange | None
    read_at: datetime | None = None
    recipient_count: int | None = None
    read_count: int | None = None


class NoticePage(Schema):
    items: list[NoticeResponse]
    next_cursor: str | None


class CountResponse(Schema):
    count: int


class RecipientResponse(Schema):
    id: UUID
    name: str
    read_at: datetime | None


class RecipientList(Schema):
    items: list[RecipientResponse]
