"""Recognizes a line that is restated as another variant: "o capacitor é de 45"."""

from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.resolution.targets import Target
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention
from ai_fill.pipeline.text.utterance import Utterance

_ADDITION_TAGS = frozenset({Tag.ADD, Tag.MORE, Tag.ANOTHER, Tag.ALSO})
_CORRECTION_TAGS = frozenset({Tag.SELF_CORRECTION, Tag.CHANGE, Tag.INSTEAD})


def find_restated_line(
    utterance: Utterance, mention: Mention, targets: dict[Mention, Target]
) -> Target:
    """Return the one line that `mention` replaces although nothing negates it."""
    match, target = mention.span.match, targets[mention]
    cues = mention.cues_before | mention.cues_after
    is_new_line = mention.intent is Intent.INCLUDE and target.items and not target.lines
    if match is None or not is_new_line or cues & _ADDITION_TAGS:
        return Target()
    heads = {entry.head.term for entry in match.likely_entries}
    siblings = tuple(
        line
        for line, entry in zip(utterance.draft.items, utterance.line_entries, strict=True)
        if entry.head.term in heads
    )
    subjects = [other for other in targets if targets[other].lines == siblings]
    if len(siblings) != 1 or any(
        other.amount_spans or Tag.STAY in other.cues_before for other in subjects
    ):
        return Target()
    cues = cues.union(*(subject.cues_before for subject in subjects))
    # In Portuguese "é" and "e" sound alike, so the copula counts only after the line's own name.
    is_stated = Tag.COPULA in mention.cues_before and (
        subjects or Tag.COORDINATOR not in mention.cues_before
    )
    return Target(lines=siblings) if is_stated or cues & _CORRECTION_TAGS else Target()
