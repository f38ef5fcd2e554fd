"""Spelling normalization and inflection."""

import re
import unicodedata
from functools import lru_cache

from ai_fill.pipeline.context import Locale

MIN_INFLECTED_LENGTH = 4

_PLURAL_RULES: dict[Locale, tuple[tuple[str, str], ...]] = {
    "pt-BR": (
        (r"[oa]es$", "ao"),
        (r"(?<=..[aeo])is$", "l"),
        (r"ns$", "m"),
        (r"(?<=[aeiou][rz])es$", ""),
        (r"(?<!s)s$", ""),
    ),
    "en": ((r"(?<=..)ies$", "y"), (r"(ch|sh|x|ss)es$", r"\1"), (r"(?<![su])s$", "")),
}
_VERB_ENDINGS: dict[Locale, str] = {
    "pt-BR": r"..(ou|ei|[aei]ndo|[aei]ram|[aei]mos|ava|mente|[ai]r|eu|iu)$",
    "en": r"...(ed|ing|ly)$",
}
_NOUN_DERIVATIONS: dict[Locale, tuple[str, tuple[str, ...]]] = {
    "pt-BR": (r"(?<=....)([aei]r|ei|ou|a)$", ("amento", "imento", "acao", "agem")),
    "en": (r"(?<=....)(ed|ing|e)?$", ("ing", "ion", "ation", "ment", "al")),
}
_PORTUGUESE_ENDINGS = {
    "ar": ("ar", "a", "ei", "ou", "ando", "ado", "ada", "amos", "aram", "e", "em"),
    "er": ("er", "e", "i", "eu", "endo", "ido", "ida", "emos", "eram"),
    "ir": ("ir", "e", "i", "iu", "indo", "ido", "ida", "imos", "iram"),
}


def fold_text(text: str) -> str:
    """Return `text` in lower case without accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def singularize_word(word: str, locale: Locale) -> str:
    if len(word) < MIN_INFLECTED_LENGTH or not word.endswith("s"):
        return word
    for pattern, replacement in _PLURAL_RULES[locale]:
        singular, count = re.subn(pattern, replacement, word)
        if count:
            return singular
    return word


@lru_cache(maxsize=65_536)
def stem_noun(word: str, locale: Locale) -> str:
    """Remove number and, in Portuguese, the diminutive and the gender of long words."""
    singular = singularize_word(word, locale)
    if locale == "en":
        return singular
    plain = re.sub(r"(?<=...)(?:zinh[oa]|inh([oa]))$", r"\1", singular)
    return re.sub(r"(?<=.{5})[ao]$", "o", plain)


def conjugate_verb(infinitive: str, locale: Locale) -> list[str]:
    """Return the regular forms of `infinitive`. Forms that do not exist are harmless."""
    if locale == "en":
        root = infinitive.removesuffix("e")
        roots = (root, root + root[-1])
        return [
            infinitive,
            infinitive + "s",
            *(stem + ending for stem in roots for ending in ("ed", "ing")),
        ]
    root, conjugation = infinitive[:-2], infinitive[-2:]
    forms = [root + ending for ending in _PORTUGUESE_ENDINGS[conjugation]]
    return [re.sub(r"g(ei?)$", r"gu\1", re.sub(r"c(e[im]?)$", r"qu\1", form)) for form in forms]


def has_verb_ending(word: str, locale: Locale) -> bool:
    """Guess whether a word that no list has is a verb or an adverb."""
    return re.search(_VERB_ENDINGS[locale], word) is not None


def derive_nouns(verb: str, locale: Locale) -> list[str]:
    """Return the nouns that an unlisted verb may have: "engraxamento" for "engraxar"."""
    ending, suffixes = _NOUN_DERIVATIONS[locale]
    root, count = re.subn(ending, "", verb)
    return [root + suffix for suffix in suffixes] if count else []
