from typing import Annotated

from pydantic import Field

from mantel.core.schemas import MULTILINE_PATTERN, Code, Email, Name, Schema
from mantel.profile.schemas import ProfileResponse

Password = Annotated[str, Field(max_length=128, pattern=MULTILINE_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=8)]


class RegistrationRequest(Schema):
    school_code: Code
    student_code: Code
    name: Name
    email: Email
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: Password


class AcceptInvitationRequest(Schema):
    invitation_code: Code
    name: Name
    password: NewPassword


class AuthResponse(Schema):
    token: str
    user: ProfileResponse
