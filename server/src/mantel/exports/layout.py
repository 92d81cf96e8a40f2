"""The layout of the attendance file."""

import csv
import io
import re
from collections.abc import Iterable
from datetime import date
from functools import cache

from mantel.attendance.models import AttendanceState
from mantel.core.text import fold_text

HEADER = ("codigo_centro", "id_regional", "alumno", "grupo", "fecha", "estado")
STATE_LABELS = {
    AttendanceState.PRESENT: "presente",
    AttendanceState.ABSENT: "ausente",
    AttendanceState.EXCUSED: "justificada",
}
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

# Regional id, student name, classroom name, date and state.
ExportRow = tuple[str | None, str, str, date, AttendanceState]


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


@cache
def format_date(day: date) -> str:
    return f"{day:%d/%m/%Y}"


def build_file_name(school_code: str, month: str, classroom_name: str | None) -> str:
    classroom_words = re.findall(r"[a-z0-9]+", fold_text(classroom_name or ""))
    return "-".join(["asistencia", school_code, month, *classroom_words]) + ".csv"


def write_csv(school_code: str, rows: Iterable[ExportRow]) -> tuple[bytes, int]:
    """Return the file's content and its row count, which excludes the header."""
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";", lineterminator="\r\n")
    writer.writerow(HEADER)
    row_count = 0
    for regional_id, student_name, classroom_name, day, state in rows:
        writer.writerow(
            (
                school_code,
                escape_formula(regional_id or ""),
                escape_formula(student_name),
                escape_formula(classroom_name),
                format_date(day),
                STATE_LABELS[state],
            )
        )
        row_count += 1
    return output.getvalue().encode("utf-8-sig"), row_count
