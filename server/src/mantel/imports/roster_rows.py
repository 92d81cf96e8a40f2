"""Turns a roster table into one entry for each student row."""

from dataclasses import dataclass

from mantel.core.allergens import Allergen
from mantel.core.schemas import MAX_NAME_LENGTH
from mantel.imports.allergen_names import ALLERGENS_TITLE_PATTERN, parse_allergens
from mantel.imports.cells import parse_active_status, parse_boolean, parse_name, parse_regional_id
from mantel.imports.header import TableLayout
from mantel.imports.table import Table, TableRow

STUDENT_SUFFIX = "( (del? )?(l )?alumn[oe]( a)?)?"

ROSTER_LAYOUT = TableLayout(
    title_patterns={
        "full_name": [
            "alumn[oe]s?( as?)?",
            "nom(bre)? completo?" + STUDENT_SUFFIX,
            "nom(bre)? [yi] (apellidos|cognoms)" + STUDENT_SUFFIX,
            "(apellidos|cognoms)( [yi])? nom(bre)?" + STUDENT_SUFFIX,
            "(student|pupil)( name)?",
            "full name",
        ],
        "given_name": ["nom(bre)?" + STUDENT_SUFFIX, "((first|given) )?name"],
        "first_surname": [
            "((primer|1|1e?r) )?(apellido|cognom)s?( ?1)?" + STUDENT_SUFFIX,
            "(first )?surnames?",
            "(last|family) name",
        ],
        "second_surname": [
            "(segundo|segon|2[on]?) (apellido|cognom)" + STUDENT_SUFFIX,
            "(apellido|cognom) ?2" + STUDENT_SUFFIX,
            "second surname",
        ],
        "classroom": ["aula", "unidad", "class?e", "grupo?( class?e)?", "class(room)?", "group"],
        "regional_id": [
            "(n(o|um)? )?id(entificador)? (escolar|regional)",
            "identificador" + STUDENT_SUFFIX,
            "nia|idalu|ralc|cial",
            "(regional|student) id",
        ],
        "dining": ["comedor", "comensal", "menjador", "diner", "dining( room| enrol.*)?"],
        "allergens": [ALLERGENS_TITLE_PATTERN],
        "status": ["esta(do|t)(( de( la)?)? matricula)?", "(enroll?ment )?status"],
    },
    required_groups=[["full_name", "given_name"], ["classroom"]],
)


@dataclass(frozen=True)
class RosterEntry:
    """An empty or None field is one that the file leaves blank."""

    row: TableRow
    name: str
    classroom_name: str | None
    regional_id: str | None
    dining_enrolled: bool | None
    allergens: list[Allergen]

    def get_dining_enrolled(self, default: bool) -> bool:
        return default if self.dining_enrolled is None else self.dining_enrolled


def get_name_field(row: TableRow) -> str:
    return "full_name" if "full_name" in row.titles else "given_name"


def read_name(row: TableRow) -> str:
    given_name, *surnames = (
        row.parse_cell(name, parse_name) or ""
        for name in ("given_name", "first_surname", "second_surname")
    )
    if not (given_name and any(surnames)):
        # A name in a single cell can be written "Surnames, Given name".
        full_name = row.parse_cell("full_name", parse_name) or given_name
        before_comma, _, after_comma = full_name.partition(",")
        given_name = f"{after_comma} {before_comma}"
    name = " ".join(" ".join([given_name, *surnames]).split())
    if len(name) > MAX_NAME_LENGTH:
        row.add_error("too_long", get_name_field(row))
    return name


def read_roster_entries(table: Table) -> list[RosterEntry]:
    entries = []
    for row in table.rows:
        name = read_name(row)
        if not name and not row.get_text("classroom"):
            row.mark_skipped("no_student")
        elif row.parse_cell("status", parse_active_status) is False:
            row.mark_skipped("left_school", name)
        else:
            entries.append(
                RosterEntry(
                    row=row,
                    name=name,
                    classroom_name=row.parse_cell("classroom", parse_name),
                    regional_id=row.parse_cell("regional_id", parse_regional_id),
                    dining_enrolled=row.parse_cell("dining", parse_boolean),
                    allergens=row.parse_cell("allergens", parse_allergens) or [],
                )
            )
    return [entry for entry in entries if not entry.row.errors]
