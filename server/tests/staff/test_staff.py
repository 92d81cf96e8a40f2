import pytest

from mantel.auth.models import Role
from mantel_dev.factories import create_user
from tests.support.requests import get_error, list_values, log_in_user


def update_staff(client, user, **changes):
    return client.patch(f"/staff/{user.id}", json=changes)


def test_staff_list_excludes_parents(admin_client, monitor, parent):
    assert list_values(admin_client.get("/staff"), "name") == ["Carmen Vidal", "Elena Ruiz"]


def test_role_change_applies_to_an_existing_session(admin_client, monitor_client, monitor):
    update_staff(admin_client, monitor, role="admin")

    assert monitor_client.get("/staff").status_code == 200


def test_deactivated_user_loses_access(admin_client, monitor_client, anonymous_client, monitor):
    update_staff(admin_client, monitor, active=False)

    assert monitor_client.get("/me").status_code == 401
    assert log_in_user(anonymous_client, monitor.email).status_code == 401


def test_deactivation_removes_classroom_assignments(admin_client, monitor, classroom):
    update_staff(admin_client, monitor, active=False)

    assert list_values(admin_client.get("/classrooms"), "monitorIds") == [[]]


def test_reactivation_requires_a_new_login(admin_client, monitor_client, anonymous_client, monitor):
    update_staff(admin_client, monitor, active=False)

    update_staff(admin_client, monitor, active=True)

    assert monitor_client.get("/me").status_code == 401
    assert log_in_user(anonymous_client, monitor.email).status_code == 200


@pytest.mark.parametrize("changes", [{"role": "monitor"}, {"active": False}])
def test_last_active_admin_is_protected(admin_client, session, school, admin, changes):
    create_user(session, school, Role.ADMIN, active=False)

    assert get_error(update_staff(admin_client, admin, **changes)) == (409, "last_admin")


def test_admin_can_be_demoted_when_another_remains(admin_client, session, school, admin):
    create_user(session, school, Role.ADMIN)

    assert update_staff(admin_client, admin, role="monitor").json()["role"] == "monitor"


def test_parent_cannot_be_promoted(admin_client, parent):
    assert get_error(update_staff(admin_client, parent, role="admin")) == (404, "not_found")
