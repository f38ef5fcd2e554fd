"""Respells words by sound, so that a recognizer's or a writer's spelling does not matter."""

import re
from functools import lru_cache

from rapidfuzz.distance import Indel

from ai_fill.pipeline.context import Locale

COARSE_WEIGHT = 0.4
MAX_INEXACT_SIMILARITY = 0.95

# Regular expressions with their replacements ("pattern>replacement"), applied in order.
_SPELLING_RULES: dict[Locale, str] = {
    "pt-BR": (
        "ph>f th>t y>i w>v ^u(?=[aeio])>v (?:s?c|s)h(?!r)>x lh>li nh>ni h> ^ex(?=[pt])>es cao$>sao ao$>on ng(?=t)>n [sx]?c(?=[ei])>s qu(?=[ei])>k [cq]>k g(?=[ei])>j gu(?=[ei])>g z>s ^[ei]s(?=[^aeiou])>s m(?![aeiou])>n l(?![aeioul])>u oo>u e(?:e|(?=[ao]))>i ou>o ei>e (?<=[tdkpgf])[ei]$> e$>i o$>u"
    ),
    "en": (
        "ph>f ^kn>n ^wr>r wh>w eigh>ey igh>i gh>g ck>k [ts]ion>xn (?:t?ch|sh)(?!r)>x th>t c(?=[eiy])>s qu>kw [cq]>k d?g(?=[eiy])>j z>s (?<=.)h> (?<=..[^aeiou])e$> (?<=[aeiou][^aeiou])e(?=[^aeiourns][aeiou])> (?:ee|ie|ey|y)>i (?:oo|ew|ue)>u (?:o[aew]|aw|au)>o (?:ai|ei)>a (?<=...)[aeiou](?=[rnl]$)>"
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


@lru_cache(maxsize=65_536)
def encode_coarsely(sound: str) -> str:
    """Return `sound` with one letter for all vowels, and one for each pair of similar consonants."""
    return re.sub("[aeiou]+", "a", sound).translate(_SIMILAR_CONSONANTS)


def compare_sounds(first: str, second: str) -> float:
    """Return the similarity of two encoded sounds, from 0 to 1. Only homophones have 1."""
    if first == second:
        return 1.0
    similarity = Indel.normalized_similarity(first, second)
    coarse_similarity = Indel.normalized_similarity(encode_coarsely(first), encode_coarsely(second))
    blend = similarity + COARSE_WEIGHT * max(coarse_similarity - similarity, 0)
    return min(blend, MAX_INEXACT_SIMILARITY)
