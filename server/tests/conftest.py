from socket import create_server

import pytest
import redis
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from mantel.app import create_app
from mantel.auth.models import Role
from mantel.auth.passwords import password_context
from mantel.auth.sessions import issue_token
from mantel.celery_app import TASKS
from mantel.core.models import Base
from mantel.core.services import build_services
from mantel.tasks.runner import list_due_row_ids, run_task
from mantel_dev.factories import create_classroom, create_school, create_student, create_user
from mantel_dev.fake_push_gateway import FakePushGateway
from mantel_dev.infrastructure import check_redis, drop_database, prepare_database
from mantel_dev.mail_sink import MailSink
from mantel_dev.settings import build_isolated_settings
from tests.support.clock import FakeClock
from tests.support.live_server import SocketClient, run_live_server

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")
password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def settings():
    settings = build_isolated_settings("mantel_test", redis_index=1, smtp_port=8225)
    check_redis(settings)
    drop_database(settings)
    prepare_database(settings)
    yield settings
    with redis.Redis.from_url(settings.redis_url) as client:
        client.delete("celery")


@pytest.fixture(scope="session")
def services(settings):
    services = build_services(settings, FakePushGateway(settings), FakeClock())
    yield services
    services.database.engine.dispose()


@pytest.fixture(scope="session")
def app(services):
    return create_app(services)


@pytest.fixture(scope="session")
def live_url(services):
    with run_live_server(services) as url:
        yield url


@pytest.fixture
def clock(services):
    services.clock.reset_time()
    return services.clock


@pytest.fixture
def session(services, clock):
    services.push_gateway.sends.clear_entries()
    with services.database.create_session() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
        session.commit()
        yield session


@pytest.fixture
def anonymous_client(app, session):
    return TestClient(app)


@pytest.fixture
def create_client(app, services, session):
    """Return a function that signs a user in and returns their API client."""

    def create_client(user):
        token = issue_token(session, services, user)
        session.commit()
        return TestClient(app, headers={"Authorization": f"Bearer {token}"})

    return create_client


@pytest.fixture
def connect_socket(live_url, services):
    """Return a function that opens a socket with the token of an API client."""
    sockets = []

    def connect_socket(client):
        token = client.headers["Authorization"].removeprefix("Bearer ")
        sockets.append(SocketClient(live_url, token, services))
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        socket.close()


@pytest.fixture
def run_due_tasks(services):
    def run_due_tasks(task_services=services):
        for task in TASKS:
            for row_id in list_due_row_ids(task_services, task):
                run_task(task_services, task, row_id)

    return run_due_tasks


@pytest.fixture
def read_mailed_code(settings, run_due_tasks):
    """Return a function that delivers pending mail and returns the last code sent to an address."""
    sink = MailSink(settings)
    sink.mails.clear_entries()
    sink.controller.start()

    def read_mailed_code(email):
        run_due_tasks()
        bodies = [mail["body"] for mail in sink.mails.read_entries() if mail["to"] == email]
        return bodies[-1].split()[-1]

    yield read_mailed_code
    sink.controller.stop()


@pytest.fixture
def unresponsive_port():
    """A local port that accepts connections and never answers."""
    with create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def closed_port():
    with create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def school(session):
    return create_school(session, code="OLIVOS")


@pytest.fixture
def admin(session, school):
    return create_user(session, school, Role.ADMIN, name="Elena Ruiz", email="elena@example.com")


@pytest.fixture
def monitor(session, school):
    return create_user(
        session, school, Role.MONITOR, name="Carmen Vidal", email="carmen@example.com"
    )


@pytest.fixture
def parent(session, school):
    return create_user(session, school, Role.PARENT, name="Marta Gil", email="marta@example.com")


@pytest.fixture
def classroom(session, school, monitor):
    return create_classroom(session, school, "2A", [monitor])


@pytest.fixture
def other_classroom(session, school):
    return create_classroom(session, school, "2B")


@pytest.fixture
def student(session, classroom, parent):
    return create_student(
        session,
        classroom,
        [parent],
        name="Lucía Castro",
        allergens=["milk"],
        registration_code="AB12CD34",
        regional_id="0412345",
    )


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def monitor_client(create_client, monitor):
    return create_client(monitor)


@pytest.fixture
def parent_client(create_client, parent):
    return create_client(parent)
