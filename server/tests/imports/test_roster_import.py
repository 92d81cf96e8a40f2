import pytest

from mantel_dev.factories import create_student
from tests.support.files import list_issues, upload_lines
from tests.support.requests import get_error, list_values, update_student

HEADER = "Alumno;Grupo;NIA;Alergias;Comedor"


def import_rows(client, *rows, header=HEADER, **params):
    return upload_lines(client, "students", header, *rows, **params)


def list_students(client, field_name):
    return list_values(client.get("/students"), field_name)


@pytest.mark.parametrize(
    ("header", "row"),
    [
        ("Primer apellido;Segundo apellido;Nombre;Unidad", "Rey;Sanz;Noa;3º A"),
        ("Nom;Cognoms;Grup", "Noa;Rey Sanz;3º A"),
        ("Classroom;Full name", "3º A;Noa Rey Sanz"),
        ("Alumno/a;Aula", "Rey Sanz, Noa;3º A"),
    ],
)
def test_import_creates_the_student_and_classroom(admin_client, header, row):
    import_rows(admin_client, row, header=header)

    [student] = admin_client.get("/students").json()["items"]
    assert (student["name"], student["classroomName"]) == ("Noa Rey Sanz", "3º A")


def test_dry_run_stores_nothing(admin_client):
    report = import_rows(admin_client, "Noa Rey;3A", dryRun=True).json()

    assert report["created"] == [{"name": "Noa Rey", "classroomName": "3A"}]
    assert admin_client.get("/classrooms").json()["items"] == []


def test_one_error_stores_nothing(admin_client):
    response = import_rows(admin_client, "Noa Rey;3A", "Leo Gil;3A;;kiwi")

    assert list_issues(response) == [(3, "Alergias", "unknown_allergen")]
    assert admin_client.get("/classrooms").json()["items"] == []


def test_second_import_changes_nothing(admin_client):
    rows = ["Noa Rey;3A;77;huevo;sí", "Leo Gil;3A"]
    import_rows(admin_client, *rows)
    expected_students = admin_client.get("/students").json()

    assert import_rows(admin_client, *rows).json()["unchangedCount"] == 2
    assert admin_client.get("/students").json() == expected_students


@pytest.mark.parametrize("row", ["LUCIA CASTRO;;;;", ";2º a;0412345;;", "Lucía Castro;2A;412345;;"])
def test_blank_or_respelled_cells_keep_stored_values(admin_client, student, row):
    expected_students = admin_client.get("/students").json()

    assert import_rows(admin_client, row, diningEnrolled=False).status_code == 200
    assert admin_client.get("/students").json() == expected_students


def test_allergens_are_added_to_the_stored_ones(admin_client, student):
    import_rows(admin_client, "Lucía Castro;2A;;huevo")

    assert list_students(admin_client, "allergens") == [["milk", "egg"]]


def test_same_name_with_another_id_is_another_student(admin_client, student):
    import_rows(admin_client, "Lucía Castro;2A;999")

    assert sorted(list_students(admin_client, "regionalId")) == ["0412345", "999"]


def test_student_without_an_id_gains_it(admin_client, session, classroom):
    create_student(session, classroom, name="Noa Rey")

    import_rows(admin_client, "Noa Rey;2A;077")

    assert list_students(admin_client, "regionalId") == ["077"]


def test_name_of_two_stored_students_is_ambiguous(admin_client, session, classroom, student):
    create_student(session, classroom, name="Lucía Castro")

    assert list_issues(import_rows(admin_client, "Lucía Castro;2A")) == [
        (2, "Alumno", "ambiguous_name")
    ]


@pytest.mark.parametrize(
    ("rows", "column", "code"),
    [
        (["Noa Rey;2A", "Noa Rey;2B"], "Alumno", "ambiguous_name"),
        (["Noa Rey;2A;7", "Leo Gil;2A;7"], "NIA", "duplicate_id"),
    ],
)
def test_rows_that_cannot_be_told_apart_are_errors(admin_client, rows, column, code):
    assert list_issues(import_rows(admin_client, *rows)) == [(2, column, code), (3, column, code)]


def test_archived_student_is_skipped(admin_client, student):
    update_student(admin_client, student, archived=True)

    response = import_rows(admin_client, "Lucía Castro;2A;0412345")

    assert list_issues(response, "skippedRows") == [(2, None, "archived_student")]


def test_transferred_students_and_footers_are_skipped(admin_client):
    response = import_rows(
        admin_client, "Trasladada;Inés Gil;2A", "Página 1;;", header="Estado;Nombre;Grupo"
    )

    assert list_issues(response, "skippedRows") == [
        (2, None, "left_school"),
        (3, None, "no_student"),
    ]


def test_other_columns_are_listed_as_ignored(admin_client):
    response = import_rows(admin_client, "Noa Rey;2A;Montse", header="Nom;Grup;Tutor 1 - nom")

    assert response.json()["ignoredColumns"] == ["Tutor 1 - nom"]


@pytest.mark.parametrize(
    ("params", "expected_value"), [({}, True), ({"diningEnrolled": False}, False)]
)
def test_dining_enrolment_default_applies_without_a_column(admin_client, params, expected_value):
    import_rows(admin_client, "Noa Rey;2A", header="Name;Class", **params)

    assert list_students(admin_client, "diningEnrolled") == [expected_value]


def test_upload_over_5_mb_is_refused(admin_client):
    assert get_error(import_rows(admin_client, "x" * 5 * 1024 * 1024)) == (413, "payload_too_large")


def test_placeholder_id_matches_no_student(admin_client):
    import_rows(admin_client, "Ana Gil;2A;-")

    import_rows(admin_client, "Luis Paz;3B;-")

    assert list_students(admin_client, "name") == ["Ana Gil", "Luis Paz"]


def test_two_rows_cannot_update_one_student(admin_client, student):
    response = import_rows(admin_client, "Lucía Castro Gil;2A;0412345;soja", "Lucía Castro;2A")

    assert list_issues(response) == [(3, "Alumno", "ambiguous_name")]
