from mantel_dev.factories import create_student


def test_parent_profile_lists_only_linked_students(parent_client, session, student, classroom):
    create_student(session, classroom)

    students = parent_client.get("/me").json()["students"]

    assert [(item["name"], item["classroomName"], item["allergens"]) for item in students] == [
        ("Lucía Castro", "2A", ["milk"])
    ]


def test_parent_profile_contains_no_codes_or_parent_ids(parent_client, student):
    body = parent_client.get("/me").text

    assert [text for text in ("AB12CD34", "OLIVOS", "parentIds") if text in body] == []


def test_monitor_profile_lists_assigned_classrooms(monitor_client, classroom, other_classroom):
    classrooms = monitor_client.get("/me").json()["classrooms"]

    assert [item["name"] for item in classrooms] == ["2A"]


def test_admin_profile_contains_the_school_code(admin_client):
    assert admin_client.get("/me").json()["school"]["code"] == "OLIVOS"


def test_update_changes_only_the_given_field(parent_client):
    parent_client.patch("/me", json={"notificationsOn": False})

    profile = parent_client.patch("/me", json={"locale": "en"}).json()

    assert (profile["notificationsOn"], profile["locale"]) == (False, "en")
