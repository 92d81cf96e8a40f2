import pytest

from tests.support.requests import get_error, save_push_token, send_dining_note


@pytest.fixture
def notice_url(monitor_client, student):
    return f"/notices/{send_dining_note(monitor_client, student, body='Wrong child').json()['id']}"


def test_retracted_notice_leaves_every_list(
    monitor_client, parent_client, admin_client, notice_url
):
    monitor_client.post(f"{notice_url}/retract")

    clients = (monitor_client, parent_client, admin_client)
    assert [client.get("/notices").json()["items"] for client in clients] == [[], [], []]


def test_recipient_is_told_that_the_notice_was_retracted(monitor_client, parent_client, notice_url):
    monitor_client.post(f"{notice_url}/retract")

    assert get_error(parent_client.get(notice_url)) == (404, "notice_retracted")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(600, 200), (600.001, 403)])
def test_retraction_window(monitor_client, notice_url, clock, elapsed_seconds, expected_status):
    clock.advance_time(seconds=elapsed_seconds)

    assert monitor_client.post(f"{notice_url}/retract").status_code == expected_status


def test_only_the_sender_retracts(admin_client, notice_url):
    assert get_error(admin_client.post(f"{notice_url}/retract")) == (403, "not_sender")


def test_retracted_notice_is_not_pushed(
    monitor_client, parent_client, notice_url, services, run_due_tasks
):
    save_push_token(parent_client, "parent-phone")
    monitor_client.post(f"{notice_url}/retract")

    run_due_tasks()

    assert services.push_gateway.sends.read_entries() == []


def test_retraction_event_carries_no_content(
    monitor_client, parent_client, notice_url, connect_socket
):
    socket = connect_socket(parent_client)

    monitor_client.post(f"{notice_url}/retract")

    [payload] = socket.drain_payloads("notice:retracted")
    assert notice_url.endswith(payload["id"])
    assert payload.keys().isdisjoint({"title", "body", "category"})
