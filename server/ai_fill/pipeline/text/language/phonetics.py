"""Respells words by sound, so that a recognizer's or a writer's spelling does not matter."""

import re
from functools import cache, lru_cache

from rapidfuzz.distance import Indel

from ai_fill.pipeline.context import Locale

COARSE_WEIGHT = 0.4
MAX_INEXACT_SIMILARITY = 0.95

# Groups of "pattern>replacement" rules, applied in order.
_SPELLING_RULES: dict[Locale, tuple[str, ...]] = {
    "pt-BR": (
        "ph>f th>t y>i w>v ^u(?=[aeio])>v ng(?=t)>n oo>u",  # foreign spellings
        "(?:s?c|s)h(?!r)>x lh>li nh>ni h>",  # digraphs and the silent h
        "^ex(?=[pt])>es cao$>sao [sx]?c(?=[ei])>s z>s",  # spellings of /s/
        "qu(?=[ei])>k [cq]>k g(?=[ei])>j gu(?=[ei])>g",  # hard and soft c and g
        "ao$>on m(?![aeiou])>n l(?![aeioul])>u",  # syllable endings
        "e(?:e|(?=[ao]))>i ou>o ei>e",  # diphthongs
        "^[ei]s(?=[^aeiou])>s (?<=[tdkpgf])[ei]$>",  # added vowels: "esplite"
        "e$>i o$>u",  # unstressed final vowels
    ),
    "en": (
        "ph>f ^kn>n ^wr>r wh>w eigh>ey igh>i gh>g ck>k gn>n x>ks all$>ol",  # silent letters
        "[ts]ion>xn (?:[st]?ch|sh)(?!r)>x th>t",  # digraphs
        "c(?=[eiy])>s qu>kw [cq]>k d?g(?=[eiy])>j z>s (?<=.)h>",  # hard and soft c and g
        "(?<=..[^aeiou])e$> (?<=[aeiou][^aeiou])e(?=[^aeiourns][aeiou])>",  # the silent e
        "(?:ee|ie|ey|y)>i (?:oo|ew|ue)>u (?:o[aew]|aw|au)>o (?:ai|ei)>a",  # long vowels
        "(?<=...)[aeiou](?=[rnl]$)>",  # unstressed final syllables
    ),
}
# How a Brazilian says an English word, in Portuguese spelling: "power" as "pauer".
_LOANWORD_RULES = (
    "^h>r ^re>ri ware$>uer ing$>in all>ol igh>ai",
    "ou(?=ch)>a ow>au ea>i u(?=[^aeiou]{2}|[^aeiou]$)>a",
    r"i([^aeiou])e$>ai\1 a([^aeiou])e$>ei\1 ay>ei",
)
_LOANWORD_PATTERN = re.compile("[kwy]|oo|ee|ll|[pst]h|(?:ch|[bcdfgpt])$")
_SIMILAR_CONSONANTS = str.maketrans("bdgvjm", "ptkfxn")


@lru_cache(maxsize=65_536)
def encode_sound(word: str, locale: Locale) -> str:
    return re.sub(r"(.)\1+", r"\1", _apply_rules(word, _SPELLING_RULES[locale]))


@lru_cache(maxsize=65_536)
def list_pronunciations(term: str, locale: Locale) -> frozenset[str]:
    spellings = {term}
    if locale == "en":
        spellings.update((term.replace("ea", "ee"), term.replace("ger", "gur")))  # "shear", "auger"
    else:
        # A term has lost its cedilla, so its "c" may be an /s/: "aco".
        spellings.add(re.sub("(?<=[aeiounlr])c(?=[aou])", "s", term))
        if _LOANWORD_PATTERN.search(term):
            spellings.add(_apply_rules(term, _LOANWORD_RULES))
    return frozenset(encode_sound(spelling, locale) for spelling in spellings)


def compare_word_to_term(word: str, term: str, locale: Locale) -> float:
    sound = encode_sound(word, locale)
    return max(compare_sounds(sound, other) for other in list_pronunciations(term, locale))


@lru_cache(maxsize=65_536)
def encode_coarsely(sound: str) -> str:
    """Return `sound` with one letter for all vowels, and one for similar consonants."""
    return re.sub("[aeiou]+", "a", sound).translate(_SIMILAR_CONSONANTS)


def compare_sounds(first: str, second: str) -> float:
    """Return the similarity of two encoded sounds, from 0 to 1. Only homophones have 1."""
    if first == second:
        return 1.0
    similarity = Indel.normalized_similarity(first, second)
    coarse_similarity = Indel.normalized_similarity(encode_coarsely(first), encode_coarsely(second))
    blend = similarity + COARSE_WEIGHT * max(coarse_similarity - similarity, 0)
    return min(blend, MAX_INEXACT_SIMILARITY)


def _apply_rules(word: str, groups: tuple[str, ...]) -> str:
    for pattern, replacement in _compile_rules(groups):
        word = pattern.sub(replacement, word)
    return word


@cache
def _compile_rules(groups: tuple[str, ...]) -> list[tuple[re.Pattern[str], str]]:
    rules = (rule.rpartition(">") for group in groups for rule in group.split())
    return [(re.compile(pattern), replacement) for pattern, _, replacement in rules]
