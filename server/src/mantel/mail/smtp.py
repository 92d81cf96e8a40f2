import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from mantel.core.settings import Settings
from mantel.mail.templates import MailText

SEND_TIMEOUT_SECONDS = 15


def send_mail(settings: Settings, recipient: str, text: MailText) -> None:
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Subject"] = text.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.smtp_host)
    message.set_content(text.body, cte="quoted-printable")

    delivery = aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
    )
    asyncio.run(asyncio.wait_for(delivery, SEND_TIMEOUT_SECONDS))
