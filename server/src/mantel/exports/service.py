from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.classrooms.models import Classroom
from mantel.core.errors import ConflictError, InvalidFieldError, NotFoundError
from mantel.core.pagination import PageFilter, select_page, split_page
from mantel.core.services import Services
from mantel.exports.layout import build_file_name
from mantel.exports.models import ExportRun
from mantel.exports.rows import build_scope_condition, select_export_rows
from mantel.exports.schemas import (
    ExportCreate,
    ExportPage,
    ExportPreview,
    ExportResponse,
    ExportScope,
    StudentWithoutId,
)
from mantel.students.models import Student


def select_visible_exports(admin: User) -> Select[ExportRun]:
    return select(ExportRun).where(ExportRun.school_id == admin.school_id)


def get_scope_classroom_name(session: Session, admin: User, scope: ExportScope) -> str | None:
    """A removed classroom is a valid scope, because its records are kept."""
    if scope.classroom_id is None:
        return None
    classroom = session.get(Classroom, scope.classroom_id)
    if classroom is None or classroom.school_id != admin.school_id:
        raise NotFoundError("Classroom", scope.classroom_id)
    return classroom.name


def preview_export(session: Session, admin: User, scope: ExportScope) -> ExportPreview:
    condition = build_scope_condition(admin.school_id, scope.month, scope.classroom_id)
    row_count = session.scalars(select(func.count()).where(condition)).one()
    students = session.execute(
        select_export_rows(admin.school_id, scope.month, scope.classroom_id)
        .with_only_columns(
            Student.id, Student.name, func.max(Classroom.name).label("classroom_name")
        )
        .where(Student.regional_id.is_(None))
        .group_by(Student.id)
        .order_by(Student.name)
    )
    return ExportPreview(row_count=row_count, students=StudentWithoutId.validate_rows(students))


def create_export(
    session: Session, services: Services, admin: User, request: ExportCreate
) -> ExportResponse:
    classroom_name = get_scope_classroom_name(session, admin, request)
    preview = preview_export(session, admin, request)
    if preview.row_count == 0:
        raise InvalidFieldError(
            "month", "no_attendance", f"No attendance record in {request.month}"
        )
    if preview.students and not request.confirmed:
        raise ConflictError(
            "missing_regional_ids",
            f"{len(preview.students)} students lack regionalId; set confirmed=true to export them",
            details={"students": preview.students},
        )

    now = services.clock()
    run = ExportRun(
        school_id=admin.school_id,
        month=request.month,
        classroom_id=request.classroom_id,
        classroom_name=classroom_name,
        row_count=preview.row_count,
        file_name=build_file_name(admin.school.code, request.month, classroom_name),
        created_by=admin.id,
        created_at=now,
        task_due_at=now,
    )
    session.add(run)
    session.commit()
    services.task_queue.enqueue_tasks([run])
    return ExportResponse.model_validate(run)


def list_exports(session: Session, admin: User, page: PageFilter) -> ExportPage:
    statement = select_page(
        select_visible_exports(admin), (ExportRun.created_at, ExportRun.id), page
    )
    runs = [ExportResponse.model_validate(run) for run in session.scalars(statement)]
    items, next_cursor = split_page(runs, page, lambda run: (run.created_at, run.id))
    return ExportPage(items=items, next_cursor=next_cursor)


def get_export(session: Session, admin: User, export_id: UUID) -> ExportRun:
    run = session.scalar(select_visible_exports(admin).where(ExportRun.id == export_id))
    if run is None:
        raise NotFoundError("Export", export_id)
    return run


def get_export_content(run: ExportRun) -> bytes:
    if run.content is None:
        raise ConflictError("export_not_completed", f"Export {run.id} has status {run.status}")
    return run.content
