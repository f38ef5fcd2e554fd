"""The phrases that decoding is biased toward, each with the bonus for hearing all of it."""

import math
import re
import unicodedata
from bisect import bisect_left
from collections.abc import Iterable, Mapping

from text_to_num import alpha2digit

# Bonuses are added to a hypothesis's natural-log probability.
PHRASE_BONUS_PER_CHARACTER = 0.8
BASE = 0
WORD_BONUS_PER_CHARACTER = 0.25
MAX_PHRASE_BONUS = 16.0
# In a set with more phrases than this, each phrase is less likely and its bonus is reduced.
FULL_BONUS_PHRASE_COUNT = 200
# Keeps numbers and single letters unbiased.
MIN_LETTER_COUNT = 3
MAX_COMPLETION_COUNT = 24

# Precedes a key that matches only at the start of a segment.
START_ANCHOR = "^"

_WORD = re.compile(r"[a-z0-9]+")
# The last consonant of "pads" or "sealed" is often inaudible before the next word.
_WEAK_ENDING = re.compile(r"(?<=[a-z]{2}e)d\b|(?<=[a-z]{3})(?<!s)s\b")


class PhraseSet:
    """Bonuses by key. A key is a phrase in lower case, with only its letters and digits."""

    def __init__(self, bonus_by_key: Mapping[str, float]) -> None:
        self._bonus_by_key = bonus_by_key
        self._sorted_keys = sorted(bonus_by_key)

    def find_completions(self, prefix: str) -> list[tuple[str, float]]:
        """Returns the first keys that start with `prefix`, in sorted order, with their bonuses."""
        start = bisect_left(self._sorted_keys, prefix)
        end = min(bisect_left(self._sorted_keys, f"{prefix}~"), start + MAX_COMPLETION_COUNT)
        return [(key, self._bonus_by_key[key]) for key in self._sorted_keys[start:end]]


def split_words(text: str) -> list[str]:
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return _WORD.findall(ascii_text.lower().replace("'", ""))


def build_phrase_set(phrases: Iterable[str], *, weight: float = 1.0) -> PhraseSet:
    """Rewards each phrase, and its words at a lower rate, since users shorten and reorder names."""
    spellings = {" ".join(split_words(phrase)) for phrase in phrases}
    penalty = math.log(max(1, len(spellings) / FULL_BONUS_PHRASE_COUNT))
    spellings |= {_WEAK_ENDING.sub("", spelling) for spelling in spellings}
    spellings |= {alpha2digit(spelling, "en", threshold=0) for spelling in spellings}

    rate_by_key = {word: WORD_BONUS_PER_CHARACTER for each in spellings for word in each.split()}
    rate_by_key |= {each.replace(" ", ""): PHRASE_BONUS_PER_CHARACTER for each in spellings}
    bonus_by_key = {
        key: weight * min(rate * (BASE + len(key)), MAX_PHRASE_BONUS) - penalty
        for key, rate in rate_by_key.items()
        if sum(map(str.isalpha, key)) >= MIN_LETTER_COUNT
    }
    bonus_by_key = {
        f"{key}s": bonus for key, bonus in bonus_by_key.items() if key[-1] != "s"
    } | bonus_by_key
    return PhraseSet({key: bonus for key, bonus in bonus_by_key.items() if bonus > 0})
