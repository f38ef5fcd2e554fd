"""Recognizes a customer or an asset that no list has, by its slot in the sentence."""

from dataclasses import dataclass, replace
from itertools import takewhile

from ai_fill.pipeline.text.language.tags import NOUN_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    find_first,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.sentence.phrase_grammar import is_device
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_RUN_SPANS = 3
NAME_SCORE = 1.0

_LABEL_SUFFIX_TAGS = (Tag.AMBIGUOUS_MODEL, Tag.DESCRIPTOR, Tag.GENERIC_DEVICE, Tag.PART_OR_DEVICE)


@dataclass(frozen=True, kw_only=True)
class _Slot:
    """A run of unlisted words, with the spans on each side of it, nearest first."""

    run: list[Span]
    before: list[Span]
    after: list[Span]
    is_capitalized: bool

    @property
    def previous(self) -> Span:
        return self.find_previous()

    @property
    def following(self) -> Span:
        return self.find_following()

    @property
    def has_code(self) -> bool:
        return any(span.kind is Kind.SIZE for span in self.run)

    @property
    def is_priced(self) -> bool:
        later = (
            span
            for span in self.after
            if span.kind is not Kind.CUSTOMER and not span.is_unknown_word
        )
        return find_first(later, (Tag.OF, Tag.PRICE_MARKER, Tag.RECIPIENT)).is_price

    def find_previous(self, *skipping: Tag) -> Span:
        return find_first(iter(self.before), (Tag.FILLER, *skipping))

    def find_following(self, *skipping: Tag) -> Span:
        return find_first(iter(self.after), (Tag.FILLER, *skipping))


def infer_unlisted_parties(utterance: Utterance, spans: list[Span]) -> list[Span]:
    spans = list(spans)
    kinds = {span.kind for span in spans}
    index = 0
    while index < len(spans):
        if _is_unlisted(utterance, spans[index]):
            slot = _read_slot(utterance, spans, index)
            if party := _infer_party(utterance, slot, kinds):
                spans[index:] = [
                    party,
                    *(span for span in spans[index:] if span.start >= party.end),
                ]
                kinds.add(party.kind)
        index += 1
    return spans


def _is_unlisted(utterance: Utterance, span: Span) -> bool:
    first = utterance.tokens[span.start]
    if span.kind is Kind.SIZE:
        return not first.is_number and Tag.SIZE_LABEL not in first.tags
    return (
        span.is_word
        and span.tags <= {Tag.AMBIGUOUS_MODEL}
        and not first.may_be_verb
        and not first.is_letter
    )


def _read_slot(utterance: Utterance, spans: list[Span], index: int) -> _Slot:
    rest = takewhile(
        lambda span: (
            span.kind is Kind.SIZE or span.is_cue(Tag.DESCRIPTOR) or _is_unlisted(utterance, span)
        ),
        scan_forward(spans, index),
    )
    run = [spans[index], *rest][:MAX_RUN_SPANS]
    return _Slot(
        run=run,
        before=list(scan_backward(spans, index, Boundary.LINE)),
        after=list(scan_forward(spans, index + len(run) - 1, Boundary.LINE)),
        is_capitalized=all(
            utterance.tokens[span.start].is_capitalized for span in run if span.is_word
        ),
    )


def _infer_party(utterance: Utterance, slot: _Slot, kinds: set[Kind]) -> Span | None:
    """Return the span for `slot`, unless `kinds` shows that the sentence already has that party."""
    precedes_job = not any(span.is_trade_noun and not span.is_cue(Tag.VERB) for span in slot.before)
    if precedes_job and _is_make_slot(utterance, slot):
        return _build_asset(utterance, slot, Tag.MAKE, Tag.DEVICE)
    if precedes_job and Kind.ASSET not in kinds and _is_model_slot(utterance, slot):
        return _build_asset(utterance, slot, Tag.MODEL)
    if Kind.CUSTOMER not in kinds and not slot.has_code and _is_customer_slot(utterance, slot):
        return replace(
            slot.run[0],
            kind=Kind.CUSTOMER,
            end=_find_name_end(slot),
            tags=frozenset(),
            score=NAME_SCORE,
        )
    return None


def _is_make_slot(utterance: Utterance, slot: _Slot) -> bool:
    """Detect "Joe's <make> mower"."""
    device = slot.following
    precedes_device = (
        is_device(device) or device.is_cue(Tag.PART_OR_DEVICE)
    ) and not device.boundary
    has_owner = slot.find_previous(Tag.ARTICLE).is_cue(Tag.POSSESSIVE, Tag.BRING) or (
        slot.previous.kind in (Kind.CUSTOMER, Kind.PHONE) and is_device(device)
    )
    is_priced = find_first(iter(slot.after[1:]), (Tag.PRICE_MARKER,)).is_price
    return utterance.lexicon.is_head_final and precedes_device and has_owner and not is_priced


def _is_model_slot(utterance: Utterance, slot: _Slot) -> bool:
    if slot.following.kind in (Kind.PLATE, Kind.SERIAL):
        return True
    has_job = any(span.is_trade_noun for span in slot.after) and not slot.is_priced
    if slot.following.is_cue(Tag.OF):  # "<model> do João"
        owner = slot.find_following(Tag.OF, Tag.TITLE)
        return owner.kind is Kind.CUSTOMER or (
            slot.following.is_cue(Tag.OF_THE) and _is_unlisted(utterance, owner) and has_job
        )
    if slot.is_priced:
        return False
    # Cars and phones go by their model; equipment goes by a noun, as a part does.
    is_model_like = slot.has_code or (has_job and utterance.line_of_work != "equipment")
    is_whole_phrase = not _modifies_noun(utterance, slot) and not slot.following.is_cue(Tag.SYMPTOM)
    if slot.previous.is_cue(Tag.POSSESSIVE):  # "Joe's <model>"
        return slot.find_previous(Tag.POSSESSIVE).kind is Kind.CUSTOMER and (
            slot.is_capitalized or is_model_like
        )
    if slot.previous.has_any((Tag.INDEFINITE, Tag.ARTICLE)):  # "Trouxe um <model>"
        return find_first(iter(slot.before[1:]), (Tag.WITH,)).is_cue(Tag.BRING) and (
            is_whole_phrase or slot.is_capitalized
        )
    if slot.previous.kind in (Kind.CUSTOMER, Kind.PHONE):  # "João, <model>, ..."
        is_proper_noun = slot.is_capitalized and bool(slot.following.boundary)
        return (
            slot.has_code
            or is_proper_noun
            or (is_model_like and is_whole_phrase and len(slot.run) > 1)
        )
    precedes_customer = (
        slot.find_following(Tag.RECIPIENT, Tag.CUSTOMER_LABEL).kind is Kind.CUSTOMER
        and slot.following.is_word
    )
    return (
        slot.previous is NO_SPAN and precedes_customer and has_job and is_model_like
    )  # "<model> for Joe"


def _is_customer_slot(utterance: Utterance, slot: _Slot) -> bool:
    is_full_name = len(slot.run) > 1
    if slot.previous.is_cue(Tag.OF):  # "Gol do <name>"
        return find_first(
            span
            for span in slot.before[1:]
            if not span.is_unknown_word and span.kind is not Kind.SIZE
        ).kind is Kind.ASSET or (slot.is_capitalized and slot.previous.is_cue(Tag.OF_THE))
    if slot.find_previous(Tag.ARTICLE).is_cue(Tag.RECIPIENT):
        return _is_recipient(utterance, slot)
    if (
        slot.previous.is_cue(Tag.ARTICLE)
        and slot.is_capitalized
        and _is_family_name(utterance, slot.run[-1])
    ):
        return True
    if slot.find_previous(Tag.ARTICLE, Tag.COPULA, Tag.GREETING) is NO_SPAN:
        return _is_subject(slot) or (
            slot.is_capitalized
            and slot.previous.is_cue(Tag.ARTICLE)
            and not utterance.lexicon.is_head_final
        )
    # "..., battery 190, <Name>"
    follows_job = slot.find_previous(Tag.EACH).is_price or slot.previous.kind is Kind.ASSET
    return (
        follows_job
        and slot.following is NO_SPAN
        and (slot.is_capitalized or is_full_name)
        and slot.run[0].boundary < Boundary.SENTENCE
    )


def _is_recipient(utterance: Utterance, slot: _Slot) -> bool:
    """Tell "for <name>" and "pro <name>" from a purpose: "cola pra <material>"."""
    if slot.is_capitalized or (
        slot.find_previous(Tag.RECIPIENT).kind is Kind.ASSET and not slot.is_priced
    ):
        return True
    if utterance.lexicon.is_head_final:
        is_plural_noun = len(slot.run) == 1 and utterance.tokens[slot.run[0].start].is_plural
        return not (
            slot.previous.is_cue(Tag.ARTICLE) or is_plural_noun or _modifies_noun(utterance, slot)
        ) and slot.previous.is_cue(Tag.PRICE_MARKER)
    return len(slot.run) > 1 or Tag.PART not in slot.find_previous(Tag.RECIPIENT).tags


def _is_family_name(utterance: Utterance, span: Span) -> bool:
    """Detect "the Hendersons"."""
    word = utterance.tokens[span.start]
    return word.is_plural and Tag.SURNAME in utterance.lexicon.get_word_tags(word.term)


def _is_subject(slot: _Slot) -> bool:
    """Detect a name that opens the text: "<name>, Gol", "<name> <surname> needs two tires"."""
    later = (span for span in slot.after if Tag.INDEFINITE not in span.tags)
    if find_first(later, (Tag.ARTICLE, Tag.COMMON)).kind in (Kind.ASSET, Kind.PHONE):
        return True
    following = slot.following
    is_heading = slot.is_capitalized and bool(following.boundary)
    precedes_request = following.is_count or following.has_any(
        (Tag.NEED, Tag.ACTION, Tag.SERVICE, Tag.INDEFINITE, Tag.BRING)
    )
    return len(slot.run) > 1 and not slot.is_priced and (is_heading or precedes_request)


def _modifies_noun(utterance: Utterance, slot: _Slot) -> bool:
    following = slot.following
    return (
        utterance.lexicon.is_head_final and following.is_cue(*NOUN_TAGS) and not following.boundary
    )


def _find_name_end(slot: _Slot) -> int:
    """Leave the last word to the price in "Gol do <name> <part> 90"."""
    lacks_item = slot.following.is_price and not any(span.is_trade_noun for span in slot.before)
    return slot.run[-2 if lacks_item and len(slot.run) > 1 else -1].end


def _build_asset(utterance: Utterance, slot: _Slot, *tags: Tag) -> Span:
    suffix = slot.following
    is_proper_noun = suffix.is_word and utterance.get_text(suffix.start, suffix.end).istitle()
    has_suffix = not suffix.boundary and (
        is_proper_noun or is_device(suffix) or suffix.is_cue(*_LABEL_SUFFIX_TAGS)
    )
    last = suffix if has_suffix else slot.run[-1]
    return replace(slot.run[0], kind=Kind.ASSET, end=last.end, tags=frozenset(tags))
