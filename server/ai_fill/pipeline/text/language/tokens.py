"""Splits text into words and numbers. Punctuation becomes a property of the next token."""

import re
from collections.abc import Collection
from dataclasses import dataclass, replace
from decimal import Decimal
from enum import IntEnum

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.morphology import fold_text, has_verb_ending, singularize_word
from ai_fill.pipeline.text.language.tags import Tag

MAX_NUMBER_LENGTH = 20
FRACTION_PRECISION = Decimal("0.001")

_LETTER = r"(?:[^\W\d_ºª]|[\u0300-\u036f])"
_TOKEN_PATTERN = re.compile(
    rf"""
    (?P<symbol>(?:\bR)?\$|[%+&×@]|(?<=[0-9])["”]|(?<=\w)['’]s\b)
    | (?P<misread>\b(?:{_LETTER}+[01]|0){_LETTER}{{3,}}\b|\b{_LETTER}{{3,}}[01]{_LETTER}+\b)
    | (?P<fraction>(?<![0-9/])(?:[1-9][-.\ ](?=1/2))?(?:1/[2348]|3/[48]|[57]/8|[357]/16)(?![0-9/]))
    | (?P<number>[0-9]+(?:[.,][0-9]+)*)
    | (?P<word>(?:\bo['’])?{_LETTER}+(?:['’](?:t|ll|re|ve|m|d)\b)?)
    """,
    re.VERBOSE | re.IGNORECASE,
)
_SYMBOL_WORDS = {"r$": "$", "×": "x", "”": '"', "’s": "'s"}
_MISREAD_LETTERS = str.maketrans("01", "oi")


class Boundary(IntEnum):
    NONE = 0
    PHRASE = 1
    SENTENCE = 2
    LINE = 3


@dataclass(frozen=True, slots=True, kw_only=True)
class Token:
    text: str
    # The stem of a word, or the canonical digits of a number.
    term: str
    start: int
    end: int
    tags: frozenset[Tag] = frozenset()
    value: Decimal | None = None
    # The punctuation between the previous token and this one.
    boundary: Boundary = Boundary.NONE
    # True when no space precedes the token, as for "W" and "30" in "5W-30".
    is_attached: bool = False
    is_capitalized: bool = False
    is_plural: bool = False
    # True for an unlisted word in lower case that ends as a verb does.
    may_be_verb: bool = False
    # True for a number that OCR marked with a trailing "?", or that has two likely readings.
    is_doubtful: bool = False

    @property
    def is_number(self) -> bool:
        return self.value is not None

    @property
    def name_term(self) -> str:
        """The term in a proper name, which is not stemmed: Renata is not Renato."""
        return self.term if self.is_number else self.text

    @property
    def is_spoken_number(self) -> bool:
        return self.is_number and not self.text[0].isdigit()

    @property
    def has_cents(self) -> bool:
        return self.is_number and self.text[-3:-2] in (",", ".")

    @property
    def is_letter(self) -> bool:
        return len(self.text) == 1 and self.text.isalpha()

    @property
    def is_code_letter(self) -> bool:
        """Tell whether this is a single letter that is not also a word, as "a" and "e" are."""
        return self.is_letter and self.text not in "aeio"

    @property
    def is_unknown(self) -> bool:
        return not self.tags and not self.is_number

    def has_any(self, tags: Collection[Tag]) -> bool:
        return not self.tags.isdisjoint(tags)


class Tokens(list[Token]):
    _OUT_OF_RANGE = Token(
        text="", term="", start=0, end=0, tags=frozenset({Tag.COMMON}), boundary=Boundary.LINE
    )

    def get(self, index: int) -> Token:
        """Return the token at `index`, or an empty one when `index` is out of range."""
        return self[index] if 0 <= index < len(self) else self._OUT_OF_RANGE

    def get_continuation(self, index: int) -> Token:
        """Return the token at `index`, or an empty one when punctuation precedes it."""
        token = self.get(index)
        return self._OUT_OF_RANGE if token.boundary else token

    def has_recent(self, index: int, count: int, tags: Collection[Tag]) -> bool:
        """Tell whether one of the `count` tokens before `index` has one of `tags`."""
        return any(token.has_any(tags) for token in self[max(index - count, 0) : index])

    def get_preceding(self, index: int) -> Token:
        """Return the token before `index`, or an empty one when punctuation separates them."""
        return self._OUT_OF_RANGE if self.get(index).boundary else self.get(index - 1)


def tokenize_text(text: str, lexicon: Lexicon) -> Tokens:
    tokens = Tokens()
    for match in _TOKEN_PATTERN.finditer(text):
        word, value = _read_match(match)
        if not word:
            continue
        previous = tokens.get(len(tokens) - 1)
        gap = text[previous.end : match.start()]
        term = lexicon.stem_word(word) if value is None else format_number(value)
        singular = singularize_word(word, lexicon.locale)
        tags = lexicon.get_tags((word,), (term,)) or lexicon.get_plural_tags(singular)
        token = Token(
            text=word,
            term=term,
            start=match.start(),
            end=match.end(),
            tags=tags,
            value=value,
            boundary=_classify_gap(gap, previous) if tokens else Boundary.LINE,
            is_attached=bool(tokens) and gap in ("", "-", "/"),
            is_capitalized=match.group()[0].isupper(),
            is_plural=singular != word,
            may_be_verb=not tags
            and not previous.has_any((Tag.CONTRACTION, Tag.TITLE))
            and match.group().islower()
            and has_verb_ending(word, lexicon.locale),
            is_doubtful=value is not None and text.startswith("?", match.end()),
        )
        tokens.append(token)
    return tokens


def rewrite_token(token: Token, word: str, lexicon: Lexicon) -> Token:
    tags = lexicon.get_word_tags(word)
    return replace(token, text=word, term=lexicon.stem_word(word), tags=tags, may_be_verb=False)


def format_number(value: Decimal) -> str:
    return f"{value.normalize():f}"


def _read_match(match: re.Match[str]) -> tuple[str, Decimal | None]:
    word = fold_text(match.group())
    match match.lastgroup:
        case "symbol":
            return _SYMBOL_WORDS.get(word, word), None
        case "misread":
            return word.translate(_MISREAD_LETTERS), None
        case "fraction":
            *whole, numerator, denominator = map(Decimal, re.findall(r"\d+", word))
            return word, (sum(whole) + numerator / denominator).quantize(FRACTION_PRECISION)
        case "number":
            return word, _parse_digits(word)
        case _:
            return re.sub(r"[\W\d]", "", word), None


def _parse_digits(digits: str) -> Decimal | None:
    """Parse either convention: a separator before exactly three digits groups thousands."""
    match = re.fullmatch(r"([1-9]\d{0,2}(?:[.,]\d{3})+|\d+)(?:[.,](\d{1,3}))?", digits)
    if match is None or len(digits) > MAX_NUMBER_LENGTH:
        return None
    return Decimal(f"{re.sub('[.,]', '', match[1])}.{match[2] or 0}")


def _classify_gap(gap: str, previous: Token) -> Boundary:
    if "\n" in gap:
        return Boundary.LINE
    if Tag.OF in previous.tags:
        return Boundary.NONE
    if previous.is_letter or previous.has_any((Tag.ABBREVIATION, Tag.TITLE)):
        gap = gap if previous.is_attached else gap.removeprefix(".")
    if gap in ("-", "/") or not gap.strip(" \t\xa0'’\"“”/#*_ºª°"):
        return Boundary.NONE
    is_sentence_end = re.search(r"[!?;]|(?<!\.)\.(?!\.)", gap)
    return Boundary.SENTENCE if is_sentence_end else Boundary.PHRASE
