from hypothesis import given
from hypothesis import strategies as st

from mantel.core.codes import generate_code, normalize_code


def test_generated_codes_omit_look_alike_characters():
    assert set(generate_code(5000)).isdisjoint("0O1IL")


@given(st.from_regex(r"[A-Z0-9]{8}", fullmatch=True), st.text(" -\t", max_size=3))
def test_normalization_removes_separators_and_case(code, separator):
    assert normalize_code(separator.join(code.lower())) == code
