"""Parsers for the non-blank text of one cell."""

import re
from collections.abc import Mapping
from datetime import date
from typing import TypeVar

from mantel.core.schemas import MAX_NAME_LENGTH
from mantel.core.text import fold_text
from mantel.menus.schemas import MAX_NUTRITION_VALUE, CourseKind
from mantel.students.schemas import MAX_REGIONAL_ID_LENGTH

ValueT = TypeVar("ValueT")

TIME_SUFFIX = r"(?:[ T]\d{1,2}:\d\d(?::\d\d)?)?"
DATE_PATTERNS = (
    re.compile(rf"(?P<day>\d\d?)[-/.](?P<month>\d\d?)[-/.](?:20)?(?P<year>\d\d){TIME_SUFFIX}"),
    re.compile(rf"20(?P<year>\d\d)[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?){TIME_SUFFIX}"),
)
# Such as "3 Nov 2026", "03-nov-26" or "martes, 3 de noviembre de 2026".
NAMED_MONTH_PATTERN = re.compile(
    r"(?:[a-z]+,? )?(\d\d?)[- ](?:de |d')?([a-z]{3})[a-z.]*[- ](?:del? )?(\d+)"
)
MONTH_PREFIXES = "ene,gen,jan feb mar abr,apr may,mai jun jul ago,aug sep,set oct nov dic,des,dec"
MONTH_NUMBERS = {
    prefix: number
    for number, prefixes in enumerate(MONTH_PREFIXES.split(), start=1)
    for prefix in prefixes.split(",")
}
SPREADSHEET_ERROR_PATTERN = re.compile(r"#(N/[AD]|[¡¿]?[A-Z/0]+[!?]|#+)")

COURSE_PATTERNS = {
    CourseKind.FIRST: r"(primer[o]?|first|starter|entrante?|1\.?([º°or]|er|st)?)( plato?| course)?",
    CourseKind.SECOND: r"(segundo|segon|second|main|(plato? )?principal|2\.?([º°on]|do|nd)?)"
    r"( plato?| course)?",
    CourseKind.DESSERT: r"postres?|dessert",
    CourseKind.BREAD: r"pan?|bread",
}
BOOLEAN_PATTERNS = {True: r"si?|y(es)?|x|1|true|verdadero|cert", False: r"no?|0|fals[eo]?"}
ACTIVE_STATUS_PATTERNS = {
    True: r"matricula(d[oa]|do/a|t)|alta|acti(v[oae]|u)|enrolled|promociona|repite",
    False: r"(trasll?ad|anul|baja|baixa|retira|inacti|transferred|withdrawn).*",
}


class CellError(Exception):
    """`code` is stable and the app translates it. `value` is the offending part of the cell."""

    def __init__(self, code: str, value: str = "") -> None:
        super().__init__(code)
        self.code = code
        self.value = value


def match_keyword(text: str, patterns: Mapping[ValueT, str], error_code: str) -> ValueT:
    for value, pattern in patterns.items():
        if re.fullmatch(pattern, fold_text(text).rstrip(".")):
            return value
    raise CellError(error_code)


def parse_course_kind(text: str) -> CourseKind:
    return match_keyword(text, COURSE_PATTERNS, "unknown_course")


def parse_boolean(text: str) -> bool:
    return match_keyword(text, BOOLEAN_PATTERNS, "invalid_boolean")


def parse_active_status(text: str) -> bool:
    return match_keyword(text, ACTIVE_STATUS_PATTERNS, "unknown_status")


def parse_name(text: str) -> str:
    if len(text) > MAX_NAME_LENGTH:
        raise CellError("too_long")
    if SPREADSHEET_ERROR_PATTERN.fullmatch(text):
        raise CellError("formula_error")
    return text


def parse_regional_id(text: str) -> str | None:
    """Return None for a placeholder such as "-" or "0", which would match another student."""
    if len(text) > MAX_REGIONAL_ID_LENGTH:
        raise CellError("too_long")
    # A spreadsheet saves a long number as 1,00E+10, which has lost its digits.
    if re.fullmatch(r"\d([.,]\d+)?[eE]\+\d+", text):
        raise CellError("scientific_notation")
    return text if re.search("[1-9]", parse_name(text)) else None


def parse_date(text: str) -> date:
    if match := NAMED_MONTH_PATTERN.fullmatch(fold_text(text)):
        day, month_prefix, year = match.groups()
        text = f"{day}/{MONTH_NUMBERS.get(month_prefix, 0)}/{year}"
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            try:
                return date(2000 + int(match["year"]), int(match["month"]), int(match["day"]))
            except ValueError:
                break
    raise CellError("invalid_date")


def parse_nutrition_value(text: str) -> float | None:
    """Read a decimal comma or point and an optional unit. A dash is an unknown value."""
    if text in ("-", "\N{EN DASH}", "\N{EM DASH}"):
        return None
    match = re.fullmatch(r"(\d*[.,]?\d+) ?(?:kcal|gr?)?", text[:MAX_NAME_LENGTH].lower())
    if match is None:
        raise CellError("invalid_number")
    if re.fullmatch(r"[1-9][.,]\d{3}", match[1]):
        raise CellError("ambiguous_number")
    value = float(match[1].replace(",", "."))
    if value > MAX_NUTRITION_VALUE:
        raise CellError("invalid_number")
    return value
