import pytest
from click.testing import CliRunner

from mantel.cli import cli
from tests.support.requests import accept_invitation, get_field_errors


@pytest.fixture
def run_cli(settings, session, clock):
    def run_cli(*arguments, database_url=settings.database_url):
        return CliRunner().invoke(
            cli,
            arguments,
            env={"DATABASE_URL": database_url, "REDIS_URL": settings.redis_url},
            obj=clock,
        )

    return run_cli


@pytest.fixture
def create_school(run_cli):
    def create_school(code="PINAR1", timezone="Europe/Madrid"):
        return run_cli(
            "create-school",
            "--name=CEIP El Pinar",
            f"--code={code}",
            f"--timezone={timezone}",
            "--admin-email=director@example.com",
        )

    return create_school


def test_printed_invitation_code_creates_the_first_admin(create_school, anonymous_client):
    code = create_school().output.split()[-1]

    user = accept_invitation(anonymous_client, code).json()["user"]

    assert (user["role"], user["email"], user["school"]["name"]) == (
        "admin",
        "director@example.com",
        "CEIP El Pinar",
    )


def test_invitation_code_works_once(create_school, anonymous_client):
    code = create_school().output.split()[-1]
    accept_invitation(anonymous_client, code)

    response = accept_invitation(anonymous_client, code)

    assert get_field_errors(response) == {"invitationCode": "invalid_code"}


def test_duplicate_school_code_is_refused(create_school, school):
    result = create_school(code="olivos")

    assert result.output == "Error: A school with code OLIVOS already exists\n"


@pytest.mark.parametrize(("option", "value"), [("timezone", "Madrid"), ("code", "ABC")])
def test_invalid_option_is_named(create_school, option, value):
    assert f"Invalid value for '--{option}'" in create_school(**{option: value}).output


def test_migrate_keeps_stored_data(run_cli, parent_client):
    result = run_cli("migrate")

    assert result.exit_code == 0
    assert parent_client.get("/me").json()["name"] == "Marta Gil"


def test_unreachable_database_is_named_without_its_password(run_cli, tmp_path):
    result = run_cli("migrate", database_url=f"postgresql://mantel:secret@/db?host={tmp_path}")

    assert result.output.startswith(
        "Error: Cannot connect to PostgreSQL at DATABASE_URL=postgresql://mantel:***@/db"
    )


def test_schools_are_listed_with_their_enrolment(run_cli, school):
    assert run_cli("list-schools").output == "OLIVOS\tenrolled\tEurope/Madrid\tCEIP Los Olivos\n"


def test_unenrolment_blocks_users(run_cli, parent_client):
    run_cli("unenrol-school", "--code=OLIVOS")

    assert parent_client.get("/me").status_code == 403


def test_enrolment_restores_existing_sessions(run_cli, parent_client):
    run_cli("unenrol-school", "--code=OLIVOS")

    run_cli("enrol-school", "--code=OLIVOS")

    assert parent_client.get("/me").status_code == 200


def test_new_admin_invitation_joins_the_school(run_cli, anonymous_client, school):
    result = run_cli("invite-admin", "--code=OLIVOS", "--admin-email=director@example.com")

    user = accept_invitation(anonymous_client, result.output.split()[-1]).json()["user"]

    assert (user["role"], user["school"]["code"]) == ("admin", "OLIVOS")


def test_unknown_school_code_is_named(run_cli):
    assert (
        run_cli("enrol-school", "--code=NOSUCH").output == "Error: School NOSUCH does not exist\n"
    )


def test_unenrolment_reaches_open_sockets(run_cli, parent_client, connect_socket):
    socket = connect_socket(parent_client)

    run_cli("unenrol-school", "--code=OLIVOS")

    assert socket.drain_events() == [("access:changed", {})]
