from sqlalchemy.orm import Session

from mantel.core.services import Services
from mantel.mail.smtp import send_mail
from mantel.mail.templates import INVITATION_MAIL
from mantel.schools.models import School
from mantel.staff.invitations import INVITATION_LIFETIME, issue_invitation_code
from mantel.staff.models import Invitation
from mantel.tasks.runner import TaskDefinition


def mail_invitation(session: Session, services: Services, invitation: Invitation) -> None:
    # The code is generated here, so that neither PostgreSQL nor Redis holds it in clear text.
    text = INVITATION_MAIL[invitation.locale].format_body(
        code=issue_invitation_code(invitation),
        school_name=session.get_one(School, invitation.school_id).name,
        day_count=INVITATION_LIFETIME.days,
    )
    session.commit()
    send_mail(services.settings, invitation.email, text)


MAIL_INVITATION_TASK = TaskDefinition(Invitation, mail_invitation, max_attempts=10)
