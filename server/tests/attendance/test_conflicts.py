from concurrent.futures import ThreadPoolExecutor

import httpx2
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from mantel.attendance.models import Attendance
from mantel_dev.factories import create_student
from tests.support.requests import build_record, list_attendance, list_values, save_attendance

EARLIER_TIME = "2027-02-08T11:00:00Z"


def list_outcomes(response):
    return [(result["status"], result["state"]) for result in response.json()["results"]]


def test_later_write_replaces_the_stored_state(monitor_client, student):
    save_attendance(monitor_client, build_record(student, "absent", updated_at=EARLIER_TIME))

    save_attendance(monitor_client, build_record(student, "present"))

    assert list_values(list_attendance(monitor_client), "state") == ["present"]


def test_earlier_write_is_superseded_by_the_stored_state(monitor_client, student):
    save_attendance(monitor_client, build_record(student, "present"))

    response = save_attendance(
        monitor_client, build_record(student, "absent", updated_at=EARLIER_TIME)
    )

    assert list_outcomes(response) == [("superseded", "present")]


def test_tie_keeps_the_stored_row(monitor_client, student):
    save_attendance(monitor_client, build_record(student, "present"))

    response = save_attendance(
        monitor_client, build_record(student, "absent", updated_at="2027-02-08T13:00:00+01:00")
    )

    assert list_outcomes(response) == [("superseded", "present")]


def test_key_repeated_in_a_batch_keeps_the_later_record(monitor_client, student):
    response = save_attendance(
        monitor_client,
        build_record(student, "excused"),
        build_record(student, "absent", updated_at=EARLIER_TIME),
    )

    assert list_outcomes(response) == [("applied", "excused"), ("superseded", "excused")]


def test_retry_after_a_lost_response_stores_one_record(monitor_client, student):
    save_attendance(monitor_client, build_record(student, "absent"))

    save_attendance(monitor_client, build_record(student, "absent"))

    assert list_values(list_attendance(monitor_client), "state") == ["absent"]


def test_concurrent_batches_in_opposite_order_keep_the_latest_state(
    live_url, monitor_client, session, classroom
):
    students = [create_student(session, classroom) for _ in range(30)]
    headers = {"Authorization": monitor_client.headers["Authorization"]}

    def upload_batch(index):
        state = "excused" if index == 7 else "absent"
        records = [
            build_record(student, state, updated_at=f"2027-02-08T11:00:0{index}Z")
            for student in (students if index % 2 else reversed(students))
        ]
        with httpx2.Client(base_url=live_url, headers=headers, timeout=20) as client:
            return save_attendance(client, *records).status_code

    with ThreadPoolExecutor(8) as executor:
        status_codes = list(executor.map(upload_batch, range(8)))

    assert status_codes == [200] * 8
    assert list_values(list_attendance(monitor_client), "state") == ["excused"] * 30


def test_any_order_and_repetition_of_uploads_gives_the_same_state(
    monitor_client, session, classroom
):
    students = [create_student(session, classroom) for _ in range(3)]
    edit = st.tuples(st.integers(0, 2), st.sampled_from(["present", "absent", "excused"]))

    @settings(max_examples=25)
    @given(st.lists(edit, min_size=1, max_size=8), st.integers(1, 4), st.data())
    def check_convergence(edits, batch_size, data):
        session.execute(delete(Attendance))
        session.commit()
        records = [
            build_record(students[student_index], state, updated_at=f"2027-02-08T11:00:0{second}Z")
            for second, (student_index, state) in enumerate(edits)
        ]
        repeated_records = data.draw(st.lists(st.sampled_from(records), max_size=4))
        uploads = data.draw(st.permutations(records + repeated_records))

        for start in range(0, len(uploads), batch_size):
            save_attendance(monitor_client, *uploads[start : start + batch_size])

        items = list_attendance(monitor_client).json()["items"]
        expected_states = {record["studentId"]: record["state"] for record in records}
        assert {item["studentId"]: item["state"] for item in items} == expected_states

    check_convergence()
