"""The title and body that a notice shows on a lock screen."""

from typing import NamedTuple

from mantel.auth.models import Locale
from mantel.notices.models import Notice, TargetType

# A code point takes at most 12 bytes as JSON escapes. With an 80-character title, this keeps
# the payload under the 4,096 bytes that APNs and FCM accept.
MAX_PUSH_BODY_LENGTH = 220


class PushText(NamedTuple):
    title: str
    body: str


NEUTRAL_TEXT_BY_LOCALE = {
    Locale.SPANISH: PushText("Mantel", "Tienes un aviso nuevo del colegio."),
    Locale.ENGLISH: PushText("Mantel", "You have a new notice from school."),
}


def build_push_text(notice: Notice, locale: Locale) -> PushText:
    # Lock screens are public, so a push about one student says nothing about them.
    if notice.target_type is TargetType.STUDENT:
        return NEUTRAL_TEXT_BY_LOCALE[locale]
    if len(notice.body) > MAX_PUSH_BODY_LENGTH:
        return PushText(notice.title, f"{notice.body[: MAX_PUSH_BODY_LENGTH - 1]}…")
    return PushText(notice.title, notice.body)
