"""Reads a text box as words, each with ranked alternatives."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from rapidfuzz.distance import Levenshtein

from ai_fill.pipeline.vision.ctc import Probabilities, decode_beam, decode_greedy, score_texts
from ai_fill.pipeline.vision.vocabulary import Vocabulary

# Added to the log probability of an alternative whose words are all in the vocabulary.
VOCABULARY_BONUS = 2.0


@dataclass(frozen=True, slots=True)
class Word:
    """The text between two certain spaces. An alternative may contain an uncertain space."""

    # Text to probability, most probable first. The probabilities sum to 1.
    alternatives: dict[str, float]

    @property
    def text(self) -> str:
        return next(iter(self.alternatives))


def decode_words(readings: Sequence[Probabilities], vocabulary: Vocabulary) -> list[Word]:
    """Combine `readings`, the recognizer's outputs for several crops of one line."""
    words = (_rank_alternatives(segments, vocabulary) for segments in _split_readings(readings))
    return [word for word in words if word.text]


def join_words(words: Sequence[Word]) -> str:
    return " ".join(word.text for word in words)


def _split_readings(readings: Sequence[Probabilities]) -> list[tuple[Probabilities, ...]]:
    """Split `readings` at the spaces that all of them contain, into one tuple for each word."""
    space_frames = [_align_spaces(readings[0], reading) for reading in readings]
    shared_indices = sorted(set(space_frames[0]).intersection(*space_frames))
    segments = []
    for reading, frames in zip(readings, space_frames, strict=True):
        boundaries = [0, *(frames[index] for index in shared_indices), len(reading)]
        segments.append([reading[start:end] for start, end in pairwise(boundaries)])
    return list(zip(*segments, strict=True))


def _align_spaces(reference: Probabilities, reading: Probabilities) -> dict[int, int]:
    """Map the index of each space in the text of `reference` to its frame in `reading`."""
    reference_text = "".join(character.text for character in decode_greedy(reference))
    characters = decode_greedy(reading)
    edits = Levenshtein.editops(reference_text, "".join(each.text for each in characters))
    return {
        block.a + offset: characters[block.b + offset].frame_index
        for block in edits.as_matching_blocks()
        for offset in range(block.size)
        if reference_text[block.a + offset] == " "
    }


def _rank_alternatives(segments: Sequence[Probabilities], vocabulary: Vocabulary) -> Word:
    texts = list(dict.fromkeys(text for segment in segments for text in decode_beam(segment)))
    scores = np.mean([score_texts(segment, texts) for segment in segments], axis=0)
    scores += [VOCABULARY_BONUS * vocabulary.has_words(text) for text in texts]
    weights = np.exp(scores - scores.max())
    probabilities: dict[str, float] = defaultdict(float)
    for text, probability in zip(texts, (weights / weights.sum()).tolist(), strict=True):
        probabilities[" ".join(text.split())] += probability
    return Word(dict(sorted(probabilities.items(), key=lambda entry: entry[1], reverse=True)))
