from datetime import date

from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.core.database import release_connection
from mantel.imports.menu_rows import MENU_LAYOUT, read_menu_days
from mantel.imports.schemas import ImportedDay, ImportOptions, MenuReport
from mantel.imports.table import read_table, require_no_errors
from mantel.menus.courses import serialize_courses
from mantel.menus.drafts import plan_drafts, write_drafts
from mantel.menus.models import MenuDay
from mantel.menus.service import select_visible_menu_days


def import_menus(
    session: Session, admin: User, content: bytes, options: ImportOptions
) -> MenuReport:
    release_connection(session)
    table = read_table(content, MENU_LAYOUT)
    courses_by_date = read_menu_days(table)
    plan = plan_drafts(session, admin, courses_by_date.keys(), replace_drafts=True)

    def describe_day(menu_date: date) -> ImportedDay:
        dish_names = [dish.name for course in courses_by_date[menu_date] for dish in course.dishes]
        return ImportedDay(date=menu_date, dish_names=dish_names)

    report = MenuReport(
        **dict(table.build_report()),
        created=[describe_day(menu_date) for menu_date in plan.new_dates],
        updated=[describe_day(menu_date) for menu_date in plan.replaced_dates],
        skipped_days=plan.skipped_days,
    )
    if options.dry_run:
        return report
    require_no_errors(report)

    replaced_days = session.scalars(
        select_visible_menu_days(admin).where(MenuDay.date.in_(plan.replaced_dates))
    )
    dinner_suggestions = {day.date: day.dinner_suggestion for day in replaced_days}
    drafts = [
        MenuDay(
            school_id=admin.school_id,
            date=menu_date,
            courses=serialize_courses(courses),
            dinner_suggestion=dinner_suggestions.get(menu_date, ""),
        )
        for menu_date, courses in courses_by_date.items()
    ]
    write_drafts(session, admin, plan, drafts)
    return report
