"""Decoding of the recognizer's output: CTC probabilities of shape (frame count, alphabet size)."""

import heapq
import string
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Probabilities = NDArray[np.float32]

BLANK_INDEX = 0
ACCENTED_LETTERS = "áàâãçéêíóôõúÁÀÂÃÇÉÊÍÓÔÕÚ"
# Index 0 stands for the CTC blank.
ALPHABET = f"\0 {string.digits}{string.ascii_letters}{ACCENTED_LETTERS}{string.punctuation}ºª°€£"
INDEX_BY_CHARACTER = {character: index for index, character in enumerate(ALPHABET)}

BEAM_WIDTH = 24
MIN_CHARACTER_PROBABILITY = 0.002


@dataclass(frozen=True, slots=True)
class Character:
    text: str
    confidence: float
    frame_index: int


def decode_greedy(probabilities: Probabilities) -> list[Character]:
    """Return the characters of the best path, each at the frame where it is most probable."""
    path = probabilities.argmax(axis=1)
    run_starts = np.flatnonzero(np.diff(path, prepend=-1))
    characters = []
    for start, end in zip(run_starts, [*run_starts[1:], len(path)], strict=True):
        if path[start] != BLANK_INDEX:
            run = probabilities[start:end, path[start]]
            characters.append(
                Character(ALPHABET[path[start]], float(run.max()), int(start + run.argmax()))
            )
    return characters


def decode_beam(probabilities: Probabilities) -> dict[str, float]:
    """Return the most probable texts with their probabilities, by prefix beam search."""
    beam = {("", BLANK_INDEX): 1.0}
    for frame in probabilities:
        indices = np.flatnonzero(frame >= min(MIN_CHARACTER_PROBABILITY, frame.max()))
        extended: dict[tuple[str, int], float] = defaultdict(float)
        for index, probability in zip(indices.tolist(), frame[indices].tolist(), strict=True):
            for (prefix, last_index), prefix_probability in beam.items():
                text = prefix if index in (BLANK_INDEX, last_index) else prefix + ALPHABET[index]
                extended[text, index] += prefix_probability * probability
        beam = dict(heapq.nlargest(BEAM_WIDTH, extended.items(), key=lambda entry: entry[1]))
    texts: dict[str, float] = defaultdict(float)
    for (text, _), probability in beam.items():
        texts[text] += probability
    return texts


def score_texts(probabilities: Probabilities, texts: Sequence[str]) -> NDArray[np.float64]:
    """Return the log probability of each of `texts`, by the CTC forward algorithm."""
    lengths = np.array([len(text) for text in texts])
    # Each text's states are its characters with a blank before, between and after them.
    states = np.full((len(texts), 2 * lengths.max() + 2), BLANK_INDEX)
    for row, text in zip(states, texts, strict=True):
        row[1 : 2 * len(text) : 2] = [INDEX_BY_CHARACTER[character] for character in text]
    can_skip_blank = states[:, 2:] != states[:, :-2]

    forward = np.zeros(states.shape)
    forward[:, 0] = 1
    for frame in probabilities:
        incoming = forward.copy()
        incoming[:, 1:] += forward[:, :-1]
        incoming[:, 2:] += forward[:, :-2] * can_skip_blank
        forward = incoming * frame[states]
    rows = np.arange(len(texts))
    totals = forward[rows, 2 * lengths] + forward[rows, 2 * lengths - 1] * (lengths > 0)
    return np.log(np.asarray(totals, np.float64) + np.finfo(np.float64).tiny)
