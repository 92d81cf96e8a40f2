import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mantel.core.models import Base


class AbsenceReport(Base):
    """A family's statement that a student will not eat on `date`. It is not attendance."""

    __tablename__ = "absence_reports"
    __table_args__ = (Index(None, "school_id", "date"),)

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
