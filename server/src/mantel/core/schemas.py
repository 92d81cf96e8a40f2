"""The base schema and the field types that several features share."""

from datetime import date
from typing import Annotated, Any, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from sqlalchemy import Result

from mantel.core.codes import normalize_code

MAX_NAME_LENGTH = 200

# PostgreSQL cannot store NUL, so every text field uses one of these patterns.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f]*$"
MULTILINE_PATTERN = r"^[^\x00]*$"
EMAIL_PART_PATTERN = r'[^\x00-\x1f\s@<>(),;:"\[\]\\]+'

SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=SINGLE_LINE_PATTERN)
]
MultilineText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=MULTILINE_PATTERN)]
Name = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Code = Annotated[MultilineText, Field(min_length=1, max_length=64), AfterValidator(normalize_code)]
Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=rf"^{EMAIL_PART_PATTERN}@{EMAIL_PART_PATTERN}\.{EMAIL_PART_PATTERN}$",
    ),
]
Password = Annotated[str, Field(max_length=128, pattern=MULTILINE_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=8)]
Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
SchoolDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)

    @classmethod
    def validate_rows(cls, result: Result[*tuple[Any, ...]]) -> list[Self]:
        """Return one instance for each row, whose column names must be field names."""
        field_names = list(result.keys())
        return [cls(**dict(zip(field_names, row, strict=True))) for row in result.all()]


class UpdateSchema(Schema):
    """A PATCH body. An omitted or null field keeps its stored value."""

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_none=True)

    def apply_changes(self, row: object) -> None:
        for field_name, value in self.get_changes().items():
            setattr(row, field_name, value)


class DateRange(Schema):
    """Both dates are inclusive."""

    start_date: SchoolDate
    end_date: SchoolDate


class EmptyResponse(Schema):
    pass


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
