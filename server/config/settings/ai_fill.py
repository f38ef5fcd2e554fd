"""The AI fill: throttle, concurrency and speech models."""

import os
from pathlib import Path

from config.env import VAR_DIRECTORY, env

AI_FILL_GUEST_THROTTLE_RATE = env.str("AI_FILL_GUEST_THROTTLE_RATE", default="60/hour")

# Threads of one OCR or Whisper inference, fills that run at once, and fills that may wait.
AI_FILL_THREAD_COUNT = env.int("AI_FILL_THREAD_COUNT", default=min(2, os.cpu_count() or 1))
AI_FILL_WORKER_COUNT = env.int("AI_FILL_WORKER_COUNT", default=2)
AI_FILL_QUEUE_SIZE = env.int("AI_FILL_QUEUE_SIZE", default=8)

# "moonshine" (English only) or "whisper" (the model in SPEECH_MODEL_DIRECTORY).
SPEECH_MODELS = {
    "en": env.str("SPEECH_MODEL_EN", default="moonshine"),
    "pt-BR": env.str("SPEECH_MODEL_PT", default="whisper"),
}
SPEECH_MODEL_DIRECTORY = Path(
    env.str("SPEECH_MODEL_DIRECTORY", default="") or VAR_DIRECTORY / "speech-model"
)
SPEECH_MODEL_URL = env.str(
    "SPEECH_MODEL_URL",
    default="https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models/"
    "sherpa-onnx-whisper-small.tar.bz2",
)
SPEECH_MODEL_SHA256 = env.str(
    "SPEECH_MODEL_SHA256",
    default="486a46afbb7ba798507190ffe02fea2dd726049af212e774537efac6afb210a6",
)

# Django's default of 2.5 MB for a request's non-file fields is below the 5 MB limit of `context`.
DATA_UPLOAD_MAX_MEMORY_SIZE = 6 * 1024 * 1024
