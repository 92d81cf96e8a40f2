from typing import Annotated
from uuid import UUID

from pydantic import Field

from mantel.core.schemas import Name, Schema

MonitorIds = Annotated[list[UUID], Field(max_length=100)]


class ClassroomCreate(Schema):
    name: Name
    monitor_ids: MonitorIds = Field(default_factory=list)


class ClassroomUpdate(Schema):
    name: Name | None = None
    monitor_ids: MonitorIds | None = None


class ClassroomSummary(Schema):
    id: UUID
    name: str


class ClassroomResponse(ClassroomSummary):
    school_id: UUID
    monitor_ids: list[UUID]


class ClassroomList(Schema):
    items: list[ClassroomResponse]
