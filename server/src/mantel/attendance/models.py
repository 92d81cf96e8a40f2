import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mantel.core.models import Base


class AttendanceState(StrEnum):
    PRESENT = "present"
    ABSENT = "absent"
    EXCUSED = "excused"


class Attendance(Base):
    __tablename__ = "attendance"
    __table_args__ = (Index(None, "school_id", "date"), Index(None, "classroom_id", "date"))

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    # The student's classroom at the first write. It never changes afterwards.
    classroom_id: Mapped[UUID] = mapped_column(ForeignKey("classrooms.id"))
    state: Mapped[AttendanceState]
    recorded_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[dt.datetime]
