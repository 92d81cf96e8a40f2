import re
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, update
from sqlalchemy.orm import Session, joinedload

from mantel.auth.models import User
from mantel.classrooms.models import Classroom
from mantel.classrooms.service import select_visible_classrooms
from mantel.core.allergens import deduplicate_allergens
from mantel.core.database import release_connection
from mantel.core.services import Services
from mantel.core.text import fold_text
from mantel.imports.roster_matching import StudentMatcher
from mantel.imports.roster_rows import (
    ROSTER_LAYOUT,
    RosterEntry,
    get_name_field,
    read_roster_entries,
)
from mantel.imports.schemas import ImportedStudent, RosterOptions, RosterReport
from mantel.imports.table import read_table, require_no_errors
from mantel.realtime.access import emit_roster_changed
from mantel.schools.service import lock_school
from mantel.students.models import Student
from mantel.students.visibility import select_school_students


def get_classroom_key(name: str) -> str:
    """Return one key for spellings such as "2.º A" and "2A"."""
    return re.sub(r"\.?[ºª°]| ", "", fold_text(name))


@dataclass
class RosterPlan:
    """The rows that an import would write. Nothing is added to the session until it is applied."""

    school_id: UUID
    default_dining_enrolled: bool
    # Keyed by both the exact name and its classroom key.
    classrooms: dict[str, Classroom]
    new_classrooms: list[Classroom] = field(default_factory=list)
    inserts: list[dict[str, Any]] = field(default_factory=list)
    updates: list[dict[str, Any]] = field(default_factory=list)
    created: list[ImportedStudent] = field(default_factory=list)
    updated: list[ImportedStudent] = field(default_factory=list)
    unchanged_count: int = 0
    uses_dining_default: bool = False

    def resolve_classroom(self, name: str) -> Classroom:
        key = name if name in self.classrooms else get_classroom_key(name)
        if key not in self.classrooms:
            self.classrooms[key] = Classroom(id=uuid4(), school_id=self.school_id, name=name)
            self.new_classrooms.append(self.classrooms[key])
        return self.classrooms[key]

    def plan_insert(self, entry: RosterEntry) -> None:
        if not entry.name or not entry.classroom_name:
            entry.row.add_error(
                "required", "classroom" if entry.name else get_name_field(entry.row)
            )
            return
        classroom = self.resolve_classroom(entry.classroom_name)
        self.inserts.append(
            {
                "school_id": self.school_id,
                "name": entry.name,
                "classroom_id": classroom.id,
                "regional_id": entry.regional_id,
                "dining_enrolled": entry.get_dining_enrolled(self.default_dining_enrolled),
                "allergens": entry.allergens,
            }
        )
        self.uses_dining_default |= entry.dining_enrolled is None
        self.created.append(ImportedStudent(name=entry.name, classroom_name=classroom.name))

    def plan_update(self, entry: RosterEntry, student: Student) -> None:
        classroom = (
            self.resolve_classroom(entry.classroom_name)
            if entry.classroom_name
            else student.classroom
        )
        is_renamed = entry.name and fold_text(entry.name) != fold_text(student.name)
        values: dict[str, Any] = {
            "id": student.id,
            "name": entry.name if is_renamed else student.name,
            "classroom_id": classroom.id,
            "regional_id": student.regional_id or entry.regional_id,
            "dining_enrolled": entry.get_dining_enrolled(student.dining_enrolled),
            "allergens": deduplicate_allergens(student.allergens + entry.allergens),
        }
        if all(getattr(student, name) == value for name, value in values.items()):
            self.unchanged_count += 1
        else:
            self.updates.append(values)
            self.updated.append(ImportedStudent(name=values["name"], classroom_name=classroom.name))


def plan_roster(
    session: Session, admin: User, entries: list[RosterEntry], options: RosterOptions
) -> RosterPlan:
    classrooms = session.scalars(select_visible_classrooms(admin)).all()
    classrooms_by_key = {get_classroom_key(classroom.name): classroom for classroom in classrooms}
    classrooms_by_name = {classroom.name: classroom for classroom in classrooms}
    plan = RosterPlan(
        admin.school_id, options.dining_enrolled, classrooms_by_key | classrooms_by_name
    )

    students = session.scalars(
        select_school_students(admin.school_id).options(joinedload(Student.classroom))
    ).all()
    matcher = StudentMatcher(students, entries)
    for entry in entries:
        student = matcher.match_entry(entry)
        if entry.row.errors:
            continue
        if student is None:
            plan.plan_insert(entry)
        elif student.archived:
            entry.row.mark_skipped("archived_student", student.name)
        else:
            plan.plan_update(entry, student)
    return plan


def import_roster(
    session: Session, services: Services, admin: User, content: bytes, options: RosterOptions
) -> RosterReport:
    release_connection(session)
    table = read_table(content, ROSTER_LAYOUT)
    entries = read_roster_entries(table)
    lock_school(session, admin.school_id)
    plan = plan_roster(session, admin, entries, options)
    report = RosterReport(
        **dict(table.build_report()),
        created=plan.created,
        updated=plan.updated,
        unchanged_count=plan.unchanged_count,
        new_classrooms=[classroom.name for classroom in plan.new_classrooms],
        uses_dining_default=plan.uses_dining_default,
    )
    if options.dry_run:
        return report
    require_no_errors(report)

    session.add_all(plan.new_classrooms)
    if plan.inserts:
        session.execute(insert(Student).execution_options(render_nulls=True), plan.inserts)
    if plan.updates:
        session.execute(update(Student), plan.updates)
    session.commit()
    emit_roster_changed(
        session, services, admin.school_id, [values["id"] for values in plan.updates]
    )
    return report
