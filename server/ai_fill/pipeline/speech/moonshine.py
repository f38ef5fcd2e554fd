"""English speech recognition with Moonshine Tiny."""

import math
import re
from collections.abc import Sequence
from operator import attrgetter

import numpy as np

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.beam_search import Beam, search_beams
from ai_fill.pipeline.speech.moonshine_model import MoonshineModel
from ai_fill.pipeline.speech.phrase_bias import PhraseBias
from ai_fill.pipeline.speech.phrase_set import PhraseSet, split_words
from ai_fill.pipeline.speech.recognizer import Hypothesis
from ai_fill.pipeline.timing import measure_stage

# Each digit is a token, so a dictated number needs more than the usual 4 tokens a second.
MAX_TOKENS_PER_SECOND = 10

# Thresholds of `_compute_cost`. The model invents words for noise, but at a much higher cost.
UNCERTAIN_COST = 0.08
HALLUCINATION_COST = 0.45
# A spelled letter counts as this many characters; the constant covers the start and end tokens.
MIN_WORD_LENGTH = 3
BASE_TEXT_LENGTH = 5

# An uncertain segment is decoded again. A transcript that omits words would win on probability.
SECOND_PASS_SPEED = 1.08
MIN_SECOND_PASS_LENGTH_RATIO = 0.8

_REPETITION_LOOP = re.compile(r"(.{3,}?)\1{2,}")


class MoonshineRecognizer:
    max_segment_seconds = 10.0
    supports_bias = True

    def __init__(self) -> None:
        self._model = MoonshineModel()

    def recognize_speech(
        self, samples: Samples, *, language: str, phrase_sets: Sequence[PhraseSet]
    ) -> list[Hypothesis]:
        bias = PhraseBias(phrase_sets, self._model.tokenizer)
        beams = self._search_samples(samples, bias)
        cost = self._compute_cost(beams)
        if cost > HALLUCINATION_COST:
            return []
        if cost > UNCERTAIN_COST:
            min_length = MIN_SECOND_PASS_LENGTH_RATIO * len(beams[0].key)
            second_beams = self._search_samples(_perturb_samples(samples), bias)
            beams += [beam for beam in second_beams if len(beam.key) >= min_length]

        score_by_text: dict[str, float] = {}
        for beam in sorted(beams, key=attrgetter("score"), reverse=True):
            score_by_text.setdefault(self._decode_beam(beam), beam.score)
        return [Hypothesis(text, score) for text, score in score_by_text.items()]

    def _search_samples(self, samples: Samples, bias: PhraseBias) -> list[Beam]:
        with measure_stage("encode"):
            decoder = self._model.create_decoder(self._model.encode_samples(samples))
        max_token_count = math.ceil(len(samples) / SAMPLE_RATE * MAX_TOKENS_PER_SECOND)
        with measure_stage("search"):
            return search_beams(decoder.compute_logits, bias=bias, max_token_count=max_token_count)

    def _compute_cost(self, beams: list[Beam]) -> float:
        """Returns the unbiased transcript's negative log probability per character."""
        unbiased = max(beams, key=attrgetter("log_probability"))
        words = split_words(_REPETITION_LOOP.sub(r"\1", self._decode_beam(unbiased)))
        length = BASE_TEXT_LENGTH + sum(max(len(word), MIN_WORD_LENGTH) for word in words)
        return -unbiased.log_probability / length

    def _decode_beam(self, beam: Beam) -> str:
        text = self._model.tokenizer.decode_tokens(beam.token_ids)
        # A beam that reaches the token limit is in a repetition loop.
        return text if beam.is_finished else _REPETITION_LOOP.sub(r"\1", text)


def _perturb_samples(samples: Samples) -> Samples:
    """Speeds up and inverts the waveform: the words are the same, but the model's errors differ."""
    length = round(len(samples) / SECOND_PASS_SPEED)
    return -np.fft.irfft(np.fft.rfft(samples), length).astype(np.float32)
