from contextlib import suppress
from dataclasses import replace
from unittest.mock import Mock
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from mantel.app import create_app
from mantel.mail import smtp
from mantel.notices.tasks import PUSH_NOTICE_TASK
from mantel.realtime.publisher import RealtimePublisher
from mantel.tasks.queue import TaskQueue
from mantel.tasks.runner import run_task
from tests.support.requests import list_values, log_in_user, save_push_token, send_school_notice


@pytest.fixture
def count_pushes(services, parent_client, student):
    save_push_token(parent_client, "parent-phone")
    return lambda: len(services.push_gateway.sends.read_entries())


@pytest.fixture(params=["closed_port", "unresponsive_port"])
def client_without_redis(request, services, settings, admin_client):
    redis_url = f"redis://127.0.0.1:{request.getfixturevalue(request.param)}/0"
    settings = settings.model_copy(update={"redis_url": redis_url})
    services = replace(
        services,
        realtime=RealtimePublisher(redis_url, settings.socket_channel),
        task_queue=TaskQueue(settings),
    )
    return TestClient(create_app(services), headers=dict(admin_client.headers))


@pytest.fixture
def failing_services(services):
    return replace(services, push_gateway=Mock(**{"send.side_effect": ConnectionError}))


def test_notice_is_stored_while_redis_is_down(client_without_redis, parent_client, student):
    response = send_school_notice(client_without_redis)

    assert response.status_code == 201
    assert list_values(parent_client.get("/notices"), "title") == ["Farm trip"]


def test_push_stays_pending_while_redis_is_down(client_without_redis, count_pushes, run_due_tasks):
    send_school_notice(client_without_redis)

    run_due_tasks()

    assert count_pushes() == 1


def test_throttle_works_while_redis_is_down(client_without_redis):
    responses = [log_in_user(client_without_redis, password="wrong") for _ in range(11)]

    assert responses[-1].status_code == 429


def test_duplicate_task_message_sends_one_push(admin_client, services, count_pushes):
    notice_id = UUID(send_school_notice(admin_client).json()["id"])

    run_task(services, PUSH_NOTICE_TASK, notice_id)
    run_task(services, PUSH_NOTICE_TASK, notice_id)

    assert count_pushes() == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
def test_failed_push_is_retried_after_a_delay(
    admin_client,
    failing_services,
    count_pushes,
    run_due_tasks,
    clock,
    elapsed_seconds,
    expected_count,
):
    send_school_notice(admin_client)
    with pytest.raises(ConnectionError):
        run_due_tasks(failing_services)

    clock.advance_time(seconds=elapsed_seconds)
    run_due_tasks()

    assert count_pushes() == expected_count


def test_retries_are_bounded(admin_client, failing_services, count_pushes, run_due_tasks, clock):
    send_school_notice(admin_client)

    for _ in range(20):
        with suppress(ConnectionError):
            run_due_tasks(failing_services)
        clock.advance_time(days=1)

    assert failing_services.push_gateway.send.call_count == 8


def test_mail_is_retried_after_an_smtp_timeout(
    admin_client, services, settings, unresponsive_port, run_due_tasks, read_mailed_code, clock
):
    admin_client.post("/invitations", json={"email": "andres@example.com", "role": "monitor"})
    hung_settings = settings.model_copy(update={"smtp_port": unresponsive_port})
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(smtp, "SEND_TIMEOUT_SECONDS", 0.05)
        with pytest.raises(TimeoutError):
            run_due_tasks(replace(services, settings=hung_settings))

    clock.advance_time(seconds=30)

    assert len(read_mailed_code("andres@example.com")) == 12
