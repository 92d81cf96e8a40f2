from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from mantel.app import create_app
from mantel.core.database import Database
from mantel.core.settings import DatabaseSettings, Settings, load_settings
from tests.support.requests import get_error, log_in_user

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def client_without_database(services, tmp_path):
    database = Database(DatabaseSettings(database_url=f"postgresql:///mantel?host={tmp_path}"))
    return TestClient(create_app(replace(services, database=database)))


def test_unknown_route_uses_the_error_format(anonymous_client):
    assert anonymous_client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_malformed_json_is_a_validation_error(anonymous_client):
    response = anonymous_client.post("/auth/login", content="{", headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


def test_validation_error_does_not_echo_the_input(anonymous_client):
    assert "secret" not in log_in_user(anonymous_client, password="secret" * 30).text


def test_oversized_body_is_refused_with_the_limit(anonymous_client):
    response = log_in_user(anonymous_client, password="x" * 1024 * 1024)

    assert get_error(response) == (413, "payload_too_large")
    assert "1048576 bytes" in response.json()["message"]


def test_oversized_chunked_body_is_refused(anonymous_client):
    chunks = (b" " * 65536 for _ in range(17))

    response = anonymous_client.post("/auth/login", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_unreachable_database_answers_503(client_without_database):
    assert get_error(log_in_user(client_without_database)) == (503, "service_unavailable")


def test_health_needs_no_database(client_without_database):
    assert client_without_database.get("/health").json() == {"status": "ok"}


def test_missing_jwt_secret_is_named_at_startup(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)

    with pytest.raises(SystemExit, match="JWT_SECRET: Field required"):
        load_settings(Settings)
