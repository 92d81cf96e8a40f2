from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal

from mantel.menus.schemas import Course, NutritionTotals


def sum_nutrition_values(values: Sequence[float | None]) -> int | None:
    """Return the exact decimal sum rounded half up, or None if any value is unknown."""
    if None in values:
        return None
    total = sum(map(Decimal, map(str, values)), Decimal(0))
    return int(total.to_integral_value(ROUND_HALF_UP))


def compute_totals(courses: Sequence[Course]) -> NutritionTotals:
    dishes = [dish for course in courses for dish in course.dishes]
    return NutritionTotals(
        kcal=sum_nutrition_values([dish.kcal for dish in dishes]),
        protein_g=sum_nutrition_values([dish.protein_g for dish in dishes]),
        fat_g=sum_nutrition_values([dish.fat_g for dish in dishes]),
        carbs_g=sum_nutrition_values([dish.carbs_g for dish in dishes]),
    )
