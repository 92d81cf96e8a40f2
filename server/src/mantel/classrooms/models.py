from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mantel.core.models import Base, PrimaryKey


class ClassroomMonitor(Base):
    __tablename__ = "classroom_monitors"

    classroom_id: Mapped[UUID] = mapped_column(ForeignKey("classrooms.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Classroom(Base):
    __tablename__ = "classrooms"
    __table_args__ = (
        Index(
            "uq_classrooms_school_id_name",
            "school_id",
            text("lower(name)"),
            unique=True,
            postgresql_where=text("NOT archived"),
        ),
    )

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    name: Mapped[str]
    # A removed classroom keeps its row, because attendance and notices refer to it.
    archived: Mapped[bool] = mapped_column(default=False)

    monitor_links: Mapped[list[ClassroomMonitor]] = relationship(
        lazy="raise", cascade="all, delete-orphan"
    )

    @property
    def monitor_ids(self) -> list[UUID]:
        return [link.user_id for link in self.monitor_links]
