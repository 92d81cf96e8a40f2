"""The table reader of both importers: it finds the header and gives cells by field name."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import TypeVar

from mantel.core.errors import InvalidInputError
from mantel.core.text import fold_text
from mantel.imports.cells import CellError
from mantel.imports.schemas import ImportReport, RowIssue
from mantel.imports.sheets import (
    MAX_HEADER_ROW_NUMBER,
    Sheet,
    check_row_count,
    read_sheets,
)

MAX_TITLE_LENGTH = 100

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class TableLayout:
    """`title_patterns` maps each field to regexes for its titles, as lower-case unaccented words.

    A header must contain at least one field of each of `required_groups`.
    """

    title_patterns: Mapping[str, Sequence[str]]
    required_groups: Sequence[Sequence[str]]

    def find_field(self, title: str) -> str | None:
        words = " ".join(re.findall(r"[a-z0-9]+", fold_text(title[:MAX_TITLE_LENGTH])))
        for field_name, patterns in self.title_patterns.items():
            if any(re.fullmatch(pattern, words) for pattern in patterns):
                return field_name
        return None

    def find_fields(self, titles: Sequence[str]) -> set[str]:
        return {name for title in titles if (name := self.find_field(title))}

    def count_fields(self, titles: Sequence[str]) -> int:
        return len(self.find_fields(titles))

    def list_missing_fields(self, titles: Sequence[str]) -> list[str]:
        fields = self.find_fields(titles)
        return [group[0] for group in self.required_groups if fields.isdisjoint(group)]


@dataclass
class TableRow:
    sheet_name: str | None
    number: int
    titles: Mapping[str, str]
    cells: Mapping[str, str]
    errors: list[RowIssue] = field(default_factory=list)
    skip_reason: RowIssue | None = None

    def get_text(self, field_name: str) -> str:
        return self.cells.get(field_name, "")

    def parse_cell(
        self, field_name: str, parse_text: Callable[[str], ValueT], *, required: bool = False
    ) -> ValueT | None:
        """Return the parsed cell, or None if it is blank or invalid. Errors are recorded."""
        text = self.get_text(field_name)
        if required and not text:
            self.add_error("required", field_name)
        try:
            return parse_text(text) if text else None
        except CellError as error:
            self.add_error(error.code, field_name, error.value)
            return None

    def add_error(self, code: str, field_name: str = "", value: str = "") -> None:
        self.errors.append(self._build_issue(code, field_name, value))

    def mark_skipped(self, code: str, value: str = "") -> None:
        self.skip_reason = self._build_issue(code, "", value)

    def _build_issue(self, code: str, field_name: str, value: str) -> RowIssue:
        return RowIssue(
            code=code,
            sheet=self.sheet_name,
            row=self.number,
            column=self.titles.get(field_name),
            value=(value or self.get_text(field_name))[:MAX_TITLE_LENGTH],
        )


@dataclass
class Table:
    rows: list[TableRow] = field(default_factory=list)
    ignored_columns: list[str] = field(default_factory=list)
    ignored_sheets: list[str] = field(default_factory=list)

    def build_report(self) -> ImportReport:
        return ImportReport(
            errors=[error for row in self.rows for error in row.errors],
            skipped_rows=[row.skip_reason for row in self.rows if row.skip_reason],
            ignored_columns=list(dict.fromkeys(self.ignored_columns)),
            ignored_sheets=self.ignored_sheets,
        )


def require_no_errors(report: ImportReport) -> None:
    if report.errors:
        raise InvalidInputError(
            "import_has_errors",
            f"file has {len(report.errors)} errors; nothing was stored",
            details={"errors": report.errors},
        )


def read_table(content: bytes, layout: TableLayout) -> Table:
    """Read every sheet that has the layout's header."""
    table = Table()
    headers: list[list[str]] = [[]]
    for sheet in read_sheets(content, layout.count_fields):
        if not sheet.rows:
            continue
        header_number = max(
            islice(sheet.rows, MAX_HEADER_ROW_NUMBER),
            key=lambda number: layout.count_fields(sheet.rows[number]),
        )
        headers.append(sheet.rows[header_number])
        if layout.list_missing_fields(headers[-1]):
            table.ignored_sheets.append(sheet.name or "")
        else:
            append_sheet(table, sheet, header_number, layout)

    if missing_fields := min(map(layout.list_missing_fields, headers), key=len):
        raise InvalidInputError(
            "missing_columns",
            f"No header row has a column for: {', '.join(missing_fields)}",
            details={"columns": missing_fields},
        )
    check_row_count(len(table.rows))
    return table


def append_sheet(table: Table, sheet: Sheet, header_number: int, layout: TableLayout) -> None:
    header = sheet.rows[header_number]
    indexes_by_field: dict[str, int] = {}
    for index, title in enumerate(header):
        field_name = layout.find_field(title)
        if field_name in indexes_by_field:
            titles = [header[indexes_by_field[field_name]], title]
            raise InvalidInputError(
                "duplicate_columns",
                f"Columns {titles} both match {field_name}",
                details={"titles": titles},
            )
        if field_name:
            indexes_by_field[field_name] = index
        elif title:
            table.ignored_columns.append(title)

    titles_by_field = {
        name: header[index][:MAX_TITLE_LENGTH] for name, index in indexes_by_field.items()
    }
    data_rows = {
        number: cells
        for number, cells in sheet.rows.items()
        if number > header_number and cells != header
    }
    titled_width = max(index for index, title in enumerate(header) if title) + 1
    csv_width = max(len(header), min(map(len, data_rows.values()), default=0))
    for number, cells in data_rows.items():
        values = {
            name: cells[index] for name, index in indexes_by_field.items() if index < len(cells)
        }
        row = TableRow(sheet.name, number, titles_by_field, values)
        # An unquoted delimiter shifts cells to the right, which could drop an allergen.
        if any(cells[titled_width:]) or (sheet.name is None and len(cells) > csv_width):
            row.add_error("extra_cells")
        table.rows.append(row)
