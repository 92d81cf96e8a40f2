from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, Field

from mantel.core.allergens import Allergen, AllergenList
from mantel.core.schemas import Name, Schema, SingleLineText, UpdateSchema

MAX_BULK_UPDATE_SIZE = 5000
MAX_REGIONAL_ID_LENGTH = 64

DietNote = Annotated[SingleLineText, Field(max_length=200)]
RegionalId = Annotated[SingleLineText, Field(max_length=MAX_REGIONAL_ID_LENGTH)]
OptionalRegionalId = Annotated[RegionalId | None, AfterValidator(lambda value: value or None)]


class StudentCreate(Schema):
    name: Name
    classroom_id: UUID
    dining_enrolled: bool = True
    allergens: AllergenList = Field(default_factory=list)
    diet_note: DietNote = ""
    regional_id: OptionalRegionalId = None


class StudentStatusUpdate(UpdateSchema):
    classroom_id: UUID | None = None
    dining_enrolled: bool | None = None
    archived: bool | None = None


class StudentBulkUpdate(Schema):
    student_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_BULK_UPDATE_SIZE)]
    changes: StudentStatusUpdate


class StudentUpdate(StudentStatusUpdate):
    """An omitted field keeps its stored value. A null or blank `regionalId` clears it."""

    name: Name | None = None
    allergens: AllergenList | None = None
    diet_note: DietNote | None = None
    regional_id: OptionalRegionalId = None

    def get_changes(self) -> dict[str, Any]:
        return super().get_changes() | self.model_dump(include={"regional_id"}, exclude_unset=True)


class StudentResponse(Schema):
    """What parents and monitors see: no codes and nothing about parents."""

    id: UUID
    school_id: UUID
    classroom_id: UUID
    classroom_name: str
    name: str
    dining_enrolled: bool
    allergens: list[Allergen]
    diet_note: str


class AdminStudentResponse(StudentResponse):
    registration_code: str
    regional_id: str | None
    parent_ids: list[UUID]
    archived: bool


class ParentSummary(Schema):
    id: UUID
    name: str
    email: str


class StudentDetailResponse(AdminStudentResponse):
    parents: list[ParentSummary]


class StudentList(Schema):
    items: list[AdminStudentResponse] | list[StudentResponse]
