from typing import Annotated
from uuid import UUID

from pydantic import Field

from mantel.core.allergens import Allergen, AllergenList
from mantel.core.schemas import Name, Schema, SingleLineText

DietNote = Annotated[SingleLineText, Field(max_length=200)]
RegionalId = Annotated[SingleLineText, Field(max_length=64)]


class StudentCreate(Schema):
    name: Name
    classroom_id: UUID
    dining_enrolled: bool = True
    allergens: AllergenList = Field(default_factory=list)
    diet_note: DietNote = ""
    regional_id: RegionalId | None = None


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


class StudentList(Schema):
    items: list[AdminStudentResponse] | list[StudentResponse]
