"""Plain-text mail. Subjects are fixed, so that no user's text reaches a header."""

from typing import NamedTuple

from mantel.auth.models import Locale


class MailText(NamedTuple):
    subject: str
    body: str

    def format_body(self, **values: object) -> "MailText":
        return MailText(self.subject, self.body.format(**values))


INVITATION_MAIL = {
    Locale.SPANISH: MailText(
        "Tu invitación a Mantel",
        "{school_name} te invita a Mantel, la app de su comedor.\n\n"
        "Abre la app, toca «Tengo una invitación» e introduce este código.\n"
        "Sirve una sola vez y caduca en {day_count} días.\n\n{code}\n",
    ),
    Locale.ENGLISH: MailText(
        "Your invitation to Mantel",
        "{school_name} invites you to Mantel, its dining room app.\n\n"
        'Open the app, tap "I have a staff invitation" and enter this code.\n'
        "It works once and expires in {day_count} days.\n\n{code}\n",
    ),
}

PASSWORD_RESET_MAIL = {
    Locale.SPANISH: MailText(
        "Tu código para cambiar la contraseña de Mantel",
        "Introduce este código en la app para elegir una contraseña nueva.\n"
        "Caduca en {minute_count} minutos. Si no lo has pedido, ignora este mensaje.\n\n{code}\n",
    ),
    Locale.ENGLISH: MailText(
        "Your code to reset your Mantel password",
        "Enter this code in the app to choose a new password.\n"
        "It expires in {minute_count} minutes. If you did not ask for it, ignore this message.\n\n"
        "{code}\n",
    ),
}
