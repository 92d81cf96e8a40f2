import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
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
