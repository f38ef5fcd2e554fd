"""English speech recognition with Moonshine Tiny."""

import math
import re
from collections.abc import Sequence
from operator import attrgetter

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.beam_search import Beam, search_beams
from ai_fill.pipeline.speech.moonshine_model import MoonshineModel
from ai_fill.pipeline.speech.phrase_bias import PhraseBias
from ai_fill.pipeline.speech.phrase_set import PhraseSet, split_words
from ai_fill.pipeline.speech.recognizer import Hypothesis
from ai_fill.pipeline.timing import measure_stage

# Each digit is a token, so a dictated number needs more than the usual 4 tokens a second.
MAX_TOKENS_PER_SECOND = 10
# A transcript less likely than the sum of these two, without any bonus, is taken for noise.
MIN_LOG_PROBABILITY = -2.0
MIN_LOG_PROBABILITY_PER_CHARACTER = -0.45
# A spelled letter or a short word counts as this many characters.
MIN_SPOKEN_LENGTH = 3

_REPETITION_LOOP = re.compile(r"(.{3,}?)\1{2,}")


class MoonshineRecognizer:
    max_segment_seconds = 10.0
    supports_bias = True

    def __init__(self) -> None:
        self._model = MoonshineModel()

    def recognize_speech(
        self, samples: Samples, *, language: str, phrase_sets: Sequence[PhraseSet]
    ) -> list[Hypothesis]:
        tokenizer = self._model.tokenizer
        with measure_stage("encode"):
            decoder = self._model.create_decoder(self._model.encode_samples(samples))
        with measure_stage("search"):
            beams = search_beams(
                decoder.compute_logits,
                bias=PhraseBias(phrase_sets, tokenizer),
                max_token_count=math.ceil(len(samples) / SAMPLE_RATE * MAX_TOKENS_PER_SECOND),
            )
        unbiased = max(beams, key=attrgetter("log_probability"))
        if _is_hallucination(self._decode_beam(unbiased), unbiased.log_probability):
            return []
        return [Hypothesis(self._decode_beam(beam), beam.score) for beam in beams]

    def _decode_beam(self, beam: Beam) -> str:
        text = self._model.tokenizer.decode_tokens(beam.token_ids)
        # A beam that reaches the token limit is in a repetition loop.
        return text if beam.is_finished else _REPETITION_LOOP.sub(r"\1", text)


def _is_hallucination(text: str, log_probability: float) -> bool:
    """The model invents words for noise, but with much less certainty than it hears speech."""
    words = split_words(_REPETITION_LOOP.sub(r"\1", text))
    character_count = sum(max(len(word), MIN_SPOKEN_LENGTH) for word in words)
    return (
        log_probability < MIN_LOG_PROBABILITY + MIN_LOG_PROBABILITY_PER_CHARACTER * character_count
    )
