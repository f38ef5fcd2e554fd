"""Turns the recognizer's probabilities into plate numbers."""

import re
import string
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import chain, product
from math import prod
from statistics import fmean

import numpy as np

from ai_fill.pipeline.text.index import MatchIndex, normalize_identifier
from ai_fill.pipeline.text.language.morphology import fold_text
from ai_fill.pipeline.vision.ctc import (
    ALPHABET,
    BLANK_INDEX,
    INDEX_BY_CHARACTER,
    Probabilities,
    decode_beam,
)

# L is a letter and D is a digit.
OLD_FORMAT = "LLLDDDD"
MERCOSUL_FORMAT = "LLLDLDD"
PLATE_LENGTH = len(OLD_FORMAT)
CERTAIN_PROBABILITY = 0.98

# The weight of a character that was read where the format needs the other class.
LOOK_ALIKE_WEIGHTS = {
    ("O", "0"): 0.8,
    ("I", "1"): 0.8,
    ("D", "0"): 0.1,
    ("Q", "0"): 0.1,
    ("Z", "2"): 0.2,
    ("S", "5"): 0.2,
    ("B", "8"): 0.2,
    ("G", "6"): 0.2,
    ("A", "4"): 0.1,
    ("C", "0"): 0.05,
    ("U", "0"): 0.05,
    ("T", "7"): 0.05,
    ("Z", "7"): 0.05,
    ("T", "1"): 0.02,
    ("L", "1"): 0.02,
    ("J", "1"): 0.02,
}
# The weight of dropping a first or last character, which may be a screw or the frame.
EXTRA_CHARACTER_WEIGHT = 0.1
# How much more probable a plate of the workspace is than an unknown plate that looks the same.
KNOWN_PLATE_WEIGHT = 100
MIN_PLATE_SCORE = 0.025
OLD_FORMAT_WEIGHT_WITH_BAND = 0.08
MERCOSUL_FORMAT_WEIGHT_WITHOUT_BAND = 0.5

# Upper case letters and at least two digits, in up to four groups.
FOREIGN_PLATE = re.compile(r"(?=.*[A-Z])(?=.*\d.*\d)[A-Z\d]+(?:[-.: ]+[A-Z\d]+){0,3}")
FOREIGN_WEIGHT_IN_BRAZIL = 0.03
FOREIGN_PLATE_LENGTHS = range(6, 11)
# A price, a percentage, or a word that precedes or follows a number on signs.
SIGN_TEXT = re.compile(
    r"\b(?:ANO|APT|APTO|ATE|BAY|BOX|CEP|EST|EXIT|FAX|FONE|GATE|HRS|HWY|ISO|KM|LOJA|LOT|LOTE|MAX"
    r"|MIN|MPH|OFF|OPEN|PISO|ROOM|RUA|SALA|SALE|TEL|UNIT|VAGA|ZONE)(?:[.:]? |\d*$)"
    r"|R\$|^\$|%|\d[.,]\d\d$"
)

ZERO_IN_WORD = re.compile(r"(?<=[A-Z])0(?=[A-Z0]* )")
LONG_WORD = re.compile(r"[A-Za-z]{5}")
# A Mercosul plate whose 0 and 1 were read as letters resembles a word.
MERCOSUL_AS_LETTERS = re.compile(r"(?:BR ?)?\w{3} ?[\dOI][A-Z01][\dOI]{2}")

# Maps the cases and accents of a letter to its capital, and separators to the blank.
_FOLDED_INDICES = [
    INDEX_BY_CHARACTER.get(normalize_identifier(fold_text(character)), BLANK_INDEX)
    for character in ALPHABET
]


def decode_identifiers(readings: Iterable[Probabilities]) -> dict[str, float]:
    """Return texts of upper case letters and digits, with their mean probability in `readings`.

    It consumes `readings` only until one of them leaves no doubt.
    """
    beams = []
    for reading in readings:
        folded = np.zeros_like(reading)
        np.add.at(folded.T, _FOLDED_INDICES, reading.T)
        beams.append(decode_beam(folded))
        if max(beams[-1].values()) >= CERTAIN_PROBABILITY:
            break
    return {text: fmean(beam.get(text, 0) for beam in beams) for text in chain(*beams)}


def score_brazilian_plates(identifiers: dict[str, float], *, has_band: bool) -> dict[str, float]:
    """Return the Brazilian plates that `identifiers` may stand for, with scores from 0 to 1.

    `has_band` tells that the plate has the Mercosul band, so that its fifth character is a letter.
    """
    format_weights = {
        OLD_FORMAT: OLD_FORMAT_WEIGHT_WITH_BAND if has_band else 1,
        MERCOSUL_FORMAT: 1 if has_band else MERCOSUL_FORMAT_WEIGHT_WITHOUT_BAND,
    }
    scores: dict[str, float] = defaultdict(float)
    for identifier, probability in identifiers.items():
        for (text, trim_weight), plate_format in product(_trim_text(identifier), format_weights):
            for plate, weight in _apply_format(text, plate_format):
                scores[plate] += probability * trim_weight * format_weights[plate_format] * weight
    return scores


def add_foreign_plates(
    scores: dict[str, float], identifiers: dict[str, float], *, expects_brazilian: bool
) -> dict[str, float]:
    """Return `scores` with `identifiers` added as read."""
    weight = FOREIGN_WEIGHT_IN_BRAZIL if expects_brazilian else 1
    return scores | {
        text: max(weight * probability, scores.get(text, 0))
        for text, probability in identifiers.items()
    }


def choose_plate(scores: dict[str, float], index: MatchIndex) -> tuple[str, float]:
    """Return the best of `scores` with its score, favoring the plates of the workspace."""
    weighted_scores = (
        (number, score * KNOWN_PLATE_WEIGHT if index.find_asset_by_plate(number) else score)
        for number, score in scores.items()
    )
    return max(weighted_scores, key=lambda entry: entry[1], default=("", 0))


def is_sign_text(text: str) -> bool:
    has_long_word = LONG_WORD.search(text) and not MERCOSUL_AS_LETTERS.fullmatch(
        text.strip(string.punctuation)
    )
    return bool(has_long_word or SIGN_TEXT.search(ZERO_IN_WORD.sub("O", text)))


def is_foreign_plate(text: str) -> bool:
    return (
        len(normalize_identifier(text)) in FOREIGN_PLATE_LENGTHS
        and FOREIGN_PLATE.fullmatch(text.strip(string.punctuation + " ")) is not None
    )


def _trim_text(text: str) -> list[tuple[str, float]]:
    if len(text) == PLATE_LENGTH + len("BR"):
        # The country code is printed before the first line of a car's plate and the second line
        # of a motorcycle's.
        text = re.sub(r"^(...)??BR", r"\1", text)
    if len(text) == PLATE_LENGTH + 1:
        return [(text[1:], EXTRA_CHARACTER_WEIGHT), (text[:-1], EXTRA_CHARACTER_WEIGHT)]
    return [(text, 1)] if len(text) == PLATE_LENGTH else []


def _apply_format(text: str, plate_format: str) -> Iterator[tuple[str, float]]:
    for choices in product(*map(_list_substitutes, text, plate_format)):
        yield "".join(character for character, _ in choices), prod(weight for _, weight in choices)


def _list_substitutes(character: str, character_class: str) -> list[tuple[str, float]]:
    if character.isdigit() == (character_class == "D"):
        return [(character, 1)]
    return [
        (digit if character == letter else letter, weight)
        for (letter, digit), weight in LOOK_ALIKE_WEIGHTS.items()
        if character in (letter, digit)
    ]
