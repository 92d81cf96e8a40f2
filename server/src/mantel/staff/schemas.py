from datetime import datetime
from typing import Literal
from uuid import UUID

from mantel.auth.models import Role
from mantel.core.schemas import Email, Schema, UpdateSchema

StaffRole = Literal[Role.MONITOR, Role.ADMIN]


class StaffUpdate(UpdateSchema):
    role: StaffRole | None = None
    active: bool | None = None


class StaffResponse(Schema):
    id: UUID
    name: str
    email: str
    role: StaffRole
    active: bool


class StaffList(Schema):
    items: list[StaffResponse]


class InvitationCreate(Schema):
    email: Email
    role: StaffRole


class InvitationResponse(Schema):
    id: UUID
    email: str
    role: StaffRole
    expires_at: datetime


class CreatedInvitationResponse(InvitationResponse):
    """`invitationCode` is set only if the server has no SMTP host to mail it through."""

    invitation_code: str | None = None


class InvitationList(Schema):
    items: list[InvitationResponse]
