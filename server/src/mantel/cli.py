"""Operator commands: the `mantel` executable."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

import click
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from mantel.auth.models import Role, User
from mantel.core.clock import Clock, get_system_time
from mantel.core.database import Database, describe_unreachable_database
from mantel.core.errors import DomainError
from mantel.core.schemas import Email, Name
from mantel.core.settings import DatabaseSettings, OperatorSettings, load_settings
from mantel.migrations.runner import upgrade_database
from mantel.realtime.access import ACCESS_CHANGED_EVENT, list_session_ids
from mantel.realtime.publisher import RealtimePublisher
from mantel.schools import service as schools_service
from mantel.schools.models import School
from mantel.schools.schemas import SchoolCode, TimezoneName
from mantel.staff import invitations


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session that commits on success, and report failures as one line."""
    settings = load_settings(DatabaseSettings)
    database = Database(settings)
    try:
        with database.create_session() as session:
            yield session
            session.commit()
    except OperationalError:
        raise click.ClickException(describe_unreachable_database(settings.database_url)) from None
    except DomainError as error:
        raise click.ClickException(error.message) from None
    finally:
        database.engine.dispose()


def build_validator(field_type: Any) -> Callable[[click.Context, click.Parameter, str], object]:
    """Return a Click callback that validates a value as the Pydantic type `field_type`."""

    def validate_value(_context: click.Context, _parameter: click.Parameter, value: str) -> object:
        try:
            return TypeAdapter(field_type).validate_python(value)
        except ValidationError as error:
            raise click.BadParameter(f"{value!r}: {error.errors()[0]['msg']}") from None

    return validate_value


school_code_option = click.option(
    "--code", required=True, callback=build_validator(SchoolCode), help="6 letters or digits."
)
admin_email_option = click.option("--admin-email", required=True, callback=build_validator(Email))


def add_admin_invitation(session: Session, school: School, email: str, clock: Clock) -> str:
    """Return the output line, whose last word is the invitation code."""
    invitation = invitations.add_invitation(session, school.id, email, Role.ADMIN, clock())
    return f"Invitation code for {email}: {invitations.issue_invitation_code(invitation)}"


@click.group(context_settings={"obj": get_system_time})
def cli() -> None:
    """Operate a Mantel deployment. Every command reads DATABASE_URL."""


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest schema."""
    with open_session() as session:
        upgrade_database(session.connection())
    click.echo("The database schema is up to date.")


@cli.command("create-school")
@click.option("--name", required=True, callback=build_validator(Name))
@school_code_option
@click.option(
    "--timezone",
    required=True,
    callback=build_validator(TimezoneName),
    help="IANA name, such as Europe/Madrid.",
)
@admin_email_option
@click.pass_obj
def create_school(clock: Clock, name: str, code: str, timezone: str, admin_email: str) -> None:
    """Create an enrolled school and print its first admin's invitation code."""
    with open_session() as session:
        school = schools_service.add_school(session, name, code, timezone)
        invitation_line = add_admin_invitation(session, school, admin_email, clock)
    click.echo(f"Created {name} with school code {code}.")
    click.echo(invitation_line)


@cli.command("invite-admin")
@school_code_option
@admin_email_option
@click.pass_obj
def invite_admin(clock: Clock, code: str, admin_email: str) -> None:
    """Print a new admin invitation code for a school."""
    with open_session() as session:
        school = schools_service.get_school_by_code(session, code)
        invitation_line = add_admin_invitation(session, school, admin_email, clock)
    click.echo(invitation_line)


@cli.command("list-schools")
def list_schools() -> None:
    """Print each school's code, enrolment, time zone and name."""
    with open_session() as session:
        for school in schools_service.list_schools(session):
            enrolment = "enrolled" if school.enrolled else "unenrolled"
            click.echo("\t".join([school.code, enrolment, school.timezone, school.name]))


@cli.command("enrol-school")
@school_code_option
def enrol_school(code: str) -> None:
    """Allow a school's users to use the service."""
    with open_session() as session:
        schools_service.get_school_by_code(session, code).enrolled = True
    click.echo(f"School {code} is enrolled.")


@cli.command("unenrol-school")
@school_code_option
@click.pass_obj
def unenrol_school(clock: Clock, code: str) -> None:
    """Block a school's users and keep its data. With REDIS_URL, open apps are told at once."""
    settings = load_settings(OperatorSettings)
    with open_session() as session:
        school = schools_service.get_school_by_code(session, code)
        school.enrolled = False
        auth_session_ids = list_session_ids(session, clock(), User.school_id == school.id)
    if settings.redis_url:
        publisher = RealtimePublisher(settings.redis_url, settings.socket_channel)
        publisher.emit_event(ACCESS_CHANGED_EVENT, {}, auth_session_ids)
    click.echo(f"School {code} is unenrolled. Its data is kept.")
