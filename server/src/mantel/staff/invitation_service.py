"""An admin's operations on the school's pending invitations."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from mantel.auth.models import Role, User
from mantel.core.errors import NotFoundError
from mantel.core.services import Services
from mantel.staff.invitations import add_invitation, issue_invitation_code
from mantel.staff.models import Invitation
from mantel.staff.schemas import CreatedInvitationResponse, InvitationResponse


def select_visible_invitations(admin: User) -> Select[Invitation]:
    return select(Invitation).where(Invitation.school_id == admin.school_id)


def list_invitations(session: Session, admin: User) -> list[InvitationResponse]:
    invitations = session.scalars(select_visible_invitations(admin).order_by(Invitation.email))
    return [InvitationResponse.model_validate(invitation) for invitation in invitations]


def get_invitation(session: Session, admin: User, invitation_id: UUID) -> Invitation:
    statement = select_visible_invitations(admin).where(Invitation.id == invitation_id)
    invitation = session.scalar(statement)
    if invitation is None:
        raise NotFoundError("Invitation", invitation_id)
    return invitation


def send_invitation(
    session: Session, services: Services, admin: User, email: str, role: Role
) -> CreatedInvitationResponse:
    now = services.clock()
    invitation = add_invitation(session, admin.school_id, email, role, now)
    invitation.locale = admin.locale
    response = CreatedInvitationResponse.model_validate(invitation)
    if services.settings.smtp_host is None:
        response.invitation_code = issue_invitation_code(invitation)
        session.commit()
    else:
        invitation.task_due_at = now
        session.commit()
        services.task_queue.enqueue_tasks([invitation])
    return response


def resend_invitation(
    session: Session, services: Services, admin: User, invitation_id: UUID
) -> CreatedInvitationResponse:
    invitation = get_invitation(session, admin, invitation_id)
    return send_invitation(session, services, admin, invitation.email, invitation.role)


def cancel_invitation(session: Session, admin: User, invitation_id: UUID) -> None:
    session.delete(get_invitation(session, admin, invitation_id))
    session.commit()
