from mantel.core.schemas import Code, Email, Name, NewPassword, Password, Schema
from mantel.profile.schemas import ProfileResponse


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


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(Schema):
    email: Email
    code: Code
    password: NewPassword


class AuthResponse(Schema):
    token: str
    user: ProfileResponse
