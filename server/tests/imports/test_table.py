import io
import zipfile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mantel.core.errors import DomainError
from mantel.imports.roster_rows import ROSTER_LAYOUT
from mantel.imports.table import read_table
from tests.support.files import build_csv, build_workbook, serialize_workbook

HEADER = ["Nombre", "Grupo", "Alérgenos", "Nº Id. Escolar"]
ROW = ["Iñaki Muñoz", "2º A", "leche, sésamo", "0412345"]
EXPECTED_CELLS = dict(
    zip(["given_name", "classroom", "allergens", "regional_id"], ROW, strict=True)
)


def read_cells(content):
    return [row.cells for row in read_table(content, ROSTER_LAYOUT).rows]


def build_zip(content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", content)
    return output.getvalue()


@given(
    order=st.permutations(range(4)),
    delimiter=st.sampled_from(";,\t"),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    line_terminator=st.sampled_from(["\n", "\r\n", "\r"]),
    change_case=st.sampled_from([str, str.upper, str.lower]),
    padding=st.sampled_from(["", " "]),
    title_rows=st.lists(
        st.sampled_from([[], ["Listado, curso 2026; comedor"], ["Grupo"]]), max_size=3
    ),
)
def test_any_saved_form_reads_like_the_clean_file(
    order, delimiter, encoding, line_terminator, change_case, padding, title_rows
):
    header = [padding + change_case(HEADER[index]) for index in order]
    row = [ROW[index] + padding for index in order]

    content = build_csv([*title_rows, header, [], row], delimiter, encoding, line_terminator)

    assert read_cells(content) == [EXPECTED_CELLS]


def test_number_format_restores_leading_zeros():
    workbook = build_workbook(Roster=[HEADER, [*ROW[:3], 412345]])
    workbook["Roster"]["D2"].number_format = "0000000"

    assert read_cells(serialize_workbook(workbook)) == [EXPECTED_CELLS]


def test_every_sheet_with_a_header_is_read():
    workbook = build_workbook(Notes=[["Read me"]], First=[HEADER, ROW], Second=[HEADER, ROW])

    table = read_table(serialize_workbook(workbook), ROSTER_LAYOUT)

    assert [row.sheet_name for row in table.rows] == ["First", "Second"]
    assert table.ignored_sheets == ["Notes"]


def test_repeated_header_is_not_a_row():
    assert read_cells(build_csv([HEADER, ROW, HEADER])) == [EXPECTED_CELLS]


@pytest.mark.parametrize(
    "content",
    [
        b"Name,Class,Allergens\nLeo,2A,\nAna,2A,milk,egg",
        b"Name,Class,Allergens,Notes\nLeo,2A,,\nAna,2A,milk,egg,",
        b"Name,Class,Allergens,Notes\nLeo,2A,,Late\nAna,2A,milk,egg",
        b"Name,Allergens,,Class\nLeo,,,2A\nAna,milk,egg,2A",
    ],
)
def test_allergen_outside_its_column_is_a_row_error(content):
    errors = read_table(content, ROSTER_LAYOUT).build_report().errors

    assert [(error.row, error.code) for error in errors] == [(3, "extra_cells")]


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"%PDF-1.7", "file_is_pdf"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "file_is_xls"),
        (lambda: build_zip(b"<document/>"), "unreadable_file"),
        (lambda: b"PK\x03\x04 truncated", "unreadable_file"),
        (
            lambda: serialize_workbook(build_workbook(Roster=[HEADER, ["=A1"]])),
            "uncalculated_formula",
        ),
        (lambda: b"", "missing_columns"),
        (lambda: b"Name;Age\nAna;7", "missing_columns"),
        (lambda: b"Name;Class;Group\nAna;2A;2B", "duplicate_columns"),
        (lambda: b'Name;Class\n"Ana;2A\nLeo;2B', "malformed_csv"),
        (lambda: b"Name;Class\n" + b"Ana;2A\n" * 20_001, "too_many_rows"),
        (lambda: build_zip(bytes(50 * 1024 * 1024 + 1)), "payload_too_large"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(build_content, expected_code):
    with pytest.raises(DomainError) as error:
        read_cells(build_content())

    assert error.value.code == expected_code


def test_merged_cell_applies_to_each_of_its_rows():
    workbook = build_workbook(Roster=[HEADER, ROW, ["Ana", "2º A"]])
    workbook["Roster"].merge_cells("C2:C3")

    assert read_cells(serialize_workbook(workbook))[1]["allergens"] == "leche, sésamo"


def test_each_row_is_read_by_the_header_above_it():
    cells = read_cells(b"Nombre;Aula\nAna;2A\nAULA;NOMBRE;COMEDOR\n2B;Leo;no")

    assert [(row["given_name"], row["classroom"]) for row in cells] == [
        ("Ana", "2A"),
        ("Leo", "2B"),
    ]


def test_several_allergen_columns_are_combined():
    [cells] = read_cells(b"Nombre;Aula;Alergias;Intolerancias\nAna;2A;huevo;lactosa")

    assert cells["allergens"] == "huevo, lactosa"


@given(
    st.lists(
        st.sampled_from(["Mª JOSÉ ÑÚÑEZ ÍÑIGO", "Àlex Güell", "Ana", "Óscar Peña"]),
        min_size=1,
        max_size=4,
    ),
    st.sampled_from(["utf-8", "cp1252"]),
)
def test_short_file_of_accented_names_is_decoded(names, encoding):
    content = build_csv([["Nombre", "Aula"], *([name, "1ºA"] for name in names)], encoding=encoding)

    assert [cells["given_name"] for cells in read_cells(content)] == names
