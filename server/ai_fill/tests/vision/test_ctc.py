import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from ai_fill.pipeline.vision.ctc import (
    ALPHABET,
    INDEX_BY_CHARACTER,
    decode_beam,
    decode_greedy,
    score_texts,
)
from ai_fill.pipeline.vision.words import decode_words, join_words


def build_probabilities(*frames):
    """A frame is a character or a mapping from character to probability. "_" is the blank."""
    probabilities = np.full((len(frames), len(ALPHABET)), 1e-9, np.float32)
    for row, frame in zip(probabilities, frames, strict=True):
        for character, probability in ({frame: 1} if isinstance(frame, str) else frame).items():
            row[INDEX_BY_CHARACTER[character.replace("_", "\0")]] = probability
    return probabilities


def test_greedy_decoding_merges_repeats_unless_a_blank_separates_them():
    characters = decode_greedy(build_probabilities(*"_110_0"))
    assert [character.text for character in characters] == ["1", "0", "0"]


@given(
    st.lists(st.fixed_dictionaries(dict.fromkeys("_ab", st.floats(0.1, 1))), min_size=1, max_size=3)
)
def test_beam_search_agrees_with_the_forward_algorithm(frames):
    probabilities = build_probabilities(*frames)
    beam = decode_beam(probabilities)
    scores = np.exp(score_texts(probabilities, list(beam)))
    assert scores == pytest.approx(list(beam.values()), rel=1e-4)


def test_a_confident_reading_outweighs_a_doubtful_one(vocabulary):
    doubtful = build_probabilities("x", " ", {"3": 0.6, "8": 0.4}, "0")
    confident = build_probabilities("x", "_", " ", "_", {"3": 0.05, "8": 0.95}, "0")
    assert join_words(decode_words([doubtful, confident], vocabulary)) == "x 80"


@pytest.mark.parametrize(("probability", "expected"), [(0.3, "Souza"), (0.003, "Sovza")])
def test_the_vocabulary_decides_only_doubtful_letters(vocabulary, probability, expected):
    reading = build_probabilities("S", "o", {"v": 1 - probability, "u": probability}, "z", "a")
    assert join_words(decode_words([reading], vocabulary)) == expected
