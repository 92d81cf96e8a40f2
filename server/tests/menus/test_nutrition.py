from hypothesis import given
from hypothesis import strategies as st

from mantel.menus.nutrition import sum_nutrition_values


def test_total_is_rounded_half_up_once():
    assert sum_nutrition_values([210.4, 305.4, 95.4, 79.3]) == 691


def test_total_with_an_unknown_value_is_unknown():
    assert sum_nutrition_values([210.4, None]) is None


def test_zero_is_a_known_value():
    assert sum_nutrition_values([0, 0]) == 0


@given(st.lists(st.integers(0, 100_000), max_size=40))
def test_total_matches_integer_arithmetic(hundredths):
    values = [value / 100 for value in hundredths]

    assert sum_nutrition_values(values) == (sum(hundredths) + 50) // 100
