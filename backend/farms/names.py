"""Name rules. They must agree with the app's src/domain/names.js."""

import re
import unicodedata
from collections.abc import Container

from farms.limits import MAX_NAME_LENGTH

# JavaScript's \s. Python's lacks U+FEFF, and adds U+001C to U+001F and U+0085.
WHITE_SPACE = re.compile(r"[\t-\r \xa0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]+")


def normalize_name(name: str) -> str:
    return WHITE_SPACE.sub(" ", unicodedata.normalize("NFC", name)).strip(" ")


def get_name_key(name: str) -> str:
    return normalize_name(name).lower()


def find_free_name(name: str, taken_keys: Container[str | None]) -> str:
    """Return `name`, or `name` with the first free suffix " (n)", truncated to fit."""
    candidate = name
    number = 1
    while get_name_key(candidate) in taken_keys:
        number += 1
        suffix = f" ({number})"
        candidate = name[: MAX_NAME_LENGTH - len(suffix)].rstrip(" ") + suffix
    return candidate
