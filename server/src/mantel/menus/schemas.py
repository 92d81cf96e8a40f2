import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from mantel.core.allergens import AllergenList
from mantel.core.schemas import ErrorResponse, Month, MultilineText, Name, Schema, SchoolDate
from mantel.menus.models import MenuStatus

MAX_DISHES_PER_COURSE = 10
MAX_NUTRITION_VALUE = 10_000

NutritionValue = Annotated[
    float, Field(ge=0, le=MAX_NUTRITION_VALUE, allow_inf_nan=False, strict=True)
]


class CourseKind(StrEnum):
    FIRST = "first"
    SECOND = "second"
    DESSERT = "dessert"
    BREAD = "bread"


class Dish(Schema):
    """A null nutrition value is unknown, which is not the same as zero."""

    name: Name
    kcal: NutritionValue | None = None
    protein_g: NutritionValue | None = None
    fat_g: NutritionValue | None = None
    carbs_g: NutritionValue | None = None
    allergens: AllergenList = Field(default_factory=list)


class Course(Schema):
    kind: CourseKind
    dishes: Annotated[list[Dish], Field(max_length=MAX_DISHES_PER_COURSE)]


class MenuDayRequest(Schema):
    """`expectedRevision` is the edited copy's `revision`, or null for a new day.

    The save answers 409 if it differs from the stored one, and is unconditional if it is omitted.
    """

    expected_revision: UUID | None = None
    dinner_suggestion: Annotated[MultilineText, Field(max_length=300)] = ""
    courses: Annotated[list[Course], Field(max_length=len(CourseKind))]

    @field_validator("courses")
    @classmethod
    def require_distinct_kinds(cls, courses: list[Course]) -> list[Course]:
        if len({course.kind for course in courses}) < len(courses):
            raise ValueError("each course kind may appear only once")
        return courses


class NutritionTotals(Schema):
    kcal: int | None
    protein_g: int | None
    fat_g: int | None
    carbs_g: int | None


class MenuDayResponse(Schema):
    id: UUID
    date: dt.date
    status: MenuStatus
    courses: list[Course]
    totals: NutritionTotals
    dinner_suggestion: str
    revision: UUID


class MenuOutdatedResponse(ErrorResponse):
    stored_day: MenuDayResponse | None


class MenuDayList(Schema):
    items: list[MenuDayResponse]


class PublishMonthRequest(Schema):
    month: Month


class PublishMonthResponse(Schema):
    published_dates: list[dt.date]


class DishList(Schema):
    items: list[Dish]


class AlertPreview(Schema):
    student_name: str
    allergens: AllergenList


class AlertPreviewList(Schema):
    items: list[AlertPreview]


class CopyWeekRequest(Schema):
    """Without `replaceDrafts`, a target week that has drafts answers 409."""

    source_week_start: SchoolDate
    target_week_start: SchoolDate
    replace_drafts: bool | None = None


class SkipReason(StrEnum):
    PUBLISHED = "published"
    CLOSED = "closed"
    DRAFT_KEPT = "draft_kept"


class SkippedDay(Schema):
    date: dt.date
    reason: SkipReason


class CopyWeekResponse(Schema):
    copied_dates: list[dt.date]
    skipped_days: list[SkippedDay]


class DraftsExistResponse(ErrorResponse):
    dates: list[dt.date]
