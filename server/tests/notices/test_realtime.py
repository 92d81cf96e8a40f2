from dataclasses import replace

import pytest
import socketio

from mantel_dev.factories import create_student
from tests.support.live_server import run_live_server
from tests.support.requests import send_dining_note, send_school_notice, update_student


@pytest.fixture
def parent_socket(connect_socket, parent_client, student):
    return connect_socket(parent_client)


def test_notice_reaches_a_socket_on_another_api_instance(parent_socket, admin_client, classroom):
    send_school_notice(admin_client, "classroom", classroom)

    [payload] = parent_socket.drain_payloads("notice:new")

    assert (payload["title"], payload["targetName"]) == ("Farm trip", "2A")


def test_notice_for_another_classroom_is_not_emitted(parent_socket, admin_client, other_classroom):
    send_school_notice(admin_client, "classroom", other_classroom)

    assert parent_socket.drain_events() == []


def test_note_about_a_student_without_parents_reaches_nobody(
    parent_socket, monitor_client, session, classroom
):
    send_dining_note(monitor_client, create_student(session, classroom))

    assert parent_socket.drain_events() == []


def test_signed_out_socket_gets_no_notices(parent_socket, parent_client, admin_client):
    parent_client.post("/auth/logout")

    send_school_notice(admin_client)

    assert parent_socket.drain_payloads("notice:new") == []


def test_revoked_token_cannot_connect(connect_socket, parent_client):
    parent_client.post("/auth/logout")

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(parent_client)


def test_unenrolled_school_cannot_connect(connect_socket, parent_client, session, school):
    school.enrolled = False
    session.commit()

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(parent_client)


def test_unlinked_parent_gets_no_further_notes(parent_socket, admin_client, student, parent):
    admin_client.delete(f"/students/{student.id}/parents/{parent.id}")

    send_dining_note(admin_client, student)

    assert parent_socket.drain_events() == [("access:changed", {})]


def test_moved_parent_gets_only_the_new_classroom(
    parent_socket, admin_client, student, classroom, other_classroom
):
    update_student(admin_client, student, classroomId=str(other_classroom.id))

    send_school_notice(admin_client, "classroom", classroom)
    send_school_notice(admin_client, "classroom", other_classroom)

    assert [item["targetName"] for item in parent_socket.drain_payloads("notice:new")] == ["2B"]


def test_connection_is_refused_while_the_database_is_down(
    services, settings, parent_client, tmp_path
):
    settings = settings.model_copy(update={"database_url": f"postgresql:///mantel?host={tmp_path}"})
    token = parent_client.headers["Authorization"].removeprefix("Bearer ")
    refusals = []
    client = socketio.Client(reconnection=False, handle_sigint=False)
    client.on("connect_error", refusals.append)

    with (
        run_live_server(replace(services, settings=settings)) as url,
        pytest.raises(socketio.exceptions.ConnectionError),
    ):
        client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=3)

    assert refusals == [{"message": "service_unavailable"}]
