import pytest
from hypothesis import given
from hypothesis import strategies as st

from farms.limits import MAX_NAME_LENGTH
from farms.names import find_free_name, get_name_key, normalize_name
from testing.records import VALIDATION_CASES


@pytest.mark.parametrize("case", VALIDATION_CASES["nameKeys"], ids=lambda case: case["description"])
def test_get_name_key_matches_shared_case(case):
    assert get_name_key(case["name"]) == case["key"]


def test_find_free_name_skips_taken_suffixes():
    assert find_free_name("Block 7", {"block 7", "block 7 (2)", "block 7 (4)"}) == "Block 7 (3)"


def test_find_free_name_truncates_by_code_point():
    assert find_free_name("🌾" * 60, {"🌾" * 60}) == "🌾" * 56 + " (2)"


@given(st.text("aÉ 🌾", min_size=50, max_size=MAX_NAME_LENGTH).map(normalize_name).filter(bool))
def test_find_free_name_returns_valid_name(name):
    free_name = find_free_name(name, {get_name_key(name)})

    assert free_name == normalize_name(free_name)[:MAX_NAME_LENGTH]
