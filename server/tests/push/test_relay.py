import json
import threading
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, HTTPServer

import httpx2
import pytest

from mantel.push import relay as relay_module
from mantel.push.gateway import PushPlatform, PushToken
from mantel.push.relay import RelayPushGateway, create_push_gateway
from tests.support.requests import save_push_token, send_school_notice

IOS_TOKEN = PushToken("ios-token", PushPlatform.IOS)
DATA = {"noticeId": "notice-1"}


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.notifications += body["notifications"]
        self.send_response_only(self.server.status_code if self.path == "/api/push" else 404)
        self.end_headers()
        self.wfile.write(json.dumps({"success": "ok", "logs": self.server.logs}).encode())


@pytest.fixture
def relay():
    with HTTPServer(("127.0.0.1", 0), RelayHandler) as server:
        server.notifications, server.logs, server.status_code = [], [], 200
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture
def gateway(relay):
    return RelayPushGateway(f"http://127.0.0.1:{relay.server_port}/", "app.mantel.mobile")


def test_ios_push_has_a_topic_and_nested_data(relay, gateway):
    gateway.send([IOS_TOKEN], "Title", "Body", DATA)

    [push] = relay.notifications
    assert (push["platform"], push["topic"], push["data"]) == (
        1,
        "app.mantel.mobile",
        {"body": DATA},
    )


def test_android_push_has_no_topic(relay, gateway):
    gateway.send([PushToken("android-token", PushPlatform.ANDROID)], "Title", "Body", DATA)

    [push] = relay.notifications
    assert (push["platform"], push.get("topic"), push["data"]) == (2, None, DATA)


def test_tokens_are_sent_in_batches(relay, gateway):
    tokens = [PushToken(f"token-{index}", PushPlatform.ANDROID) for index in range(1001)]

    gateway.send(tokens, "Title", "Body", DATA)

    assert [len(push["tokens"]) for push in relay.notifications] == [500, 500, 1]


@pytest.mark.parametrize(
    ("error", "expected_push_count"),
    [("Unregistered", 1), ("Requested entity was not found.", 1), ("ServiceUnavailable", 2)],
)
def test_token_is_deleted_only_when_unregistered(
    relay,
    gateway,
    services,
    run_due_tasks,
    admin_client,
    parent_client,
    student,
    error,
    expected_push_count,
):
    save_push_token(parent_client, "parent-phone")
    relay.logs = [{"type": "failed-push", "token": "parent-phone", "error": error}]

    for _ in range(2):
        send_school_notice(admin_client)
        run_due_tasks(replace(services, push_gateway=gateway))

    assert len(relay.notifications) == expected_push_count


def test_relay_error_is_raised(relay, gateway):
    relay.status_code = 503

    with pytest.raises(httpx2.HTTPStatusError):
        gateway.send([IOS_TOKEN], "Title", "Body", DATA)


def test_unresponsive_relay_times_out(unresponsive_port, monkeypatch):
    monkeypatch.setattr(relay_module, "REQUEST_TIMEOUT_SECONDS", 0.05)
    gateway = RelayPushGateway(f"http://127.0.0.1:{unresponsive_port}", "topic")

    with pytest.raises(httpx2.ReadTimeout):
        gateway.send([IOS_TOKEN], "Title", "Body", DATA)


def test_missing_relay_is_logged_once(settings, caplog):
    gateway = create_push_gateway(settings.model_copy(update={"push_relay_url": None}))

    gateway.send([IOS_TOKEN], "Title", "Body", DATA)

    assert caplog.messages == ["PUSH_RELAY_URL is not set: push notifications are disabled"]
