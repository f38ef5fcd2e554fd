"""Respells words by sound, so that a recognizer's or a writer's spelling does not matter."""

import re
from functools import lru_cache

from ai_fill.pipeline.context import Locale

_SPELLING_RULES: dict[Locale, str] = {
    "pt-BR": (
        "ph>f th>t y>i w>v [cs]h(?!r)>x lh>li nh>ni h> [sx]?c(?=[ei])>s qu(?=[ei])>k [cq]>k "
        "g(?=[ei])>j gu(?=[ei])>g z>s ^[ei]s(?=[^aeiou])>s m(?![aeiou])>n l(?![aeioul])>u "
        "ou>o ei>e (?<=[tdkpgf])[ei]$> e$>i o$>u"
    ),
    "en": (
        "ph>f ^kn>n ^wr>r wh>w eigh>ey igh>i gh>g ck>k [ts]ion>xn (?:t?ch|sh)(?!r)>x th>t "
        "c(?=[eiy])>s qu>kw [cq]>k d?g(?=[eiy])>j z>s (?<=.)h> (?<=..[^aeiou])e$> "
        "(?:ee|ie|ey|y)>i (?:oo|ew|ue)>u (?:ai|ei)>a (?:oa|ow|aw|au)>o [aeiou]r$>r"
    ),
}
_COMPILED_RULES = {
    locale: [
        (re.compile(rule.rpartition(">")[0]), rule.rpartition(">")[2]) for rule in rules.split()
    ]
    for locale, rules in _SPELLING_RULES.items()
}
_SIMILAR_CONSONANTS = str.maketrans("bdgvjm", "ptkfxn")


@lru_cache(maxsize=65_536)
def encode_sound(word: str, locale: Locale) -> str:
    for pattern, replacement in _COMPILED_RULES[locale]:
        word = pattern.sub(replacement, word)
    return re.sub(r"(.)\1+", r"\1", word.replace("gn", "n") if locale == "en" else word)


def encode_consonants(sound: str) -> str:
    """Return a coarser key than `sound`: no vowels, and one letter for similar consonants."""
    return re.sub("[aeiou]", "", sound).translate(_SIMILAR_CONSONANTS)
