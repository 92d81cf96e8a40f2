"""Reads an uploaded CSV or XLSX file as rows of text."""

import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Callable, Iterable, Sequence
from contextlib import closing
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from typing import Any

import charset_normalizer
import openpyxl

from mantel.core.errors import DomainError, InvalidInputError, PayloadTooLargeError

MAX_ROW_COUNT = 20_000
MAX_HEADER_ROW_NUMBER = 50
MAX_COLUMN_COUNT = 500
MAX_UNPACKED_BYTES = 50 * 1024 * 1024
# Bounds the time spent on sheets whose empty cells extend far beyond their data.
MAX_CELL_COUNT = 2_000_000

PDF_SIGNATURE = b"%PDF"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
ZIP_SIGNATURE = b"PK\x03\x04"
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1b\u00ad\u200b\u200e\u200f\u2060\ufeff]")


@dataclass(frozen=True)
class Sheet:
    """`rows` maps the 1-based number of each non-blank row to its cells. A CSV has no `name`."""

    name: str | None
    rows: dict[int, list[str]]


def read_sheets(content: bytes, score_header: Callable[[Sequence[str]], int]) -> list[Sheet]:
    """`score_header` counts the known column titles in a row, which identifies the delimiter."""
    if content.startswith(PDF_SIGNATURE):
        raise InvalidInputError("file_is_pdf", "file is a PDF; expected CSV or XLSX")
    if content.startswith(XLS_SIGNATURE):
        raise InvalidInputError(
            "file_is_xls", "file is an .xls or encrypted workbook; save it as XLSX"
        )
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content)
    return [read_csv(content, score_header)]


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise PayloadTooLargeError(
            "too_many_rows", f"file exceeds the limit of {MAX_ROW_COUNT} rows"
        )


def clean_cell(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


class RowCollector:
    """Cleans rows, and applies the size limits across all the sheets of one file."""

    def __init__(self) -> None:
        self._row_count = 0
        self._cell_count = 0

    def collect_rows(self, raw_rows: Iterable[Sequence[str]]) -> dict[int, list[str]]:
        rows = {}
        for number, raw_cells in enumerate(raw_rows, start=1):
            self._cell_count += len(raw_cells) + 1
            if self._cell_count > MAX_CELL_COUNT or any(raw_cells[MAX_COLUMN_COUNT:]):
                raise PayloadTooLargeError(
                    "too_many_cells",
                    f"file exceeds {MAX_CELL_COUNT} cells or {MAX_COLUMN_COUNT} columns",
                )
            cells = [clean_cell(cell) if cell else "" for cell in raw_cells[:MAX_COLUMN_COUNT]]
            if any(cells):
                rows[number] = cells
                self._row_count += 1
                check_row_count(self._row_count - MAX_HEADER_ROW_NUMBER)
        return rows


def read_csv(content: bytes, score_header: Callable[[Sequence[str]], int]) -> Sheet:
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp1252"]
    ).best()
    if match is None:
        raise InvalidInputError("unreadable_file", "file is not UTF-8, UTF-16 or Windows-1252 text")
    lines = io.StringIO(str(match), newline=None)
    first_lines = list(islice(lines, MAX_HEADER_ROW_NUMBER))
    lines.seek(0)

    def score_delimiter(delimiter: str) -> int:
        return max(
            (score_header(line.split(delimiter, MAX_COLUMN_COUNT)) for line in first_lines),
            default=0,
        )

    # Without `strict`, an unclosed quote would swallow the rest of the file as one cell.
    reader = csv.reader(
        lines, delimiter=max(";,\t", key=score_delimiter), skipinitialspace=True, strict=True
    )
    try:
        return Sheet(None, RowCollector().collect_rows(reader))
    except csv.Error as error:
        raise InvalidInputError(
            "malformed_csv", f"Line {reader.line_num}: {error}", details={"row": reader.line_num}
        ) from None


def read_workbook(content: bytes) -> list[Sheet]:
    collector = RowCollector()
    sheets = []
    try:
        check_unpacked_size(content)
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        with closing(workbook):
            for worksheet in workbook.worksheets:
                if worksheet.sheet_state == "visible":
                    sheets.append(
                        Sheet(worksheet.title, collector.collect_rows(iterate_rows(worksheet)))
                    )
    except DomainError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged file raises zip, XML, key or value errors.
        raise InvalidInputError("unreadable_file", "file is not a valid XLSX workbook") from error
    return sheets


def check_unpacked_size(content: bytes) -> None:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise PayloadTooLargeError(
                "payload_too_large",
                f"Unpacked file exceeds the limit of {MAX_UNPACKED_BYTES} bytes",
            )


def iterate_rows(worksheet: Any) -> Iterable[list[str]]:
    # Some programs store a wrong sheet size, at which openpyxl would stop reading.
    worksheet.reset_dimensions()
    return ([format_cell(cell) for cell in row] for row in worksheet.iter_rows())


def format_cell(cell: Any) -> str:
    match cell.value:
        case None:
            return ""
        case datetime() as value:
            return value.date().isoformat()
        case bool() | str() as value:
            return str(value)
        case int() | float() as value if value == int(value):
            # A format such as 0000000 is how a spreadsheet shows an id's leading zeros.
            is_padded = re.fullmatch("0+", cell.number_format)
            return str(int(value)).zfill(len(cell.number_format) if is_padded else 0)
        case float() as value:
            return str(round(value, 2))
        case value:
            return str(value)
