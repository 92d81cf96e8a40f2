from typing import NamedTuple

import pytest

from benchmarks.samples import SAMPLES

ALLOWED = "allowed"


class Access(NamedTuple):
    anonymous: object
    parent: object
    monitor: object
    admin: object
    other_school_admin: object


# In a request that names no row, another school's admin acts on their own school.
PUBLIC = Access(ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
ANY_USER = Access(401, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
PARENT = Access(401, ALLOWED, 403, 403, 403)
ADMIN = Access(401, 403, 403, ALLOWED, ALLOWED)
SCHOOL_STAFF = Access(401, 403, ALLOWED, ALLOWED, 404)
SCHOOL_ADMIN = Access(401, 403, 403, ALLOWED, 404)

ACCESS_BY_ROUTE = {
    "GET /health": PUBLIC,
    "POST /auth/register": PUBLIC,
    "POST /auth/accept-invitation": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/password-reset": PUBLIC,
    "POST /auth/password-reset/confirm": PUBLIC,
    "POST /auth/logout": ANY_USER,
    "GET /me": ANY_USER,
    "PATCH /me": ANY_USER,
    "DELETE /me": ANY_USER,
    "POST /me/password": ANY_USER,
    "PUT /me/push-token": ANY_USER,
    "POST /me/students": PARENT,
    "GET /school/calendar": ANY_USER,
    "PATCH /school": ADMIN,
    "POST /school/closures": ADMIN,
    "PUT /school/closures/{closure_id}": SCHOOL_ADMIN,
    "DELETE /school/closures/{closure_id}": SCHOOL_ADMIN,
    "GET /classrooms": ADMIN._replace(monitor=ALLOWED),
    "POST /classrooms": ADMIN,
    "PATCH /classrooms/{classroom_id}": SCHOOL_ADMIN,
    "DELETE /classrooms/{classroom_id}": SCHOOL_ADMIN,
    "GET /students": ADMIN._replace(monitor=ALLOWED),
    "POST /students": SCHOOL_ADMIN,
    "PATCH /students": SCHOOL_ADMIN,
    "GET /students/{student_id}": SCHOOL_ADMIN,
    "PATCH /students/{student_id}": SCHOOL_ADMIN,
    "POST /students/{student_id}/registration-code": SCHOOL_ADMIN,
    "DELETE /students/{student_id}/parents/{user_id}": SCHOOL_ADMIN,
    "GET /menus": ANY_USER,
    "GET /menus/dishes": ADMIN,
    "POST /menus/publish": ADMIN,
    "POST /menus/copy-week": ADMIN,
    "PUT /menus/{date}": ADMIN,
    "DELETE /menus/{date}": SCHOOL_ADMIN,
    "POST /menus/{date}/unpublish": SCHOOL_ADMIN,
    "POST /menus/{date}/alert-preview": ADMIN,
    "GET /attendance": SCHOOL_STAFF,
    # Unknown students are rejected one by one, and a fully rejected batch answers 403.
    "PUT /attendance": SCHOOL_STAFF._replace(other_school_admin=403),
    "GET /absences": ANY_USER,
    "POST /absences": PARENT,
    "DELETE /absences": PARENT,
    "GET /notices": ANY_USER,
    # The sample is a school notice; test_sending.py covers a monitor's dining notes.
    "POST /notices": SCHOOL_ADMIN,
    "POST /notices/{notice_id}/retract": SCHOOL_ADMIN,
    "GET /notices/unread-count": PARENT,
    "GET /notices/recipient-count": SCHOOL_STAFF,
    # A monitor sees only the notices they sent.
    "GET /notices/{notice_id}": Access(401, ALLOWED, 404, ALLOWED, 404),
    "POST /notices/{notice_id}/read": PARENT,
    "GET /notices/{notice_id}/recipients": SCHOOL_ADMIN,
    "GET /staff": ADMIN,
    "PATCH /staff/{user_id}": SCHOOL_ADMIN,
    "GET /invitations": ADMIN,
    "POST /invitations": ADMIN,
    "POST /invitations/{invitation_id}/resend": SCHOOL_ADMIN,
    "DELETE /invitations/{invitation_id}": SCHOOL_ADMIN,
    "GET /overview": ADMIN,
    "GET /exports": ADMIN,
    "POST /exports": SCHOOL_ADMIN,
    "GET /exports/preview": ADMIN,
    "GET /exports/{export_id}": SCHOOL_ADMIN,
    "GET /exports/{export_id}/file": SCHOOL_ADMIN,
    "POST /imports/students": ADMIN,
    "POST /imports/menus": ADMIN,
}


def test_every_route_has_an_access_entry(app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }

    assert ACCESS_BY_ROUTE.keys() == routes


@pytest.mark.parametrize("route", ACCESS_BY_ROUTE)
def test_route_access(route, create_context, send_sample):
    context = create_context()
    outcomes = []

    for caller in (None, context.parent, context.monitor, context.admin, create_context().admin):
        response = send_sample(route, SAMPLES[route](context), context.build_headers(caller))
        outcomes.append(ALLOWED if response.is_success else response.status_code)

    assert Access(*outcomes) == ACCESS_BY_ROUTE[route]


def test_unenrolled_school_can_only_log_out_and_delete_accounts(create_context, send_sample):
    context = create_context()
    context.data.school.enrolled = False
    unblocked_routes = set()

    for route in (route for route, access in ACCESS_BY_ROUTE.items() if access != PUBLIC):
        sample = SAMPLES[route](context)
        response = send_sample(route, sample, context.build_headers(sample.caller))
        if response.json().get("code") != "school_not_enrolled":
            unblocked_routes.add(route)

    assert unblocked_routes == {"POST /auth/logout", "DELETE /me"}


def test_lists_of_an_empty_school_contain_no_rows_of_another(create_context, send_sample, admin):
    context = create_context()
    context.create_invitation()
    context.create_export()
    item_counts = {}

    for route in (route for route in SAMPLES if route.startswith("GET")):
        response = send_sample(route, SAMPLES[route](context), context.build_headers(admin))
        if items := response.json().get("items"):
            item_counts[route] = len(items)

    assert item_counts == {"GET /staff": 1}
