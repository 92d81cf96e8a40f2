"""Routes through which Playwright sets up what the public API cannot, and reads the fakes."""

from typing import Any
from uuid import UUID

from click.testing import CliRunner
from fastapi import APIRouter
from sqlalchemy import select

from mantel.auth.models import AuthSession, Role
from mantel.auth.sessions import issue_token
from mantel.cli import cli
from mantel.core.dependencies import AppServices, DatabaseSession
from mantel.core.schemas import Schema
from mantel.schools.models import School
from mantel.schools.schemas import AdminSchoolResponse
from mantel.students.models import Student
from mantel.students.parent_links import add_parent_link
from mantel_dev import factories
from mantel_dev.e2e.services import mail_sink, push_gateway

router = APIRouter(prefix="/fixtures")


class SchoolFixture(Schema):
    timezone: str


class UserFixture(Schema):
    role: Role
    name: str
    student_ids: list[UUID]


@router.post("/schools")
def create_school(session: DatabaseSession, fixture: SchoolFixture) -> AdminSchoolResponse:
    school = factories.create_school(
        session, timezone=fixture.timezone, open_weekdays=[1, 2, 3, 4, 5, 6, 7]
    )
    return AdminSchoolResponse.model_validate(school)


@router.post("/commands")
async def run_command(services: AppServices, arguments: list[str]) -> str:
    """Run `mantel` with `arguments`. It is async because `CliRunner` is not thread-safe."""
    environment = {"DATABASE_URL": services.settings.database_url}
    return CliRunner().invoke(cli, arguments, env=environment, catch_exceptions=False).output


@router.post("/schools/{school_id}/users")
def create_user(
    session: DatabaseSession, services: AppServices, school_id: UUID, fixture: UserFixture
) -> dict[str, Any]:
    school = session.get_one(School, school_id)
    user = factories.create_user(session, school, fixture.role, name=fixture.name)
    for student_id in fixture.student_ids:
        add_parent_link(session, session.get_one(Student, student_id), user)
    token = issue_token(session, services, user)
    session.commit()
    return {"id": user.id, "email": user.email, "token": token}


@router.put("/students/{student_id}/code/{code}")
def set_registration_code(session: DatabaseSession, student_id: UUID, code: str) -> None:
    session.get_one(Student, student_id).registration_code = code
    session.commit()


@router.get("/push-tokens")
def list_push_tokens(session: DatabaseSession) -> list[str | None]:
    return list(session.scalars(select(AuthSession.push_token).distinct()))


@router.get("/pushes")
def list_pushes() -> list[dict[str, Any]]:
    return push_gateway.sends.read_entries()


@router.get("/mails")
def list_mails() -> list[dict[str, Any]]:
    return mail_sink.mails.read_entries()
