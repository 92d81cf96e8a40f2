"""Decides which stored student, if any, each roster entry describes."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from mantel.core.text import fold_text
from mantel.imports.roster_rows import RosterEntry, get_name_field
from mantel.students.models import Student


def get_id_key(regional_id: str) -> str:
    # A spreadsheet drops leading zeros when it opens and saves a CSV.
    return regional_id.casefold().lstrip("0")


class StudentMatcher:
    def __init__(self, students: Sequence[Student], entries: Sequence[RosterEntry]) -> None:
        self._students_by_id: defaultdict[str, list[Student]] = defaultdict(list)
        self._students_by_name: defaultdict[str, list[Student]] = defaultdict(list)
        for student in students:
            self._students_by_name[fold_text(student.name)].append(student)
            if student.regional_id:
                self._students_by_id[get_id_key(student.regional_id)].append(student)
        self._file_id_counts = Counter(
            get_id_key(entry.regional_id) for entry in entries if entry.regional_id
        )
        self._file_name_counts = Counter(fold_text(entry.name) for entry in entries)
        self._matched_students: set[Student] = set()

    def match_entry(self, entry: RosterEntry) -> Student | None:
        """Return the entry's student, or None for a new one. An ambiguity is a row error."""
        student = self._match_id_or_name(entry)
        if student in self._matched_students and not entry.row.errors:
            entry.row.add_error("ambiguous_name", get_name_field(entry.row), entry.name)
        if student is not None:
            self._matched_students.add(student)
        return student

    def _match_id_or_name(self, entry: RosterEntry) -> Student | None:
        if entry.regional_id:
            id_key = get_id_key(entry.regional_id)
            candidates = self._students_by_id[id_key]
            if self._file_id_counts[id_key] > 1 or len(candidates) > 1:
                entry.row.add_error("duplicate_id", "regional_id")
            if candidates:
                return candidates[0]
        return self._match_name(entry) if entry.name else None

    def _match_name(self, entry: RosterEntry) -> Student | None:
        name_key = fold_text(entry.name)
        candidates = [
            student
            for student in self._students_by_name[name_key]
            if not (entry.regional_id and student.regional_id)
        ]
        depends_on_name = bool(candidates) or not entry.regional_id
        if len(candidates) > 1 or (depends_on_name and self._file_name_counts[name_key] > 1):
            entry.row.add_error("ambiguous_name", get_name_field(entry.row), entry.name)
        return candidates[0] if candidates else None
