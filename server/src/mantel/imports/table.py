"""The table reader of both importers: it gives each row's cells by field name."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from itertools import islice
from typing import TypeVar

from mantel.core.errors import InvalidInputError
from mantel.imports.cells import CellError
from mantel.imports.csv_reader import read_csv
from mantel.imports.header import Header, TableLayout
from mantel.imports.schemas import ImportReport, RowIssue
from mantel.imports.sheets import MAX_HEADER_ROW_NUMBER, Sheet, check_row_count
from mantel.imports.xlsx_reader import read_workbook

PDF_SIGNATURE = b"%PDF"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_REPORTED_VALUE_LENGTH = 100

ValueT = TypeVar("ValueT")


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
            value=(value or self.get_text(field_name))[:MAX_REPORTED_VALUE_LENGTH],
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


def read_sheets(content: bytes, layout: TableLayout) -> list[Sheet]:
    if content.startswith(PDF_SIGNATURE):
        raise InvalidInputError("file_is_pdf", "file is a PDF; expected CSV or XLSX")
    if content.startswith(XLS_SIGNATURE):
        raise InvalidInputError(
            "file_is_xls", "file is an .xls or encrypted workbook; save it as XLSX"
        )
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content)
    return [read_csv(content, layout.count_fields)]


def read_table(content: bytes, layout: TableLayout) -> Table:
    """Read every sheet that has the layout's header."""
    table = Table()
    sheets = [sheet for sheet in read_sheets(content, layout) if sheet.rows]
    for sheet in sheets:
        append_sheet(table, sheet, layout)

    if len(table.ignored_sheets) == len(sheets):
        first_rows = [
            cells
            for sheet in sheets
            for cells in islice(sheet.rows.values(), MAX_HEADER_ROW_NUMBER)
        ]
        missing_fields = min(map(layout.list_missing_fields, first_rows or [[]]), key=len)
        raise InvalidInputError(
            "missing_columns",
            f"No header row has a column for: {', '.join(missing_fields)}",
            details={"columns": missing_fields},
        )
    check_row_count(len(table.rows))
    return table


def append_sheet(table: Table, sheet: Sheet, layout: TableLayout) -> None:
    """Read each row by the nearest header above it. Rows above the first header are titles."""
    header = None
    for number, cells in sheet.rows.items():
        if not layout.list_missing_fields(cells):
            header = Header(cells, layout)
            table.ignored_columns += header.ignored_titles_by_index.values()
        elif header:
            row = TableRow(
                sheet.name, number, header.titles_by_field, header.get_cells_by_field(cells)
            )
            if header.has_stray_cell(cells):
                row.add_error("extra_cells")
            table.rows.append(row)
    if header is None:
        table.ignored_sheets.append(sheet.name or "")
