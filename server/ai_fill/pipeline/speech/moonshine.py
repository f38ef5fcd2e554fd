"""English speech recognition with Moonshine Tiny."""

import math
from collections.abc import Sequence

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.beam_search import search_beams
from ai_fill.pipeline.speech.moonshine_model import MoonshineModel
from ai_fill.pipeline.speech.phrase_bias import PhraseBias
from ai_fill.pipeline.speech.phrase_set import PhraseSet
from ai_fill.pipeline.speech.recognizer import Hypothesis
from ai_fill.pipeline.timing import measure_stage

# Each digit is a token, so a dictated number needs more than the usual 4 tokens a second.
MAX_TOKENS_PER_SECOND = 10


class MoonshineRecognizer:
    max_segment_seconds = 15.0
    supports_bias = True

    def __init__(self, thread_count: int) -> None:
        self._model = MoonshineModel(thread_count)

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
        return [Hypothesis(tokenizer.decode_tokens(beam.token_ids), beam.score) for beam in beams]
