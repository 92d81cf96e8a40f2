from datetime import datetime
from typing import Literal
from uuid import UUID

from mantel.core.schemas import ErrorResponse, Month, Schema
from mantel.exports.models import ExportStatus


class ExportScope(Schema):
    month: Month
    classroom_id: UUID | None = None


class ExportCreate(ExportScope):
    confirmed: bool = False


class StudentWithoutId(Schema):
    id: UUID
    name: str
    classroom_name: str


class ExportPreview(Schema):
    """`students` have rows in the export and no `regionalId`."""

    row_count: int
    students: list[StudentWithoutId]


class MissingRegionalIdsResponse(ErrorResponse):
    students: list[StudentWithoutId]


class ExportResponse(Schema):
    id: UUID
    school_id: UUID
    month: str
    scope: Literal["school", "classroom"]
    classroom_id: UUID | None
    classroom_name: str | None
    status: ExportStatus
    row_count: int
    file_name: str
    created_by: UUID | None
    created_at: datetime


class ExportPage(Schema):
    items: list[ExportResponse]
    next_cursor: str | None
