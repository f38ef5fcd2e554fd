import json
from pathlib import Path

VECTOR_DIRECTORY = Path(__file__).resolve().parents[2] / "test-vectors"


def load_vectors(name):
    return json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
