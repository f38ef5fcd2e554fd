"""Tracks the phrase bonus of a hypothesis as tokens are appended to it.

Matching is by character, so it does not depend on case, punctuation or tokenization. A phrase
starts and ends at a word boundary. While it is incomplete it earns a provisional bonus, which
keeps its hypothesis in the beam and is withdrawn if the phrase is abandoned.
"""

from collections.abc import Sequence
from typing import NamedTuple

from ai_fill.pipeline.speech.phrase_set import START_ANCHOR, PhraseSet, mask_digits
from ai_fill.pipeline.speech.tokenizer import Token, Tokenizer


class Segmentation(NamedTuple):
    """Complete, non-overlapping phrases and the sum of their bonuses."""

    bonus: float = 0.0
    joined_keys: str = ""


# Each phrase prefix that ends the text, with the best segmentation of the text before it.
PartialMatches = tuple[tuple[str, Segmentation], ...]


class BiasState(NamedTuple):
    # Includes the provisional bonus of the best partial match.
    bonus: float = 0.0
    best_segmentation: Segmentation = Segmentation()
    partial_matches: PartialMatches = ((START_ANCHOR, Segmentation()), ("", Segmentation()))
    is_at_word_boundary: bool = True


class PrefixBonus(NamedTuple):
    # The bonus if the text is a whole phrase, and the pro rata bonus of the phrases that it starts.
    complete: float
    provisional: float


class PhraseBias:
    """Serves one decoding: its lookup caches are unbounded."""

    def __init__(self, phrase_sets: Sequence[PhraseSet], tokenizer: Tokenizer) -> None:
        self.tokenizer = tokenizer
        self._phrase_sets = phrase_sets
        self._bonus_by_prefix: dict[str, PrefixBonus] = {}
        # A phrase of a large set starts only with a token that the model finds likely.
        keys = (key for phrases in phrase_sets for key in phrases.list_keys_if_few())
        self._token_ids_by_prefix = {"": tokenizer.find_leading_tokens(keys), START_ANCHOR: []}

    def append_token(self, state: BiasState, token: Token) -> BiasState:
        """Extends the partial matches. Call `end_word` first if `token` is a word boundary."""
        if not token.key:
            return state
        text = mask_digits(token.key)
        return self._extend_matches(state.partial_matches, text, state.best_segmentation)

    def end_word(self, state: BiasState) -> BiasState:
        if state.is_at_word_boundary:
            return state
        best = state.best_segmentation
        for key, preceding in state.partial_matches:
            bonus = preceding.bonus + self._get_bonus(key).complete
            # No part of a rewarded phrase is rewarded again, so repetition gains nothing.
            if bonus > best.bonus and f" {key} " not in preceding.joined_keys:
                best = Segmentation(bonus, f"{preceding.joined_keys} {key} ")
        continued = self._extend_matches(state.partial_matches, " ", best)
        return BiasState(continued.bonus, best, (*continued.partial_matches, ("", best)), True)

    def end_text(self, state: BiasState) -> BiasState:
        best = self.end_word(state).best_segmentation
        return BiasState(best.bonus, best)

    def list_continuation_token_ids(self, state: BiasState) -> list[int]:
        """Returns the tokens that continue a partial match, which the model may rank very low."""
        token_ids: list[int] = []
        for prefix, _ in (*state.partial_matches, *self.end_word(state).partial_matches):
            if prefix not in self._token_ids_by_prefix:
                remainders = [key[len(prefix) :] for key, _ in self._find_completions(prefix)]
                self._token_ids_by_prefix[prefix] = self.tokenizer.find_leading_tokens(remainders)
            token_ids += self._token_ids_by_prefix[prefix]
        return token_ids

    def _extend_matches(self, matches: PartialMatches, text: str, best: Segmentation) -> BiasState:
        bonus = best.bonus
        extended_matches = []
        for prefix, preceding in matches:
            if provisional_bonus := self._get_bonus(prefix + text).provisional:
                extended_matches.append((prefix + text, preceding))
                bonus = max(bonus, preceding.bonus + provisional_bonus)
        return BiasState(bonus, best, tuple(extended_matches), False)

    def _get_bonus(self, prefix: str) -> PrefixBonus:
        if prefix not in self._bonus_by_prefix:
            complete = provisional = 0.0
            for key, bonus in self._find_completions(prefix):
                provisional = max(provisional, bonus * len(prefix) / len(key))
                if key == prefix:
                    complete = max(complete, bonus)
            self._bonus_by_prefix[prefix] = PrefixBonus(complete, provisional)
        return self._bonus_by_prefix[prefix]

    def _find_completions(self, prefix: str) -> list[tuple[str, float]]:
        return [each for phrases in self._phrase_sets for each in phrases.find_completions(prefix)]
