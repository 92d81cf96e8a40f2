"""Writing a batch of attendance records: the later `updatedAt` wins."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, load_only

from mantel.attendance.models import Attendance, AttendanceState
from mantel.attendance.rules import WritePolicy
from mantel.attendance.schemas import (
    AttendanceBatchResponse,
    AttendanceResult,
    AttendanceWrite,
    WriteStatus,
)
from mantel.auth.models import User
from mantel.classrooms.service import select_assigned_classroom_ids
from mantel.core.errors import PermissionDeniedError
from mantel.schools.calendar import get_school_today, load_calendar
from mantel.students.models import Student
from mantel.students.visibility import select_active_students

RecordKey = tuple[UUID, date]

INSERT_RECORDS = insert(Attendance)
UPSERT_LATER_RECORDS = INSERT_RECORDS.on_conflict_do_update(
    index_elements=[Attendance.student_id, Attendance.date],
    set_={name: INSERT_RECORDS.excluded[name] for name in ("state", "recorded_by", "updated_at")},
    where=INSERT_RECORDS.excluded.updated_at > Attendance.updated_at,
).returning(Attendance.student_id, Attendance.date)


class StoredValue(NamedTuple):
    state: AttendanceState
    updated_at: datetime


def save_attendance(
    session: Session, staff: User, records: Sequence[AttendanceWrite], now: datetime
) -> AttendanceBatchResponse:
    """Write the permitted `records` and return one result for each, in request order."""
    students_by_id = load_students(session, staff, records)
    policy = load_write_policy(session, staff, now)
    rejections = [
        policy.find_rejection(record, students_by_id.get(record.student_id)) for record in records
    ]
    latest_records = get_latest_records(
        [record for record, rejection in zip(records, rejections, strict=True) if not rejection]
    )
    applied_keys = upsert_records(session, staff, latest_records, students_by_id)
    stored_values = load_stored_values(session, latest_records.keys() - applied_keys)
    for key in applied_keys:
        stored_values[key] = StoredValue(latest_records[key].state, latest_records[key].updated_at)
    session.commit()

    results = []
    for record, rejection in zip(records, rejections, strict=True):
        if rejection:
            status, state, updated_at = WriteStatus.REJECTED, None, None
        else:
            is_applied = record.key in applied_keys and record is latest_records[record.key]
            status = WriteStatus.APPLIED if is_applied else WriteStatus.SUPERSEDED
            state, updated_at = stored_values[record.key]
        results.append(
            AttendanceResult(
                student_id=record.student_id,
                date=record.date,
                status=status,
                code=rejection,
                state=state,
                updated_at=updated_at,
            )
        )

    response = AttendanceBatchResponse(results=results, server_time=now)
    if records and all(rejections):
        raise PermissionDeniedError(
            "attendance_rejected",
            f"All {len(records)} records were rejected",
            details=response.model_dump(by_alias=True),
        )
    return response


def load_students(
    session: Session, staff: User, records: Sequence[AttendanceWrite]
) -> dict[UUID, Student]:
    students = session.scalars(
        select_active_students(staff.school_id)
        .where(Student.id.in_({record.student_id for record in records}))
        .options(load_only(Student.classroom_id, Student.dining_enrolled))
    )
    return {student.id: student for student in students}


def load_write_policy(session: Session, staff: User, now: datetime) -> WritePolicy:
    return WritePolicy(
        role=staff.role,
        assigned_classroom_ids=set(session.scalars(select_assigned_classroom_ids(staff))),
        calendar=load_calendar(session, staff.school),
        today=get_school_today(staff.school, now),
        now=now,
    )


def get_latest_records(records: Sequence[AttendanceWrite]) -> dict[RecordKey, AttendanceWrite]:
    """Keep one record for each key: PostgreSQL refuses a key repeated in one upsert."""
    latest_records: dict[RecordKey, AttendanceWrite] = {}
    for record in sorted(records, key=lambda record: record.updated_at, reverse=True):
        latest_records.setdefault(record.key, record)
    return latest_records


def upsert_records(
    session: Session,
    staff: User,
    records_by_key: Mapping[RecordKey, AttendanceWrite],
    students_by_id: Mapping[UUID, Student],
) -> set[RecordKey]:
    """Store each record that is later than the stored one, and return the keys written."""
    if not records_by_key:
        return set()
    # Concurrent batches lock rows in key order, so they cannot deadlock.
    rows = [
        {
            "student_id": record.student_id,
            "date": record.date,
            "school_id": staff.school_id,
            "classroom_id": students_by_id[record.student_id].classroom_id,
            "state": record.state,
            "recorded_by": staff.id,
            "updated_at": record.updated_at,
        }
        for _, record in sorted(records_by_key.items())
    ]
    return {
        (row.student_id, row.date)
        for row in session.connection().execute(UPSERT_LATER_RECORDS, rows)
    }


def load_stored_values(session: Session, keys: set[RecordKey]) -> dict[RecordKey, StoredValue]:
    if not keys:
        return {}
    rows = session.execute(
        select(
            Attendance.student_id, Attendance.date, Attendance.state, Attendance.updated_at
        ).where(tuple_(Attendance.student_id, Attendance.date).in_(keys))
    )
    return {(row.student_id, row.date): StoredValue(row.state, row.updated_at) for row in rows}
