"""Factors each printed glyph into a base class, two marks and an optional Han character."""

import string
import unicodedata
from functools import cache
from typing import NamedTuple


def expand_range(first: str, last: str) -> str:
    return "".join(map(chr, range(ord(first), ord(last) + 1)))


def remove_composed(characters: str) -> str:
    return "".join(c for c in characters if unicodedata.is_normalized("NFD", c))


HAN_BASE = "漢"
"""The base class of every Han character."""
RAISED_MARK = "\u1dc4"
"""Follows a glyph that is printed as a superscript."""

BASES = [
    "",
    HAN_BASE,
    *" " + string.digits + string.ascii_letters + "ßæÆœŒøØđĐı",
    *"!\"#$%&'()*+,-./:;<=>?@[]|~¡¿«»°½¼¾·×€£¥¢₩₫₺₽฿₹₸、。「」【】々〆ー",
    *remove_composed(expand_range("А", "я")),
    *(expand_range("Α", "Ρ") + expand_range("Σ", "Ω") + expand_range("α", "ω")),
    *(expand_range("ก", "ะ") + "าเแโใไๆ"),
    *remove_composed(expand_range("ぁ", "ん") + expand_range("ァ", "ヶ")),
    *expand_range("\u1100", "\u1112"),
]
INNER_MARKS = [
    "",
    *"\u0302\u0306\u0307\u0308\u030a\u031b\u0327\u3099\u309a",
    *("\u0e31\u0e47\u0e4d" + expand_range("\u0e34", "\u0e39")),
    *expand_range("\u1161", "\u1175"),
]
"""Letter modifiers, kana voicing marks, Thai vowel signs and Hangul vowels."""
OUTER_MARKS = [
    "",
    RAISED_MARK,
    *"\u0300\u0301\u0303\u0309\u0323",
    *expand_range("\u0e48", "\u0e4c"),
    *expand_range("\u11a8", "\u11c2"),
]
"""Accents, tone marks and Hangul final consonants."""


class Glyph(NamedTuple):
    base: int
    inner_mark: int
    outer_mark: int


def is_han(character: str) -> bool:
    return "\u3400" <= character <= "\u9fff" or character == "〇"


def split_clusters(text: str) -> list[str]:
    """Splits `text` into characters with their combining marks. Thai SARA AM becomes two parts."""
    clusters: list[str] = []
    for character in text.replace("\u0e33", "\u0e4d\u0e32"):
        if clusters and unicodedata.category(character) == "Mn":
            clusters[-1] += character
        else:
            clusters.append(character)
    return clusters


@cache
def encode_cluster(cluster: str) -> Glyph | None:
    """Returns the class indices of `cluster`, or None if the alphabet cannot express it."""
    if is_han(cluster[0]):
        return Glyph(BASES.index(HAN_BASE), 0, 0)
    base, *marks = unicodedata.normalize("NFD", cluster)
    inner = [INNER_MARKS.index(mark) for mark in marks if mark in INNER_MARKS]
    outer = [OUTER_MARKS.index(mark) for mark in marks if mark in OUTER_MARKS]
    if base not in BASES or len(inner) > 1 or len(outer) > 1 or len(inner + outer) < len(marks):
        return None
    return Glyph(BASES.index(base), sum(inner), sum(outer))


def is_encodable(text: str) -> bool:
    return all(encode_cluster(cluster) for cluster in split_clusters(text))
