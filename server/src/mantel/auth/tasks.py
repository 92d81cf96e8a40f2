from sqlalchemy import delete
from sqlalchemy.orm import Session

from mantel.auth.models import AuthAttempt, AuthSession, PasswordReset, User
from mantel.auth.password_reset import RESET_LIFETIME
from mantel.core.codes import generate_code, hash_code
from mantel.core.services import Services
from mantel.mail.smtp import send_mail
from mantel.mail.templates import PASSWORD_RESET_MAIL
from mantel.tasks.runner import TaskDefinition

RESET_CODE_LENGTH = 8


def mail_reset_code(session: Session, services: Services, reset: PasswordReset) -> None:
    # The code is generated here, so that neither PostgreSQL nor Redis holds it in clear text.
    code = generate_code(RESET_CODE_LENGTH)
    reset.code_hash = hash_code(code)
    reset.expires_at = services.clock() + RESET_LIFETIME
    user = session.get_one(User, reset.user_id)
    session.commit()
    text = PASSWORD_RESET_MAIL[user.locale].format_body(
        code=code, minute_count=RESET_LIFETIME.seconds // 60
    )
    send_mail(services.settings, user.email, text)


MAIL_RESET_CODE_TASK = TaskDefinition(PasswordReset, mail_reset_code)


def delete_expired_auth_rows(services: Services) -> None:
    with services.database.create_session() as session:
        for model in (AuthAttempt, AuthSession, PasswordReset):
            session.execute(delete(model).where(model.expires_at <= services.clock()))
        session.commit()
