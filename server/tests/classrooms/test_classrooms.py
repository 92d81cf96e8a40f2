from mantel.auth.models import Role
from mantel_dev.factories import create_school, create_user
from tests.support.requests import get_field_errors, list_values


def test_created_classroom_is_listed_with_its_monitors(admin_client, monitor):
    admin_client.post("/classrooms", json={"name": "3A", "monitorIds": [str(monitor.id)]})

    assert list_values(admin_client.get("/classrooms"), "monitorIds") == [[str(monitor.id)]]


def test_monitor_lists_only_assigned_classrooms(monitor_client, classroom, other_classroom):
    assert list_values(monitor_client.get("/classrooms"), "name") == ["2A"]


def test_duplicate_name_is_refused_in_any_case(admin_client, classroom):
    response = admin_client.post("/classrooms", json={"name": "2a"})

    assert get_field_errors(response) == {"name": "name_taken"}


def test_parent_cannot_be_assigned_as_monitor(admin_client, parent):
    response = admin_client.post("/classrooms", json={"name": "3A", "monitorIds": [str(parent.id)]})

    assert get_field_errors(response) == {"monitorIds": "unknown_monitor"}


def test_monitor_of_another_school_cannot_be_assigned(admin_client, session):
    monitor = create_user(session, create_school(session), Role.MONITOR)

    response = admin_client.post(
        "/classrooms", json={"name": "3A", "monitorIds": [str(monitor.id)]}
    )

    assert get_field_errors(response) == {"monitorIds": "unknown_monitor"}
