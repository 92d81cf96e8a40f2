from collections import defaultdict

from sqlalchemy.orm import Session

from mantel.auth.models import AuthSession, User
from mantel.core.database import release_connection
from mantel.core.services import Services
from mantel.notices.models import Notice
from mantel.notices.push_text import PushText, build_push_text
from mantel.notices.visibility import select_recipient_sessions
from mantel.push.gateway import PushToken
from mantel.push.service import delete_push_tokens
from mantel.tasks.runner import TaskDefinition


def push_notice(session: Session, services: Services, notice: Notice) -> None:
    rows = session.execute(
        select_recipient_sessions([notice.id], services.clock())
        .with_only_columns(AuthSession.push_token, AuthSession.push_platform, User.locale)
        .where(
            AuthSession.push_token.is_not(None),
            User.notifications_on,
            Notice.retracted_at.is_(None),
        )
    )
    tokens_by_text: defaultdict[PushText, list[PushToken]] = defaultdict(list)
    for row in rows:
        token = PushToken(row.push_token, row.push_platform)
        tokens_by_text[build_push_text(notice, row.locale)].append(token)
    release_connection(session)

    unregistered_tokens = []
    for text, tokens in tokens_by_text.items():
        unregistered_tokens += services.push_gateway.send(
            tokens, text.title, text.body, {"noticeId": str(notice.id)}
        )
    delete_push_tokens(session, unregistered_tokens)


PUSH_NOTICE_TASK = TaskDefinition(Notice, push_notice)
