from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from mantel.core.models import Base, PrimaryKey

DEFAULT_OPEN_WEEKDAYS = (1, 2, 3, 4, 5)


class School(Base):
    __tablename__ = "schools"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    enrolled: Mapped[bool] = mapped_column(default=True)
    timezone: Mapped[str]
    # ISO weekdays: 1 is Monday and 7 is Sunday.
    open_weekdays: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: list(DEFAULT_OPEN_WEEKDAYS)
    )


class Closure(Base):
    __tablename__ = "closures"
    __table_args__ = (CheckConstraint("start_date <= end_date", name="date_order"),)

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"), index=True)
    name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
