"""Beam search over a decoder's logits, with a bonus for the workspace's phrases."""

from collections.abc import Callable, Iterator, Sequence
from operator import attrgetter
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from ai_fill.pipeline.speech.phrase_bias import BiasState, PhraseBias
from ai_fill.pipeline.speech.tokenizer import END_TOKEN_ID, START_TOKEN_ID

MAX_BEAM_COUNT = 6
# A beam this far below the best is dropped, so the batch is small where the model is sure.
BEAM_SCORE_MARGIN = 5.0
# The likely tokens tried in one step, over all beams, besides those that continue a phrase.
LIKELY_TOKEN_COUNT = 60
# Tokens further than this below the best one add nothing to the softmax's denominator.
LIKELY_TOKEN_LOGIT_MARGIN = 9.0
END_TOKEN_LOGIT_MARGIN = 1.5
# The most that a token is expected to add to a beam's bonus by starting or continuing a phrase.
MAX_FIRST_TOKEN_BONUS = 3.5
MAX_TOKEN_BONUS = 6.0
# Characters by which a beam may exceed the unbiased transcript before it loses bonus.
LENGTH_TOLERANCE = 3
INSERTION_PENALTY_PER_CHARACTER = 1.0

Logits = NDArray[np.float32]
# Takes each beam's last token and the batch row of its parent; returns a row of logits for each.
ComputeLogits = Callable[[Sequence[int], Sequence[int]], Logits]


class Beam(NamedTuple):
    score: float = 0.0
    log_probability: float = 0.0
    token_ids: tuple[int, ...] = (START_TOKEN_ID,)
    # The text's letters and digits. Beams that differ only in case or punctuation share it.
    key: str = ""
    bias_state: BiasState = BiasState()
    parent_row: int = 0

    @property
    def is_finished(self) -> bool:
        return self.token_ids[-1] == END_TOKEN_ID


def search_beams(
    compute_logits: ComputeLogits, *, bias: PhraseBias, max_token_count: int
) -> list[Beam]:
    """Returns beams with distinct keys, best first. They are unfinished only if none finished."""
    active = [Beam()]
    finished: list[Beam] = []
    for step in range(max_token_count):
        logits = compute_logits(
            [beam.token_ids[-1] for beam in active], [beam.parent_row for beam in active]
        )
        # A short transcript is more probable than a long one, so a beam may end only where the
        # model favors it, and never before its first token.
        is_end_likely = logits[:, END_TOKEN_ID] > logits.max(axis=1) - END_TOKEN_LOGIT_MARGIN
        logits[~is_end_likely | (step == 0), END_TOKEN_ID] = -np.inf
        candidates = [*finished, *_extend_beams(active, logits, bias)]
        active, finished = _select_beams(candidates)
        if not active:
            break
    return finished or active


def _extend_beams(beams: list[Beam], logits: Logits, bias: PhraseBias) -> Iterator[Beam]:
    for row, beam in enumerate(beams):
        boundary_state = bias.end_word(beam.bias_state)
        remaining_margin = max(0, BEAM_SCORE_MARGIN - (beams[0].score - beam.score))
        tokens = _select_tokens(
            logits[row],
            likely_count=LIKELY_TOKEN_COUNT // len(beams),
            continuation_ids=bias.list_continuation_token_ids(beam.bias_state),
            score_margin=remaining_margin,
        )
        for token_id, token_log_probability in tokens:
            token = bias.tokenizer.tokens[token_id]
            state = boundary_state if token.is_word_boundary else beam.bias_state
            is_end = token_id == END_TOKEN_ID
            state = bias.end_text(state) if is_end else bias.append_token(state, token)
            log_probability = beam.log_probability + token_log_probability
            score, token_ids = log_probability + state.bonus, (*beam.token_ids, token_id)
            yield Beam(score, log_probability, token_ids, beam.key + token.key, state, row)


def _select_tokens(
    logits: Logits, *, likely_count: int, continuation_ids: list[int], score_margin: float
) -> Iterator[tuple[int, float]]:
    """Yields the ids and log probabilities of the tokens that may extend a beam."""
    max_logit = logits.max()
    likely_ids = np.flatnonzero(logits >= max_logit - LIKELY_TOKEN_LOGIT_MARGIN)
    log_denominator = max_logit + np.log(np.exp(logits[likely_ids] - max_logit).sum())
    likely_ids = likely_ids[logits[likely_ids] > max_logit - score_margin - MAX_FIRST_TOKEN_BONUS]
    likely_ids = likely_ids[np.argsort(-logits[likely_ids])[:likely_count]]
    token_ids = np.array(sorted({*likely_ids.tolist(), *continuation_ids}))
    token_ids = token_ids[logits[token_ids] > max_logit - score_margin - MAX_TOKEN_BONUS]
    return zip(token_ids.tolist(), (logits[token_ids] - log_denominator).tolist(), strict=True)


def _select_beams(candidates: list[Beam]) -> tuple[list[Beam], list[Beam]]:
    """Returns the active and the finished beams. The most likely beam without bonus is kept."""
    unbiased = max(candidates, key=attrgetter("log_probability"))
    if unbiased.is_finished:
        candidates = [_penalize_insertion(beam, unbiased) for beam in candidates]
    candidates.sort(key=attrgetter("score"), reverse=True)

    active: dict[str, Beam] = {}
    finished: dict[str, Beam] = {}
    for beam in candidates:
        if beam.score < candidates[0].score - BEAM_SCORE_MARGIN:
            break
        beams_by_key = finished if beam.is_finished else active
        if len(beams_by_key) < MAX_BEAM_COUNT:
            beams_by_key.setdefault(beam.key, beam)
    (finished if unbiased.is_finished else active).setdefault(unbiased.key, unbiased)
    return list(active.values()), list(finished.values())


def _penalize_insertion(beam: Beam, unbiased: Beam) -> Beam:
    """Withdraws the bonus of excess text, so a phrase can replace words but not be added."""
    excess_length = len(beam.key) - len(unbiased.key) - LENGTH_TOLERANCE
    extra_bonus = beam.bias_state.bonus - unbiased.bias_state.bonus
    penalty = max(0, min(extra_bonus, INSERTION_PENALTY_PER_CHARACTER * excess_length))
    return beam._replace(score=beam.log_probability + beam.bias_state.bonus - penalty)
