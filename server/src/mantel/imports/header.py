"""Recognizes a header row and maps its columns to field names."""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

from mantel.core.errors import InvalidInputError
from mantel.core.text import fold_text
from mantel.imports.allergen_names import is_allergen_list

MAX_TITLE_LENGTH = 100
# The one field that may have several columns, such as "Alergias" and "Intolerancias".
ALLERGENS_FIELD = "allergens"


@dataclass(frozen=True)
class TableLayout:
    """`title_patterns` maps each field to regexes for its titles, as lower-case unaccented words.

    A header must contain at least one field of each of `required_groups`.
    """

    title_patterns: Mapping[str, Sequence[str]]
    required_groups: Sequence[Sequence[str]]

    @cached_property
    def _title_pattern(self) -> re.Pattern[str]:
        groups = (
            f"(?P<{name}>{'|'.join(patterns)})" for name, patterns in self.title_patterns.items()
        )
        return re.compile("|".join(groups))

    def find_field(self, title: str) -> str | None:
        words = " ".join(re.findall(r"[a-z0-9]+", fold_text(title[:MAX_TITLE_LENGTH])))
        match = self._title_pattern.fullmatch(words)
        return match.lastgroup if match else None

    def find_fields(self, titles: Sequence[str]) -> set[str]:
        return {name for title in titles if title and (name := self.find_field(title))}

    def count_fields(self, titles: Sequence[str]) -> int:
        return len(self.find_fields(titles))

    def list_missing_fields(self, titles: Sequence[str]) -> list[str]:
        fields = self.find_fields(titles)
        return [group[0] for group in self.required_groups if fields.isdisjoint(group)]


def has_text(cells: Sequence[str], index: int) -> bool:
    return index < len(cells) and cells[index] != ""


class Header:
    def __init__(self, titles: list[str], layout: TableLayout) -> None:
        self._titles = titles
        self._first_title_index = next(index for index, title in enumerate(titles) if title)
        self._indexes_by_field: defaultdict[str, list[int]] = defaultdict(list)
        self.ignored_titles_by_index: dict[int, str] = {}
        for index, title in enumerate(titles):
            if field_name := layout.find_field(title):
                self._indexes_by_field[field_name].append(index)
            elif title:
                self.ignored_titles_by_index[index] = title[:MAX_TITLE_LENGTH]
        self._check_duplicates()
        self.titles_by_field = self.get_cells_by_field(
            [title[:MAX_TITLE_LENGTH] for title in titles]
        )

    def get_cells_by_field(self, cells: list[str]) -> dict[str, str]:
        return {
            field_name: ", ".join(cells[index] for index in indexes if has_text(cells, index))
            for field_name, indexes in self._indexes_by_field.items()
        }

    def has_stray_cell(self, cells: list[str]) -> bool:
        """Return True if reading `cells` by title could drop an allergen.

        An unquoted comma moves the rest of an allergen list into the next column.
        """
        for index, text in enumerate(cells):
            is_untitled = not has_text(self._titles, index)
            if text and is_untitled and index > self._first_title_index:
                return True
            follows_allergens = index - 1 in self._indexes_by_field.get(ALLERGENS_FIELD, [])
            if (
                follows_allergens
                and index in self.ignored_titles_by_index
                and is_allergen_list(text)
            ):
                return True
        return False

    def _check_duplicates(self) -> None:
        for field_name, indexes in self._indexes_by_field.items():
            if len(indexes) > 1 and field_name != ALLERGENS_FIELD:
                titles = [self._titles[index] for index in indexes]
                raise InvalidInputError(
                    "duplicate_columns",
                    f"Columns {titles} all match {field_name}",
                    details={"titles": titles},
                )
