"""Turns a menu table, one dish a row, into the courses of each date."""

import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import date

from mantel.imports.allergen_names import ALLERGENS_TITLE_PATTERN, parse_allergens
from mantel.imports.cells import (
    parse_course_kind,
    parse_date,
    parse_name,
    parse_nutrition_value,
)
from mantel.imports.header import TableLayout
from mantel.imports.table import Table, TableRow
from mantel.menus.schemas import MAX_DISHES_PER_COURSE, Course, CourseKind, Dish

MENU_LAYOUT = TableLayout(
    title_patterns={
        "date": ["fecha", "data", "date"],
        "course": ["(tipo|tipus)( de plato?)?", "orden", "ordre", "course", "type"],
        "dish": ["((nombre|nom) del )?plato?s?", "dish( name)?"],
        "allergens": [ALLERGENS_TITLE_PATTERN],
        "kcal": ["kcal", "(energia|energy|calori[ae]s|valor energetico?)( kcal)?"],
        "protein_g": ["protein(a|as|es|s)?( gr?)?"],
        "fat_g": ["(grasas?|lipido?s|greix(os)?|fats?)( gr?)?"],
        "carbs_g": ["(hidrato?s( de carbon[oi])?|carbohidrato?s|hc|carbohydrates?|carbs)( gr?)?"],
    },
    required_groups=[["date"], ["course"], ["dish"], ["allergens"]],
)


def read_dish(row: TableRow) -> Dish | None:
    name = row.parse_cell("dish", parse_name, required=True)
    allergens = row.parse_cell("allergens", parse_allergens) or []
    nutrition = {
        nutrient: row.parse_cell(nutrient, parse_nutrition_value)
        for nutrient in ("kcal", "protein_g", "fat_g", "carbs_g")
    }
    return Dish(name=name, allergens=allergens, **nutrition) if name else None


def group_rows_by_date_cell(rows: list[TableRow]) -> list[list[TableRow]]:
    """Start a group at each non-blank date cell and at each sheet's first row."""
    groups: list[list[TableRow]] = []
    for row in rows:
        if row.get_text("date") or not groups or groups[-1][0].sheet_name != row.sheet_name:
            groups.append([])
        groups[-1].append(row)
    return groups


def iterate_dish_rows(table: Table) -> Iterator[tuple[date | None, TableRow]]:
    """Yield each dish row with its date. Headings and footers have no dish and are skipped."""
    for group in group_rows_by_date_cell(table.rows):
        for row in group:
            if not row.get_text("dish") and not row.get_text("allergens"):
                row.mark_skipped("no_dish", row.get_text("date"))
        if dish_rows := [row for row in group if not row.skip_reason]:
            menu_date = group[0].parse_cell("date", parse_date, required=True)
            yield from ((menu_date, row) for row in dish_rows)


def read_menu_days(table: Table) -> dict[date, list[Course]]:
    dishes_by_date: defaultdict[date, dict[CourseKind, list[Dish]]] = defaultdict(dict)
    for menu_date, row in iterate_dish_rows(table):
        kind = row.parse_cell("course", parse_course_kind, required=True)
        dish = read_dish(row)
        if menu_date and kind and dish:
            dishes = dishes_by_date[menu_date].setdefault(kind, [])
            if len(dishes) < MAX_DISHES_PER_COURSE:
                dishes.append(dish)
            else:
                row.add_error("too_many_dishes", "dish")

    has_numeric_dates = any(re.match(r"\d\d?[-/.]\d", row.get_text("date")) for row in table.rows)
    if has_numeric_dates and has_month_first_dates(list(dishes_by_date)):
        table.rows[0].add_error("month_first_date", "date")
    return {
        day: [Course(kind=kind, dishes=dishes) for kind, dishes in dishes_by_kind.items()]
        for day, dishes_by_kind in dishes_by_date.items()
    }


def has_month_first_dates(dates: list[date]) -> bool:
    """Read day first, 11/02 and 11/03 would become the 11th of different months."""
    return len(dates) > 1 and len({day.day for day in dates}) == 1 and dates[0].day <= 12
