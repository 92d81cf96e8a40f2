"""Tells the affected families when an edit adds an allergen to a published menu."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.core.allergens import Allergen
from mantel.menus.courses import parse_courses
from mantel.menus.models import MenuDay, MenuStatus
from mantel.menus.schemas import Course, Dish
from mantel.notices.models import Notice, NoticeCategory, NoticeRecipient, NoticeType, TargetType
from mantel.schools.calendar import get_school_today
from mantel.schools.models import School
from mantel.students.models import Student, StudentParent
from mantel.students.visibility import select_active_students


@dataclass(frozen=True)
class AllergenAlert:
    student: Student
    allergens: list[Allergen]
    dish_names: list[str]


def pair_dishes(
    old_dishes: Sequence[Dish], new_dishes: Sequence[Dish]
) -> list[tuple[Dish | None, Dish]]:
    """Pair each changed dish with its old version, or with None if it has none.

    If exactly one name left the course and one entered it, that dish was renamed or replaced.
    """
    old_dishes_by_name = {dish.name: dish for dish in old_dishes}
    new_names = {dish.name for dish in new_dishes}
    removed_names = old_dishes_by_name.keys() - new_names
    added_names = new_names - old_dishes_by_name.keys()
    if len(removed_names) == len(added_names) == 1:
        old_dishes_by_name[added_names.pop()] = old_dishes_by_name[removed_names.pop()]
    return [
        (old_dishes_by_name.get(dish.name), dish) for dish in new_dishes if dish not in old_dishes
    ]


def list_added_allergens(
    old_courses: Sequence[Course], new_courses: Sequence[Course]
) -> list[tuple[str, Allergen]]:
    """Return `(dish name, allergen)` for each allergen that a dish gains."""
    old_dishes_by_kind = {course.kind: course.dishes for course in old_courses}
    return [
        (new_dish.name, allergen)
        for course in new_courses
        for old_dish, new_dish in pair_dishes(
            old_dishes_by_kind.get(course.kind, []), course.dishes
        )
        for allergen in new_dish.allergens
        if old_dish is None or allergen not in old_dish.allergens
    ]


def list_allergen_alerts(
    session: Session,
    school: School,
    menu_day: MenuDay | None,
    new_courses: Sequence[Course],
    now: datetime,
) -> list[AllergenAlert]:
    """Return one alert for each diner whom replacing the day's courses would affect."""
    today = get_school_today(school, now)
    if menu_day is None or menu_day.status is MenuStatus.DRAFT or menu_day.date < today:
        return []
    additions = list_added_allergens(parse_courses(menu_day), new_courses)
    if not additions:
        return []

    diners = session.scalars(
        select_active_students(school.id).where(
            Student.dining_enrolled,
            Student.allergens.overlap([allergen for _, allergen in additions]),
        )
    )
    alerts = []
    for student in diners:
        matches = [
            (name, allergen) for name, allergen in additions if allergen in student.allergens
        ]
        allergens = sorted({allergen for _, allergen in matches})
        alerts.append(AllergenAlert(student, allergens, sorted({name for name, _ in matches})))
    return alerts


def add_alert_notices(
    session: Session, admin: User, menu_date: date, alerts: Sequence[AllergenAlert], now: datetime
) -> list[Notice]:
    """Insert one notice for each alert, with its recipients. The caller commits."""
    if not alerts:
        return []
    notices = [
        Notice(
            school_id=admin.school_id,
            type=NoticeType.DINING,
            target_type=TargetType.STUDENT,
            target_id=alert.student.id,
            target_name=alert.student.name,
            category=NoticeCategory.ALLERGEN_ADDED,
            title="",
            body=", ".join(alert.dish_names),
            menu_change={"date": menu_date.isoformat(), "allergens": alert.allergens},
            sender_id=admin.id,
            sender_role=admin.role,
            sent_at=now,
            task_due_at=now,
        )
        for alert in alerts
    ]
    session.add_all(notices)
    session.flush()
    recipients = (
        select(Notice.id, StudentParent.user_id)
        .join(StudentParent, StudentParent.student_id == Notice.target_id)
        .where(Notice.id.in_([notice.id for notice in notices]))
    )
    session.execute(insert(NoticeRecipient).from_select(["notice_id", "user_id"], recipients))
    return notices
