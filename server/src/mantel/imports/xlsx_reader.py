import io
import re
import zipfile
from collections.abc import Iterable
from contextlib import closing
from datetime import datetime
from typing import Any

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils.cell import coordinate_to_tuple

from mantel.core.errors import DomainError, InvalidInputError, PayloadTooLargeError
from mantel.imports.sheets import RowCollector, Sheet

MAX_UNPACKED_BYTES = 50 * 1024 * 1024

# openpyxl's streaming mode reports neither merged ranges nor formulas that have no stored result.
MERGED_RANGE_PATTERN = re.compile(r'mergeCell ref="([A-Z]+\d+):[A-Z]+(\d+)"')
UNCALCULATED_FORMULA_PATTERN = re.compile(
    r'<c r="(\w+)"(?: s="\d+")?><f>[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)


def read_workbook(content: bytes) -> list[Sheet]:
    collector = RowCollector()
    try:
        check_unpacked_size(content)
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True)
        reader.read()
        with closing(reader.wb) as workbook:
            paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
            return [
                read_worksheet(
                    worksheet, reader.archive.read(paths[worksheet.title]).decode(), collector
                )
                for worksheet in workbook.worksheets
                if worksheet.sheet_state == "visible"
            ]
    except DomainError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged file raises zip, XML, key or value errors.
        raise InvalidInputError("unreadable_file", "file is not a valid XLSX workbook") from error


def read_worksheet(worksheet: Any, xml: str, collector: RowCollector) -> Sheet:
    if match := UNCALCULATED_FORMULA_PATTERN.search(xml):
        raise InvalidInputError(
            "uncalculated_formula", f"Formula in {match[1]} has no stored result"
        )
    rows = collector.collect_rows(iterate_rows(worksheet))

    # A merged range stores its value in its first cell only, but applies to each of its rows.
    for first_cell, last_row in MERGED_RANGE_PATTERN.findall(xml):
        first_row, column = coordinate_to_tuple(first_cell)
        if column <= len(rows.get(first_row, [])):
            row_numbers = range(first_row + 1, int(last_row) + 1)
            collector.count_cells(len(row_numbers))
            for cells in (rows[number] for number in row_numbers if number in rows):
                cells.extend([""] * (column - len(cells)))
                cells[column - 1] = rows[first_row][column - 1]
    return Sheet(worksheet.title, rows)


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
