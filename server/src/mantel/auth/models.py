from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mantel.core.models import Base, PrimaryKey
from mantel.push.gateway import PushPlatform
from mantel.schools.models import School
from mantel.tasks.models import TaskRow, build_pending_task_index


class Role(StrEnum):
    PARENT = "parent"
    MONITOR = "monitor"
    ADMIN = "admin"


class Locale(StrEnum):
    SPANISH = "es"
    ENGLISH = "en"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"), index=True)
    role: Mapped[Role]
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    notifications_on: Mapped[bool] = mapped_column(default=True)
    locale: Mapped[Locale] = mapped_column(default=Locale.SPANISH)
    created_at: Mapped[datetime]

    school: Mapped[School] = relationship(lazy="raise")


class AuthSession(Base):
    """One sign-in on one phone. Deleting the row revokes its bearer token and its push token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]

    user: Mapped[User] = relationship(lazy="raise")


class PasswordReset(TaskRow):
    """Its task generates the code and mails it."""

    __tablename__ = "password_resets"
    __table_args__ = (build_pending_task_index(),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")


class AuthAttempt(Base):
    """A request that counts towards the throttle's limits until `expires_at`."""

    __tablename__ = "auth_attempts"

    id: Mapped[PrimaryKey]
    subject_hash: Mapped[str] = mapped_column(index=True)
    address_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
