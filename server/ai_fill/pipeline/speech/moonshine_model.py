"""Runs Moonshine's encoder and decoder on onnxruntime, which exposes the logits for biasing."""

from collections.abc import Sequence

import moonshine_voice
import numpy as np
import onnxruntime
from numpy.typing import NDArray

from ai_fill.pipeline.speech.audio import Samples
from ai_fill.pipeline.speech.tokenizer import Tokenizer, read_vocabulary

MODEL_DIRECTORY = moonshine_voice.get_model_path("tiny-en")
ATTENTION_HEAD_COUNT = 8
ATTENTION_HEAD_SIZE = 36

Tensor = NDArray[np.float32]


class MoonshineDecoder:
    """The decoder's attention caches for one segment, with a row for each beam."""

    def __init__(self, session: onnxruntime.InferenceSession, encoder_states: Tensor) -> None:
        self._session = session
        self._encoder_states = encoder_states
        self._is_first_step = True
        empty_cache = np.empty((1, ATTENTION_HEAD_COUNT, 0, ATTENTION_HEAD_SIZE), np.float32)
        self._caches: dict[str, Tensor] = {
            each.name: empty_cache for each in session.get_inputs() if each.name.startswith("past")
        }

    def compute_logits(self, token_ids: Sequence[int], parent_rows: Sequence[int]) -> Tensor:
        """Appends `token_ids[i]` to row `parent_rows[i]` of the previous step, in one batch."""
        # The cross-attention caches keep one row, which the graph broadcasts to every beam.
        self_attention_caches = {
            name: cache.take(parent_rows, axis=0)
            for name, cache in self._caches.items()
            if ".decoder." in name
        }
        inputs = {
            **self._caches,
            **self_attention_caches,
            "input_ids": np.array(token_ids, np.int64)[:, np.newaxis],
            "encoder_hidden_states": self._encoder_states,
            "encoder_attention_mask": np.ones((len(token_ids), 1), np.int64),
            "use_cache_branch": np.array([not self._is_first_step]),
        }
        logits, *caches = self._session.run(None, inputs)
        for name, cache in zip(self._caches, caches, strict=True):
            if self._is_first_step or name in self_attention_caches:
                self._caches[name] = cache
        self._is_first_step = False
        return np.asarray(logits[:, -1])


class MoonshineModel:
    def __init__(self) -> None:
        options = onnxruntime.SessionOptions()
        # The decoder's operators are too small to share between threads.
        options.intra_op_num_threads = 1
        # Input shapes differ on every call, so a cached allocation plan is never reused.
        options.enable_mem_pattern = False
        self._encoder = onnxruntime.InferenceSession(MODEL_DIRECTORY / "encoder_model.ort", options)
        self._decoder = onnxruntime.InferenceSession(
            MODEL_DIRECTORY / "decoder_model_merged.ort", options
        )
        self.tokenizer = Tokenizer(read_vocabulary(MODEL_DIRECTORY / "tokenizer.bin"))

    def encode_samples(self, samples: Samples) -> Tensor:
        inputs = {
            "input_values": samples[np.newaxis],
            "attention_mask": np.ones((1, len(samples)), np.int64),
        }
        return np.asarray(self._encoder.run(None, inputs)[0])

    def create_decoder(self, encoder_states: Tensor) -> MoonshineDecoder:
        return MoonshineDecoder(self._decoder, encoder_states)
