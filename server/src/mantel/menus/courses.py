"""Conversion between `Course` schemas and the JSONB column `MenuDay.courses`."""

from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter

from mantel.menus.models import MenuDay
from mantel.menus.schemas import Course, CourseKind

COURSE_LIST = TypeAdapter(list[Course])


def serialize_courses(courses: Sequence[Course]) -> list[dict[str, Any]]:
    serving_order = list(CourseKind)
    sorted_courses = sorted(courses, key=lambda course: serving_order.index(course.kind))
    return [course.model_dump(mode="json") for course in sorted_courses if course.dishes]


def parse_courses(menu_day: MenuDay) -> list[Course]:
    return COURSE_LIST.validate_python(menu_day.courses)
