import csv
import io
from contextlib import suppress
from datetime import date
from unittest.mock import Mock

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mantel.exports import tasks
from mantel.exports.layout import write_csv
from mantel_dev.factories import create_attendance, create_student
from tests.support.requests import get_error, list_values, update_student


@pytest.fixture(autouse=True)
def record(session, student):
    return create_attendance(session, student, date(2027, 1, 11))


def post_export(client, **fields):
    return client.post("/exports", json={"month": "2027-01"} | fields)


def parse_rows(content):
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"), newline=""), delimiter=";"))[1:]


@pytest.fixture
def download_export(admin_client, run_due_tasks):
    def download_export(**fields):
        export_id = post_export(admin_client, **fields).json()["id"]
        run_due_tasks()
        return admin_client.get(f"/exports/{export_id}/file")

    return download_export


def test_file_has_one_row_for_each_record_of_the_month(download_export, session, student):
    create_attendance(session, student, date(2027, 1, 12), "absent")
    create_attendance(session, student, date(2027, 1, 29), "excused")
    create_attendance(session, student, date(2027, 2, 1))

    assert download_export().content.decode() == (
        "\ufeffcodigo_centro;id_regional;alumno;grupo;fecha;estado\r\n"
        "OLIVOS;0412345;Lucía Castro;2A;11/01/2027;presente\r\n"
        "OLIVOS;0412345;Lucía Castro;2A;12/01/2027;ausente\r\n"
        "OLIVOS;0412345;Lucía Castro;2A;29/01/2027;justificada\r\n"
    )


def test_run_goes_from_pending_to_completed(admin_client, run_due_tasks):
    assert post_export(admin_client).json()["status"] == "pending"

    run_due_tasks()

    [run] = admin_client.get("/exports").json()["items"]
    assert (run["status"], run["rowCount"]) == ("completed", 1)


def test_moved_student_is_counted_in_each_classroom(
    download_export, session, student, classroom, other_classroom
):
    student.classroom_id = other_classroom.id
    create_attendance(session, student, date(2027, 1, 18))

    files = [
        download_export(classroomId=str(item.id)).content for item in (classroom, other_classroom)
    ]

    assert [[row[3:5] for row in parse_rows(file)] for file in files] == [
        [["2A", "11/01/2027"]],
        [["2B", "18/01/2027"]],
    ]


def test_archived_student_is_included(download_export, admin_client, student):
    update_student(admin_client, student, archived=True)

    assert len(parse_rows(download_export().content)) == 1


def test_missing_regional_id_requires_confirmation(admin_client, session, classroom):
    create_student(session, classroom, name="Without rows")
    create_attendance(session, create_student(session, classroom, name="Bruno"), date(2027, 1, 11))

    response = post_export(admin_client)

    assert get_error(response) == (409, "missing_regional_ids")
    assert [student["name"] for student in response.json()["students"]] == ["Bruno"]
    assert admin_client.get("/exports").json()["items"] == []


@pytest.mark.parametrize(
    ("name", "expected_cell"), [("=1+1", "'=1+1"), ("Núñez; Ana", "Núñez; Ana")]
)
def test_name_stays_text(download_export, admin_client, student, name, expected_cell):
    update_student(admin_client, student, name=name)

    assert parse_rows(download_export().content)[0][2] == expected_cell


@given(st.text("=+-@;\"'a ñ", min_size=1))
def test_any_text_stays_in_its_cell_and_starts_no_formula(text):
    content, _ = write_csv("OLIVOS", [(text, text, text, date(2027, 1, 11), "present")])

    [row] = parse_rows(content)

    assert all(cell in (text, f"'{text}") and cell[0] not in "=+-@" for cell in row[1:4])


def test_stored_file_ignores_later_changes(download_export, admin_client, student):
    response = download_export()

    update_student(admin_client, student, name="Renamed")

    assert admin_client.get(response.url).content == response.content


def test_empty_month_is_refused(admin_client):
    assert get_error(post_export(admin_client, month="2026-12")) == (422, "no_attendance")


def test_run_fails_after_its_last_attempt(admin_client, run_due_tasks, clock, monkeypatch):
    monkeypatch.setattr(tasks, "write_csv", Mock(side_effect=MemoryError))
    post_export(admin_client)

    for _ in range(4):
        with suppress(MemoryError):
            run_due_tasks()
        clock.advance_time(minutes=5)

    assert list_values(admin_client.get("/exports"), "status") == ["failed"]
