from mantel_dev.factories import create_classroom, create_school, create_student
from tests.support.requests import get_error, get_field_errors, list_values, register_parent


def post_student(client, classroom, **fields):
    body = {"name": "Noa Iglesias", "classroomId": str(classroom.id)} | fields
    return client.post("/students", json=body)


def test_generated_code_registers_a_parent(admin_client, anonymous_client, classroom):
    code = post_student(admin_client, classroom).json()["registrationCode"]

    assert register_parent(anonymous_client, studentCode=code).status_code == 201


def test_duplicate_regional_id_is_refused(admin_client, classroom, student):
    response = post_student(admin_client, classroom, regionalId="0412345")

    assert get_field_errors(response) == {"regionalId": "regional_id_taken"}


def test_blank_regional_id_is_stored_as_null(admin_client, classroom):
    assert post_student(admin_client, classroom, regionalId=" ").json()["regionalId"] is None


def test_classroom_of_another_school_is_unknown(admin_client, session):
    classroom = create_classroom(session, create_school(session), "1A")

    assert get_error(post_student(admin_client, classroom)) == (404, "not_found")


def test_admin_list_contains_codes_and_parent_ids(admin_client, student, parent):
    [item] = admin_client.get("/students").json()["items"]

    assert (item["registrationCode"], item["parentIds"]) == ("AB12CD34", [str(parent.id)])


def test_monitor_lists_only_assigned_students(monitor_client, session, student, other_classroom):
    create_student(session, other_classroom)

    assert list_values(monitor_client.get("/students"), "name") == ["Lucía Castro"]


def test_monitor_list_contains_no_codes_or_parent_ids(monitor_client, student):
    [item] = monitor_client.get("/students").json()["items"]

    assert item.keys().isdisjoint({"registrationCode", "parentIds", "regionalId"})
