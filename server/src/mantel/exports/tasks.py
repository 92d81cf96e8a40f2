from sqlalchemy.orm import Session

from mantel.attendance.models import Attendance
from mantel.classrooms.models import Classroom
from mantel.core.services import Services
from mantel.exports.layout import write_csv
from mantel.exports.models import ExportRun, ExportStatus
from mantel.exports.rows import select_export_rows
from mantel.schools.models import School
from mantel.students.models import Student
from mantel.tasks.runner import TaskDefinition

ROW_ORDER = (Classroom.name, Student.name, Student.id, Attendance.date)
FETCH_SIZE = 5000


def build_export_file(session: Session, _services: Services, run: ExportRun) -> None:
    # The lock makes an overlapping attempt wait, and then find the run completed.
    session.refresh(run, with_for_update=True)
    if run.status is not ExportStatus.PENDING:
        return
    school_code = session.get_one(School, run.school_id).code
    statement = (
        select_export_rows(run.school_id, run.month, run.classroom_id)
        .order_by(*ROW_ORDER)
        .execution_options(yield_per=FETCH_SIZE)
    )
    with session.execute(statement) as rows:
        run.content, run.row_count = write_csv(school_code, rows)
    run.status = ExportStatus.COMPLETED


def mark_export_failed(run: ExportRun) -> None:
    run.status = ExportStatus.FAILED


BUILD_EXPORT_TASK = TaskDefinition(
    ExportRun, build_export_file, max_attempts=3, mark_failed=mark_export_failed
)
