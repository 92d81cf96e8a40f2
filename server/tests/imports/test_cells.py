from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mantel.core.allergens import Allergen
from mantel.imports.allergen_names import parse_allergens
from mantel.imports.cells import (
    CellError,
    parse_date,
    parse_name,
    parse_nutrition_value,
    parse_regional_id,
)

allergen_lists = st.lists(st.sampled_from(Allergen), unique=True)
separators = st.sampled_from([", ", ";", " y ", " / ", " "])


@pytest.mark.parametrize(
    ("text", "expected_allergens"),
    [
        ("Lácteos, FRUTOS SECOS y huevos", ["milk", "nuts", "egg"]),
        ("llet; mol·luscs i sèsam", ["milk", "molluscs", "sesame"]),
        ("marisco", ["crustaceans", "molluscs"]),
        ("gluten (trazas de soja)", ["gluten", "soy"]),
        ("Ninguno", []),
        ("-", []),
    ],
)
def test_allergen_synonyms(text, expected_allergens):
    assert parse_allergens(text) == expected_allergens


@given(allergen_lists, separators)
def test_any_list_of_allergens_is_read_completely(allergens, separator):
    assert parse_allergens(separator.join(allergens)) == allergens


@given(allergen_lists, separators, st.sampled_from(["kiwi", "🥛", "?", "sin", "молоко"]))
def test_unknown_word_is_never_dropped(allergens, separator, word):
    with pytest.raises(CellError, match="unknown_allergen") as error:
        parse_allergens(separator.join([word, *allergens]))

    assert error.value.value == word


@given(
    st.dates(date(2000, 1, 1), date(2099, 12, 31)),
    st.sampled_from(
        ["%d/%m/%Y", "%d-%m-%y", "%d.%m.%Y", "%Y-%m-%d", "%d/%m/%Y 0:00", "%A, %d %B %Y"]
    ),
)
def test_day_first_and_iso_dates_are_read(day, date_format):
    assert parse_date(day.strftime(date_format)) == day


@given(st.integers(0, 999_999), st.sampled_from(",."), st.sampled_from(["", " g", "kcal"]))
def test_decimal_comma_reads_like_a_point(hundredths, separator, unit):
    text = f"{hundredths / 100:.2f}".replace(".", separator) + unit

    assert parse_nutrition_value(text) == hundredths / 100


@pytest.mark.parametrize(
    ("parse_text", "text", "expected_code"),
    [
        (parse_allergens, "1, 7", "allergen_number"),
        (parse_allergens, "puede contener trazas", "unknown_allergen"),
        (parse_date, "30/02/2027", "invalid_date"),
        (parse_date, "02/13/2027", "invalid_date"),
        (parse_date, "03/11/1926", "invalid_date"),
        (parse_nutrition_value, "1.200", "ambiguous_number"),
        (parse_nutrition_value, "-5", "invalid_number"),
        (parse_nutrition_value, "nan", "invalid_number"),
        (parse_regional_id, "1,00E+10", "scientific_notation"),
        (parse_name, "#¡REF!", "formula_error"),
    ],
)
def test_invalid_cell_is_refused_with_its_cause(parse_text, text, expected_code):
    with pytest.raises(CellError, match=expected_code):
        parse_text(text)


@pytest.mark.parametrize("text", ["martes, 6 de abril de 2027", "6 d'abril del 2027", "06-abr-27"])
def test_spanish_and_catalan_month_names_are_read(text):
    assert parse_date(text) == date(2027, 4, 6)
