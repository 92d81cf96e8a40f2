"""A local SMTP server that prints each mail and records it for tests to read."""

import signal
from contextlib import suppress
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from mantel.core.settings import load_settings
from mantel_dev.json_log import JsonLog
from mantel_dev.settings import DevSettings


class MailSink:
    def __init__(self, settings: DevSettings, *, prints_mail: bool = False) -> None:
        self.mails = JsonLog(settings.get_output_path("mails.jsonl"))
        self.controller = Controller(self, "127.0.0.1", settings.smtp_port, server_hostname="sink")
        self._prints_mail = prints_mail

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook name
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = {"to": message["To"], "subject": message["Subject"], "body": message.get_content()}
        self.mails.append_entry(mail)
        if self._prints_mail:
            print("\nMail to {to}: {subject}\n\n{body}".format(**mail), flush=True)
        return "250 OK"


if __name__ == "__main__":
    MailSink(load_settings(DevSettings), prints_mail=True).controller.start()
    with suppress(KeyboardInterrupt):
        signal.pause()
