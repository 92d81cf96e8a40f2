import csv
import io
from collections.abc import Callable, Sequence
from itertools import islice

import charset_normalizer

from mantel.core.errors import InvalidInputError
from mantel.imports.sheets import MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER, RowCollector, Sheet

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The default rejects short files of accented capitals, such as a roster, as noise.
MAX_NOISE_RATIO = 10


def read_csv(content: bytes, score_header: Callable[[Sequence[str]], int]) -> Sheet:
    """`score_header` counts the known column titles in a row, which identifies the delimiter."""
    match = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=MAX_NOISE_RATIO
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
