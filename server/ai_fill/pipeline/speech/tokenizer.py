"""Moonshine's vocabulary of SentencePiece tokens."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import NamedTuple

from ai_fill.pipeline.speech.phrase_set import split_words

START_TOKEN_ID = 1
END_TOKEN_ID = 2
MAX_TOKEN_LENGTH = 16
WORD_START_MARKER = "▁".encode()


class Token(NamedTuple):
    data: bytes
    # The token's letters and digits, in lower case.
    key: str
    # True when the token ends the word before it: it starts with a space or punctuation.
    is_word_boundary: bool


class Tokenizer:
    def __init__(self, vocabulary: Iterable[bytes]) -> None:
        self.tokens: list[Token] = []
        self._token_ids_by_key: dict[str, list[int]] = {}
        for token_id, data in enumerate(vocabulary):
            text = data.decode(errors="ignore") if token_id > END_TOKEN_ID else ""
            key = "".join(split_words(text))
            self.tokens.append(Token(data, key, not text[:1].isalnum()))
            self._token_ids_by_key.setdefault(key, []).append(token_id)

    def decode_tokens(self, token_ids: Iterable[int]) -> str:
        data = b"".join(self.tokens[each].data for each in token_ids if each > END_TOKEN_ID)
        return data.decode(errors="ignore").strip()

    def find_leading_tokens(self, keys: Iterable[str]) -> list[int]:
        """Returns the ids of the tokens with which any of `keys` can start."""
        prefixes = {
            key[:length] for key in keys for length in range(1, min(len(key), MAX_TOKEN_LENGTH) + 1)
        }
        return [each for prefix in prefixes for each in self._token_ids_by_key.get(prefix, ())]


def read_vocabulary(path: Path) -> Iterator[bytes]:
    """Reads a file in which each token follows its length in one byte."""
    with path.open("rb") as file:
        while length := file.read(1):
            yield file.read(length[0]).replace(WORD_START_MARKER, b" ")
