"""A file's content as rows of clean text, within the size limits."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from mantel.core.errors import PayloadTooLargeError

MAX_ROW_COUNT = 20_000
MAX_HEADER_ROW_NUMBER = 50
MAX_COLUMN_COUNT = 500
# Bounds the time spent on sheets whose empty cells extend far beyond their data.
MAX_CELL_COUNT = 2_000_000

INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1b\u00ad\u200b\u200e\u200f\u2060\ufeff]")


@dataclass(frozen=True)
class Sheet:
    """`rows` maps the 1-based number of each non-blank row to its cells. A CSV has no `name`."""

    name: str | None
    rows: dict[int, list[str]]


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

    def count_cells(self, cell_count: int) -> None:
        self._cell_count += cell_count
        if self._cell_count > MAX_CELL_COUNT:
            raise PayloadTooLargeError("too_many_cells", f"file exceeds {MAX_CELL_COUNT} cells")

    def collect_rows(self, raw_rows: Iterable[Sequence[str]]) -> dict[int, list[str]]:
        rows = {}
        for number, raw_cells in enumerate(raw_rows, start=1):
            self.count_cells(len(raw_cells) + 1)
            if any(raw_cells[MAX_COLUMN_COUNT:]):
                raise PayloadTooLargeError(
                    "too_many_cells", f"Row {number} exceeds {MAX_COLUMN_COUNT} columns"
                )
            cells = [clean_cell(cell) if cell else "" for cell in raw_cells[:MAX_COLUMN_COUNT]]
            if any(cells):
                rows[number] = cells
                self._row_count += 1
                check_row_count(self._row_count - MAX_HEADER_ROW_NUMBER)
        return rows
