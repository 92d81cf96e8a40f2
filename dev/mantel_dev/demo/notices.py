"""The demo school's notices."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session, joinedload

from mantel.auth.models import User
from mantel.notices.models import Notice, NoticeCategory, NoticeType, TargetType
from mantel.notices.schemas import NoticeCreate
from mantel.notices.sending import add_notice
from mantel.notices.service import mark_notice_read
from mantel.students.service import list_students
from mantel_dev.logins import DEMO_EMAILS


def get_demo_user(session: Session, role: str) -> User:
    statement = select(User).where(User.email == DEMO_EMAILS[role])
    return session.scalars(statement.options(joinedload(User.school))).one()


def create_demo_notices(session: Session, now: datetime) -> None:
    parent = get_demo_user(session, "parent")
    senders_by_type = {
        NoticeType.DINING: get_demo_user(session, "monitor"),
        NoticeType.SCHOOL: get_demo_user(session, "admin"),
    }
    lucia, pablo = list_students(session, parent)
    requests_by_age = {
        timedelta(days=11): NoticeCreate(
            type=NoticeType.SCHOOL,
            target_type=TargetType.SCHOOL,
            title="Ya está el menú del mes",
            body="Podéis consultar todos los platos y sus alérgenos en la pestaña Menús.",
        ),
        timedelta(days=5): NoticeCreate(
            type=NoticeType.DINING,
            target_type=TargetType.STUDENT,
            target_id=pablo.id,
            category=NoticeCategory.ATE_LITTLE,
            body="Ha dejado casi todo el segundo plato.",
        ),
        timedelta(days=1): NoticeCreate(
            type=NoticeType.SCHOOL,
            target_type=TargetType.CLASSROOM,
            target_id=lucia.classroom_id,
            title="Excursión a la granja",
            body="La cocina preparará un pícnic adaptado a cada alergia. Traed agua y gorra.",
        ),
        timedelta(minutes=25): NoticeCreate(
            type=NoticeType.DINING,
            target_type=TargetType.STUDENT,
            target_id=lucia.id,
            category=NoticeCategory.ATE_EVERYTHING,
            body="Ha repetido lentejas.",
        ),
    }
    for age, request in requests_by_age.items():
        notice_id = uuid4()
        add_notice(session, senders_by_type[request.type], notice_id, request, now - age)
        session.execute(update(Notice).where(Notice.id == notice_id).values(task_due_at=None))
        if age > timedelta(days=2):
            mark_notice_read(session, parent, notice_id, now)
    session.commit()
