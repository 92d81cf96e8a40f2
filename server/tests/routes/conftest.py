import pytest

from benchmarks.dataset import generate_school
from benchmarks.sample_context import SampleContext
from mantel.auth.models import Role
from mantel_dev.factories import create_user


@pytest.fixture
def create_context(session, services, clock):
    def create_context(classroom_count=1, classroom_size=1):
        data = generate_school(session, clock(), classroom_count, classroom_size)
        # A second admin lets the first one delete their account.
        create_user(session, data.school, Role.ADMIN)
        return SampleContext(session, services, data)

    return create_context


@pytest.fixture
def send_sample(anonymous_client):
    def send_sample(route, sample, headers):
        method = route.split()[0]
        return anonymous_client.request(
            method, sample.url, json=sample.json, files=sample.files, headers=headers
        )

    return send_sample
