from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mantel.auth.models import Role
from mantel.core.models import Base
from mantel.tasks.models import TaskRow, build_pending_task_index


class NoticeType(StrEnum):
    DINING = "dining"
    SCHOOL = "school"


class TargetType(StrEnum):
    STUDENT = "student"
    CLASSROOM = "classroom"
    SCHOOL = "school"


class NoticeCategory(StrEnum):
    ATE_EVERYTHING = "ate_everything"
    ATE_WELL = "ate_well"
    ATE_LITTLE = "ate_little"
    DID_NOT_EAT = "did_not_eat"
    TRIED_NEW_FOOD = "tried_new_food"
    WAS_UNWELL = "was_unwell"
    # Set by the server only, together with `menu_change`.
    ALLERGEN_ADDED = "allergen_added"


class Notice(TaskRow):
    """Its task sends the pushes."""

    __tablename__ = "notices"
    __table_args__ = (
        Index(None, "school_id", "sent_at", "id"),
        Index(None, "sender_id", "sent_at", "id"),
        build_pending_task_index(),
    )

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    type: Mapped[NoticeType]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    # The target's name at `sent_at`.
    target_name: Mapped[str]
    category: Mapped[NoticeCategory | None]
    title: Mapped[str]
    body: Mapped[str]
    menu_change: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    sender_role: Mapped[Role]
    sent_at: Mapped[datetime]
    retracted_at: Mapped[datetime | None]


class NoticeRecipient(Base):
    """A parent who was in the notice's target when it was sent."""

    __tablename__ = "notice_recipients"

    notice_id: Mapped[UUID] = mapped_column(ForeignKey("notices.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    read_at: Mapped[datetime | None]
