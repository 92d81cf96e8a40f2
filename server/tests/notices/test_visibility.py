from mantel.auth.models import Role
from mantel_dev.factories import create_student, create_user
from tests.support.requests import (
    get_error,
    get_field_errors,
    list_values,
    send_dining_note,
    send_school_notice,
)


def list_titles(client, **filters):
    return list_values(client.get("/notices", params=filters), "title")


def test_classroom_notice_reaches_its_parents(admin_client, parent_client, student, classroom):
    send_school_notice(admin_client, "classroom", classroom)

    assert list_titles(parent_client) == ["Farm trip"]


def test_classroom_notice_is_unknown_to_other_parents(
    admin_client, parent_client, student, other_classroom
):
    notice_id = send_school_notice(admin_client, "classroom", other_classroom).json()["id"]

    assert list_titles(parent_client) == []
    assert get_error(parent_client.get(f"/notices/{notice_id}")) == (404, "not_found")


def test_new_parent_has_an_empty_inbox(admin_client, create_client, session, school, classroom):
    send_school_notice(admin_client)
    new_parent = create_user(session, school, Role.PARENT)
    create_student(session, classroom, [new_parent])

    assert list_titles(create_client(new_parent)) == []


def test_siblings_give_one_entry(admin_client, parent_client, session, student, classroom, parent):
    create_student(session, classroom, [parent])

    send_school_notice(admin_client, "classroom", classroom)

    assert list_titles(parent_client) == ["Farm trip"]


def test_monitor_lists_only_their_own_notices(admin_client, monitor_client, student):
    send_school_notice(admin_client)
    send_dining_note(monitor_client, student)

    assert list_values(monitor_client.get("/notices"), "type") == ["dining"]


def test_admin_lists_notices_of_every_sender(admin_client, monitor_client, student):
    send_dining_note(monitor_client, student)

    assert list_values(admin_client.get("/notices"), "senderRole") == ["monitor"]


def test_type_filter_selects_one_type(admin_client, monitor_client, parent_client, student):
    send_school_notice(admin_client)
    send_dining_note(monitor_client, student)

    assert list_titles(parent_client, type="school") == ["Farm trip"]


def test_inbox_is_ordered_newest_first(admin_client, parent_client, student, clock):
    send_school_notice(admin_client, title="First")
    clock.advance_time(seconds=1)
    send_school_notice(admin_client, title="Second")

    assert list_titles(parent_client) == ["Second", "First"]


def test_pages_cover_notices_with_equal_timestamps_once(admin_client, parent_client, student):
    for title in "ABC":
        send_school_notice(admin_client, title=title)

    first_page = parent_client.get("/notices", params={"limit": 2})
    last_page = parent_client.get("/notices", params={"cursor": first_page.json()["nextCursor"]})

    titles = list_values(first_page, "title") + list_values(last_page, "title")
    assert sorted(titles) == ["A", "B", "C"]
    assert last_page.json()["nextCursor"] is None


def test_malformed_cursor_is_a_field_error(parent_client):
    assert get_field_errors(parent_client.get("/notices?cursor=ñ")) == {"cursor": "invalid"}


def test_first_read_time_is_kept(admin_client, parent_client, student, clock):
    notice_id = send_school_notice(admin_client).json()["id"]
    parent_client.post(f"/notices/{notice_id}/read")
    clock.advance_time(hours=1)

    parent_client.post(f"/notices/{notice_id}/read")

    assert list_values(parent_client.get("/notices"), "readAt") == ["2027-02-08T12:00:00Z"]


def test_staff_see_the_read_count(admin_client, parent_client, session, school, student, classroom):
    create_student(session, classroom, [create_user(session, school, Role.PARENT)])
    notice_id = send_school_notice(admin_client).json()["id"]

    parent_client.post(f"/notices/{notice_id}/read")

    notice = admin_client.get(f"/notices/{notice_id}").json()
    assert (notice["readCount"], notice["recipientCount"]) == (1, 2)


def test_unread_count_excludes_read_notices(admin_client, parent_client, student):
    notice_ids = [send_school_notice(admin_client).json()["id"] for _ in range(3)]

    parent_client.post(f"/notices/{notice_ids[0]}/read")

    assert parent_client.get("/notices/unread-count").json() == {"count": 2}


def test_admin_sees_who_has_not_read_a_notice(admin_client, student, parent):
    notice_id = send_school_notice(admin_client).json()["id"]

    response = admin_client.get(f"/notices/{notice_id}/recipients")

    assert response.json()["items"] == [{"id": str(parent.id), "name": "Marta Gil", "readAt": None}]


def test_recipient_count_includes_a_parent_of_siblings_once(
    admin_client, session, student, classroom, parent
):
    create_student(session, classroom, [parent])

    assert admin_client.get("/notices/recipient-count?targetType=school").json() == {"count": 1}
