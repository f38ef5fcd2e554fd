"""The phrases that decoding is biased toward, each with the bonus for hearing all of it."""

import math
import re
import unicodedata
from bisect import bisect_left
from collections.abc import Iterable, Mapping

from text_to_num import alpha2digit

# Bonuses are added to a hypothesis's natural-log probability.
PHRASE_BONUS_PER_CHARACTER = 0.8
WORD_BONUS_PER_CHARACTER = 0.25
MAX_PHRASE_BONUS = 16.0
# In a set with more phrases than this, each phrase is less likely and its bonus is reduced.
FULL_BONUS_PHRASE_COUNT = 200
MIN_LETTER_COUNT = 3
MAX_COMPLETION_COUNT = 24
MAX_SMALL_SET_KEY_COUNT = 60

# Precedes a key that matches only at the start of a segment.
START_ANCHOR = "^"

_DIGITS_TO_ZERO = str.maketrans("123456789", "000000000")
_WORD = re.compile(r"[a-z0-9]+")
# The last consonant of "pads" or "sealed" is often inaudible before the next word.
_WEAK_ENDING = re.compile(r"(?<=[a-z]{2}e)d\b|(?<=[a-z]{3})(?<!s)s\b")


class PhraseSet:
    """Bonuses by key. A key is the `split_words` of a phrase, with spaces and masked digits."""

    def __init__(self, bonus_by_key: Mapping[str, float]) -> None:
        self._bonus_by_key = bonus_by_key
        self._sorted_keys = sorted(bonus_by_key)

    def find_completions(self, prefix: str) -> list[tuple[str, float]]:
        """Returns the first keys that start with `prefix`, in sorted order, with their bonuses."""
        start = bisect_left(self._sorted_keys, prefix)
        if start == len(self._sorted_keys) or not self._sorted_keys[start].startswith(prefix):
            return []
        end = min(bisect_left(self._sorted_keys, f"{prefix}~"), start + MAX_COMPLETION_COUNT)
        return [(key, self._bonus_by_key[key]) for key in self._sorted_keys[start:end]]

    def list_keys_if_few(self) -> list[str]:
        return self._sorted_keys if len(self._sorted_keys) <= MAX_SMALL_SET_KEY_COUNT else []


def split_words(text: str) -> list[str]:
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return _WORD.findall(ascii_text.lower().replace("'", ""))


def mask_digits(text: str) -> str:
    """Makes all digits match each other, so that "50 amp" does not attract a spoken "15 amp"."""
    return text.translate(_DIGITS_TO_ZERO)


def build_phrase_set(
    phrases: Iterable[str], *, extra_bonus: float = 0.0, anchor: str = ""
) -> PhraseSet:
    """Rewards each phrase, and its words at a lower rate, since users shorten and reorder names."""
    texts = {" ".join(split_words(phrase)) for phrase in set(phrases)}
    penalty = math.log(max(1, len(texts) / FULL_BONUS_PHRASE_COUNT))
    words = {word for text in texts for word in text.split()}

    bonus_by_key: dict[str, float] = {}
    for text in texts | words:
        length = len(text.replace(" ", ""))
        if text in texts:
            bonus = min(PHRASE_BONUS_PER_CHARACTER * length + extra_bonus, MAX_PHRASE_BONUS)
        else:
            bonus = WORD_BONUS_PER_CHARACTER * length
        if bonus > penalty:
            for key in _list_keys(text):
                bonus_by_key[key] = max(bonus - penalty, bonus_by_key.get(key, 0))
    return PhraseSet({anchor + key: bonus for key, bonus in bonus_by_key.items()})


def _list_keys(text: str) -> set[str]:
    """Returns the forms in which the model may write `text`; none for a number or a letter."""
    with_digits = alpha2digit(text, "en", threshold=0)
    if sum(map(str.isalpha, with_digits)) < MIN_LETTER_COUNT:
        return set()
    forms = {mask_digits(text), mask_digits(with_digits)}
    forms |= {_WEAK_ENDING.sub("", form) for form in forms}
    return forms | {f"{form}s" for form in forms if not form.endswith("s")}
