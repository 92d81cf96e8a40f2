import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mantel.core.models import Base, PrimaryKey


class MenuStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class MenuDay(Base):
    __tablename__ = "menu_days"
    __table_args__ = (UniqueConstraint("school_id", "date"),)

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    date: Mapped[dt.date]
    status: Mapped[MenuStatus] = mapped_column(default=MenuStatus.DRAFT)
    # Serialized `Course` schemas in serving order. A course without dishes is not stored.
    courses: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    dinner_suggestion: Mapped[str] = mapped_column(default="")
    # Changes on every write. A counter would repeat after a day is deleted and created again.
    revision: Mapped[UUID] = mapped_column(default=uuid4, onupdate=uuid4)
    updated_at: Mapped[dt.datetime] = mapped_column(default=func.now(), onupdate=func.now())
