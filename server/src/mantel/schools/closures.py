from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mantel.core.dates import validate_date_range
from mantel.core.errors import NotFoundError
from mantel.schools.models import Closure, School
from mantel.schools.schemas import ClosureRequest, ClosureResponse


def get_closure(session: Session, school: School, closure_id: UUID) -> Closure:
    closure = session.scalar(
        select(Closure).where(Closure.id == closure_id, Closure.school_id == school.id)
    )
    if closure is None:
        raise NotFoundError("Closure", closure_id)
    return closure


def create_closure(session: Session, school: School, request: ClosureRequest) -> ClosureResponse:
    return save_closure(session, Closure(school_id=school.id), request)


def update_closure(
    session: Session, school: School, closure_id: UUID, request: ClosureRequest
) -> ClosureResponse:
    return save_closure(session, get_closure(session, school, closure_id), request)


def delete_closure(session: Session, school: School, closure_id: UUID) -> None:
    session.delete(get_closure(session, school, closure_id))
    session.commit()


def save_closure(session: Session, closure: Closure, request: ClosureRequest) -> ClosureResponse:
    validate_date_range(request.start_date, request.end_date)
    closure.name = request.name
    closure.start_date = request.start_date
    closure.end_date = request.end_date
    session.add(closure)
    session.commit()
    return ClosureResponse.model_validate(closure)
