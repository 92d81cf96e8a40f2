"""Registration, invitation acceptance, login and logout."""

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from mantel.auth.models import AuthSession, Role, User
from mantel.auth.passwords import hash_password, verify_password
from mantel.auth.revocation import revoke_sessions
from mantel.auth.schemas import (
    AcceptInvitationRequest,
    AuthResponse,
    LoginRequest,
    RegistrationRequest,
)
from mantel.auth.sessions import issue_token
from mantel.core.database import release_connection, translate_constraint_errors
from mantel.core.errors import AuthenticationError, InvalidFieldError
from mantel.core.services import Services
from mantel.profile.service import get_profile
from mantel.schools.models import School
from mantel.schools.service import require_enrolled_school
from mantel.staff.invitations import consume_invitation, get_invitation_by_code
from mantel.students.parent_links import add_parent_link, get_student_by_code


def register_parent(
    session: Session, services: Services, request: RegistrationRequest
) -> AuthResponse:
    school = session.scalar(select(School).where(School.code == request.school_code))
    if school is None:
        raise InvalidFieldError("schoolCode", "invalid_code", "schoolCode matches no school")
    student = get_student_by_code(session, school.id, request.student_code)
    require_enrolled_school(school)

    release_connection(session)
    parent = User(
        school=school,
        role=Role.PARENT,
        name=request.name,
        email=request.email,
        password_hash=hash_password(request.password),
        created_at=services.clock(),
    )
    add_user(session, parent)
    add_parent_link(session, student, parent)
    return start_session(session, services, parent)


def accept_invitation(
    session: Session, services: Services, request: AcceptInvitationRequest
) -> AuthResponse:
    invitation = get_invitation_by_code(session, request.invitation_code, services.clock())
    require_enrolled_school(invitation.school)

    release_connection(session)
    user = User(
        school=invitation.school,
        role=invitation.role,
        name=request.name,
        email=invitation.email,
        password_hash=hash_password(request.password),
        created_at=services.clock(),
    )
    consume_invitation(session, invitation)
    add_user(session, user)
    return start_session(session, services, user)


def log_in_user(session: Session, services: Services, request: LoginRequest) -> AuthResponse:
    user = session.scalar(
        select(User)
        .where(User.email == request.email, User.active)
        .options(joinedload(User.school))
    )
    release_connection(session)
    is_valid_password = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid_password or not lock_unchanged_user(session, user):
        raise AuthenticationError("invalid_credentials", "email and password match no active user")
    require_enrolled_school(user.school)
    return start_session(session, services, user)


def log_out_user(session: Session, services: Services, auth_session: AuthSession) -> None:
    revoke_sessions(session, services, AuthSession.id == auth_session.id)


def lock_unchanged_user(session: Session, user: User) -> bool:
    """Return False if the user was reset, deactivated or deleted during the password check."""
    statement = select(User.id).where(
        User.id == user.id, User.password_hash == user.password_hash, User.active
    )
    return session.scalar(statement.with_for_update(read=True)) is not None


def add_user(session: Session, user: User) -> None:
    session.add(user)
    email_taken = InvalidFieldError("email", "email_taken", "email belongs to an existing user")
    with translate_constraint_errors({"uq_users_email": email_taken}):
        session.flush()


def start_session(session: Session, services: Services, user: User) -> AuthResponse:
    response = AuthResponse(
        token=issue_token(session, services, user),
        user=get_profile(session, user, services.clock()),
    )
    session.commit()
    return response
