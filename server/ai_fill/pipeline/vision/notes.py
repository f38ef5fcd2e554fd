"""Prepares a written request for the parser."""

import re
from collections import defaultdict
from collections.abc import Sequence

from ai_fill.pipeline.text.index import normalize_identifier
from ai_fill.pipeline.text.language.tags import PREPOSITION_TAGS, Tag
from ai_fill.pipeline.vision.amounts import repair_amounts
from ai_fill.pipeline.vision.document import Document
from ai_fill.pipeline.vision.plate_grammar import (
    MIN_PLATE_SCORE,
    choose_plate,
    score_brazilian_plates,
)
from ai_fill.pipeline.vision.vocabulary import Vocabulary
from ai_fill.pipeline.vision.words import Word

LINE_BREAK = re.compile(r"\b(?P<before>[^\W\dA-Z]|[^\W\d]{2,})\n(?=(?P<after>[^\W\d]+)(?![\w:]))")
INCOMPLETE_PHRASE_TAGS = PREPOSITION_TAGS | {Tag.ARTICLE}
PLATE_WORD = re.compile(r"(?=.*\d)\S{7,9}")
MISREAD_QUANTITIES = {"Zx": "2x", "zx": "2x", "lx": "1x", "Ix": "1x"}


def format_note(document: Document, vocabulary: Vocabulary) -> str:
    """Return the text of `document` with its quantities, plates and amounts repaired."""
    rows = ([_repair_word(word, vocabulary) for word in row] for row in document.rows)
    text = repair_amounts([_repair_plates(row, vocabulary) for row in rows])
    return _join_wrapped_rows(text, vocabulary)


def _join_wrapped_rows(text: str, vocabulary: Vocabulary) -> str:
    """Remove each line break inside a phrase, since the parser ends an item at a line break."""

    def choose_separator(line_break: re.Match[str]) -> str:
        is_inside_phrase = not INCOMPLETE_PHRASE_TAGS.isdisjoint(
            vocabulary.collect_tags(line_break["before"])
        ) or Tag.OF in vocabulary.collect_tags(line_break["after"])
        return line_break["before"] + (" " if is_inside_phrase else "\n")

    return LINE_BREAK.sub(choose_separator, text)


def _repair_word(word: Word, vocabulary: Vocabulary) -> Word:
    """Repair the digit of a quantity such as "2x", and an accent that was read as an apostrophe."""
    if word.text in MISREAD_QUANTITIES:
        return Word({MISREAD_QUANTITIES[word.text]: 1.0})
    if vocabulary.index.locale == "pt-BR" and "'" in word.text:
        text = word.text.replace("'", "")
        return Word({text: 1.0}) if vocabulary.has_words(text) else word
    return word


def _repair_plates(row: Sequence[Word], vocabulary: Vocabulary) -> list[Word]:
    """Apply the plate grammar to a word that follows "placa" or resembles a known plate."""
    words = list(row)
    for word_index, word in enumerate(row):
        if not PLATE_WORD.fullmatch(word.text):
            continue
        identifiers: dict[str, float] = defaultdict(float)
        for text, probability in word.alternatives.items():
            identifiers[normalize_identifier(text)] += probability
        scores = score_brazilian_plates(identifiers, has_band=False)
        number, score = choose_plate(scores, vocabulary.index)
        previous_text = row[word_index - 1].text if word_index else ""
        has_label = Tag.PLATE_LABEL in vocabulary.collect_tags(previous_text)
        is_expected = has_label and vocabulary.index.locale == "pt-BR"
        if score >= MIN_PLATE_SCORE and (
            is_expected or vocabulary.index.find_asset_by_plate(number)
        ):
            words[word_index] = Word({number: 1.0})
    return words
