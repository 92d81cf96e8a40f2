from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mantel.classrooms.models import Classroom
from mantel.core.allergens import Allergen
from mantel.core.codes import generate_code
from mantel.core.models import Base, PrimaryKey

REGISTRATION_CODE_LENGTH = 8


def generate_registration_code() -> str:
    return generate_code(REGISTRATION_CODE_LENGTH)


class StudentParent(Base):
    __tablename__ = "student_parents"

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Student(Base):
    __tablename__ = "students"
    __table_args__ = (
        UniqueConstraint("school_id", "registration_code"),
        UniqueConstraint("school_id", "regional_id"),
    )

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    classroom_id: Mapped[UUID] = mapped_column(ForeignKey("classrooms.id"), index=True)
    name: Mapped[str]
    dining_enrolled: Mapped[bool] = mapped_column(default=True)
    allergens: Mapped[list[Allergen]] = mapped_column(default=list)
    diet_note: Mapped[str] = mapped_column(default="")
    registration_code: Mapped[str] = mapped_column(default=generate_registration_code)
    regional_id: Mapped[str | None]
    archived: Mapped[bool] = mapped_column(default=False)

    classroom: Mapped[Classroom] = relationship(lazy="raise")
    parent_links: Mapped[list[StudentParent]] = relationship(
        lazy="raise", cascade="all, delete-orphan"
    )

    @property
    def classroom_name(self) -> str:
        return self.classroom.name

    @property
    def parent_ids(self) -> list[UUID]:
        return [link.user_id for link in self.parent_links]
