from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mantel.auth.models import Locale, Role
from mantel.schools.models import School
from mantel.tasks.models import TaskRow, build_pending_task_index


class Invitation(TaskRow):
    """Its task generates the code and mails it."""

    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("school_id", "email"),
        CheckConstraint("role <> 'parent'", name="staff_role"),
        build_pending_task_index(),
    )

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    email: Mapped[str]
    role: Mapped[Role]
    locale: Mapped[Locale] = mapped_column(default=Locale.SPANISH)
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    school: Mapped[School] = relationship(lazy="raise")
