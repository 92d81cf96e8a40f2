import datetime as dt

from pydantic import Field

from mantel.core.schemas import Schema
from mantel.menus.schemas import SkippedDay


class RowIssue(Schema):
    """An error or a skipped row. `row` is 1-based and `column` is the title in the file."""

    code: str
    sheet: str | None
    row: int
    column: str | None = None
    value: str = ""


class ImportReport(Schema):
    errors: list[RowIssue]
    skipped_rows: list[RowIssue]
    ignored_columns: list[str]
    ignored_sheets: list[str]


class ImportedStudent(Schema):
    name: str
    classroom_name: str


class RosterReport(ImportReport):
    created: list[ImportedStudent]
    updated: list[ImportedStudent]
    unchanged_count: int
    new_classrooms: list[str]
    uses_dining_default: bool


class ImportedDay(Schema):
    date: dt.date
    dish_names: list[str]


class MenuReport(ImportReport):
    created: list[ImportedDay]
    updated: list[ImportedDay]
    skipped_days: list[SkippedDay]


class ImportOptions(Schema):
    dry_run: bool = False


class RosterOptions(ImportOptions):
    dining_enrolled: bool = Field(
        default=True, description="For new students whose row does not say."
    )
