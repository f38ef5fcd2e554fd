"""Reads the names of vehicles, devices and equipment, and compares their models."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise, takewhile

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.numbers import is_integer_between
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, FUNCTION_TAGS, NOUN_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens

MODEL_YEARS = (1950, 2050)
MAX_CODE_LETTERS = 3
MAX_COUNT_AFTER_MODEL = 6
MAX_COUNTED_WORDS = 3
MAX_PLATE_TOKENS = 4
MAX_LABEL_TOKENS = 10

BRAZILIAN_PLATE = re.compile(r"[A-Z]{3}\d[A-Z\d]\d\d")
_ENGINE_SIZE = re.compile(r"\d\.\d")


@dataclass(frozen=True, slots=True)
class Model:
    """The terms that identify a model: {"iphone", "13"}, with the variants {"pro"}."""

    terms: frozenset[str] = frozenset()
    variants: frozenset[str] = frozenset()
    # False for a make and a code, which may be a part's own: "Mouse Logitech M90".
    is_listed: bool = True

    def fits_asset(self, asset: "Model") -> bool:
        """Tell whether a part for this model, or list of models, fits `asset`."""
        has_number = any(term[0].isdigit() for term in self.terms)
        if has_number and self.variants != asset.variants:
            return False
        return self.terms <= asset.terms or bool(asset.terms and asset.terms <= self.terms)


def build_model(tokens: list[Token], lexicon: Lexicon) -> Model:
    terms, variants = set(), set()
    for token in tokens:
        is_generic = token.has_any(
            (Tag.MAKE, Tag.DEVICE, Tag.GENERIC_DEVICE, Tag.DESCRIPTOR, Tag.OF)
        )
        if Tag.MODEL_VARIANT in token.tags:
            variants.add(token.term)
        elif not is_generic and not is_integer_between(token, *MODEL_YEARS):
            # One term stands for all the names of a model: "PS" and "PlayStation".
            synonyms = lexicon.synonyms.get((token.term,), ())
            terms.add(
                min(
                    [
                        token.term,
                        *(
                            phrase[0]
                            for phrase in synonyms
                            if len(phrase) == 1 and not token.is_letter
                        ),
                    ]
                )
            )
    is_listed = any(token.has_any((Tag.MODEL, Tag.AMBIGUOUS_MODEL)) for token in tokens)
    return Model(frozenset(terms), frozenset(variants), is_listed)


def has_size(words: Iterable[Token]) -> bool:
    return any(number.is_number and Tag.SIZE_UNIT in unit.tags for number, unit in pairwise(words))


def find_label_end(tokens: Tokens, start: int) -> int:
    """Return the end of the models, codes, years and colors that continue a label at `start`."""
    end = start
    while end - start < MAX_LABEL_TOKENS and _continues_label(tokens, end):
        end += 1
    return end


def _continues_label(tokens: Tokens, index: int) -> bool:
    token, previous = tokens.get_continuation(index), tokens.get(index - 1)
    following = tokens.get_continuation(index + 1)
    if token.is_attached:
        return token.text.isalnum() or token.is_number
    if token.is_number:
        return _is_model_number(tokens, index)
    if Tag.MODEL_VARIANT in token.tags:
        # "Pro" is also a preposition: "iPhone 13 pro João".
        is_before_name = following.has_any((Tag.FIRST_NAME, Tag.TITLE, Tag.CUSTOMER_LABEL))
        return not (Tag.RECIPIENT in token.tags and is_before_name)
    if token.has_any(BRAND_TAGS):
        return True
    if Tag.DESCRIPTOR in token.tags:
        return not token.has_any(NOUN_TAGS)
    if Tag.AMBIGUOUS_MODEL in token.tags:
        return previous.has_any(BRAND_TAGS) and not (
            token.has_any(NOUN_TAGS) and following.has_any(NOUN_TAGS)
        )
    is_code = token.is_letter or (token.is_unknown and len(token.text) <= MAX_CODE_LETTERS)
    if token.has_any(FUNCTION_TAGS):
        is_series = previous.has_any((Tag.MAKE, Tag.AMBIGUOUS_MODEL)) or following.is_attached
        return is_code and is_series and following.is_number
    return (is_code and not opens_plate(tokens, index)) or (
        Tag.SIZE_UNIT in token.tags and previous.is_number
    )


def opens_plate(tokens: Tokens, index: int) -> bool:
    attached = takewhile(
        lambda token: token.is_attached, tokens[index + 1 : index + MAX_PLATE_TOKENS]
    )
    code = "".join(token.text for token in (tokens[index], *attached))
    return BRAZILIAN_PLATE.fullmatch(code.upper()) is not None


def _is_model_number(tokens: Tokens, index: int) -> bool:
    previous, token, following = (
        tokens[index - 1],
        tokens[index],
        tokens.get_continuation(index + 1),
    )
    if following.has_any((Tag.CURRENCY, Tag.UNIT, Tag.PERCENT, Tag.REMARK_UNIT)):
        return following.text == "$" and not previous.is_number
    if Tag.INDEFINITE in token.tags or token.has_cents or following.text == "x":
        return False
    if is_integer_between(token, *MODEL_YEARS) or _ENGINE_SIZE.fullmatch(token.text):
        return True
    if Tag.DEVICE in previous.tags and Tag.OF_THE in following.tags:  # "Split 12000 da Lúcia"
        return tokens.get(index + 2).has_any((Tag.FIRST_NAME, Tag.TITLE))
    if Tag.SIZE_UNIT in following.tags:
        return not tokens.get(index + 2).is_number and Tag.MODEL not in previous.tags
    return token.term.isdigit() and _takes_number(previous) and not _counts_next_item(tokens, index)


def _takes_number(word: Token) -> bool:
    if word.is_number:
        return word.is_spoken_number and is_integer_between(word, 1, 9)  # "F one fifty"
    is_series = word.is_letter or Tag.AMBIGUOUS_MODEL in word.tags
    return is_series or not word.has_any((Tag.DESCRIPTOR, Tag.DEVICE, Tag.SIZE_UNIT))


def _counts_next_item(tokens: Tokens, index: int) -> bool:
    """Tell "Civic two tie rods" from "PlayStation 5 HDMI port"."""
    previous, token = tokens[index - 1], tokens[index]
    if previous.is_letter or not is_integer_between(token, 0, MAX_COUNT_AFTER_MODEL):
        return False
    for position in range(index + 1, index + 1 + MAX_COUNTED_WORDS):
        word = tokens.get_continuation(position)
        if token.is_spoken_number and word.is_number and not word.is_spoken_number:
            return True  # A size follows the count: "Jetta four 205/55R16 tires".
        if not word.text or word.is_number or word.has_any(FUNCTION_TAGS):
            return word.text == "of" or Tag.POSSESSIVE in word.tags
        if word.is_plural:
            return True
    return False
