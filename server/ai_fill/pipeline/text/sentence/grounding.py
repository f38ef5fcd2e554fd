"""Decides whether a noun phrase names a known item or only shares a word with one."""

from ai_fill.pipeline.text.language.tags import NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token
from ai_fill.pipeline.text.matching.entries import ItemEntry
from ai_fill.pipeline.text.matching.item_match import ItemMatch
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance


def is_bare_action(span: Span) -> bool:
    """Tell whether `span` is work or a container with no object of its own: "limpeza", "kit"."""
    is_one_term = span.is_word or (
        span.match is not None and (len(span.match.terms) == 1 or Tag.LABOR in span.tags)
    )
    return is_one_term and span.has_any(WORK_TAGS | {Tag.CONTAINER, Tag.GENERIC_ACTION})


def find_phrase_match(utterance: Utterance, phrase: list[Span]) -> ItemMatch | None:
    """Return the match of the phrase's head, unless the other words contradict it."""
    head = _find_head(utterance, phrase)
    match = head.match or _find_loose_match(utterance, phrase)
    if match is None:
        return None
    unmatched: list[Token] = []
    for span in phrase:
        if span is head or span.is_cue(Tag.CONTAINER, Tag.SIZE_UNIT):
            continue
        narrowed = utterance.narrow_match(match, span.start, span.end)
        if narrowed.has_head < match.has_head:
            narrowed = match
        words = utterance.tokens[span.start : span.end]
        if not _is_transparent(span):
            unmatched.extend(
                word
                for word in words
                if word.term not in narrowed.said_terms
                and (narrowed.terms == match.terms or word.is_number)
            )
        match = narrowed
    is_replaced = (
        any(span.is_cue(Tag.GENERIC_ACTION) for span in phrase) and not utterance.draft.items
    )
    is_possible = any(
        not _contradicts_entry(utterance, unmatched, match, entry)
        # "Trocar a placa" is not "Conserto de placa".
        and not (is_replaced and entry.head.has_any(WORK_TAGS) and not match.covers_head(entry))
        for entry in match.likely_entries
    )
    return match if is_possible else None


def _find_loose_match(utterance: Utterance, phrase: list[Span]) -> ItemMatch | None:
    """Match a part that stands alone to the one kind of item whose name contains it."""
    word = phrase[0]
    if len(phrase) > 1 or not word.is_cue(Tag.PART) or word.end > word.start + 1:
        return None
    terms = (utterance.tokens[word.start].term,)
    entries = utterance.items.find_records(terms)
    return ItemMatch(terms, entries) if len({entry.head.term for entry in entries}) == 1 else None


def _is_transparent(span: Span) -> bool:
    """Tell whether `span` leaves the item as it is: "trocar a bateria" is the battery."""
    is_fitting = Tag.INSTALLATION in span.tags and Tag.VERB in span.tags
    return is_bare_action(span) and (
        is_fitting or span.has_any((Tag.GENERIC_ACTION, Tag.CONTAINER))
    )


def _find_head(utterance: Utterance, phrase: list[Span]) -> Span:
    nouns = [
        span
        for span in phrase
        if span.kind is Kind.ITEM or span.is_cue(*NOUN_TAGS) or span.is_unknown_word
    ]
    is_suffix = utterance.lexicon.is_head_final and Tag.INSTALLATION in phrase[-1].tags
    nouns = (
        [span for span in nouns if not _is_transparent(span) or (is_suffix and span is phrase[-1])]
        or nouns
        or phrase
    )
    # An unlisted word beside a whole name of several words is more often chatter than a noun.
    if any(
        span.match and (len(span.match.terms) > 1 or span.has_any(WORK_TAGS) or not span.tags)
        for span in nouns
    ):
        nouns = [span for span in nouns if not span.is_unknown_word]
    if not utterance.lexicon.is_head_final:
        is_stray = len(nouns) > 1 and nouns[0].is_unknown_word and nouns[0].end == nouns[1].start
        return nouns[is_stray]
    return nouns[0] if is_bare_action(nouns[0]) else nouns[-1]


def _contradicts_entry(
    utterance: Utterance, words: list[Token], match: ItemMatch, entry: ItemEntry
) -> bool:
    unsaid_terms = [
        term for term, weight in entry.terms.items() if weight and term not in match.said_terms
    ]
    for word in words:
        opposites = utterance.lexicon.opposites.get((word.term,))
        if opposites is not None:
            is_contradiction = any((term,) in opposites for term in unsaid_terms) and not any(
                (term,) in utterance.lexicon.synonyms.get((word.term,), ()) for term in entry.terms
            )
        elif word.is_number:
            is_contradiction = any(term[0].isdigit() for term in unsaid_terms)
        else:
            is_noun = (word.is_unknown and not word.is_letter) or word.has_any(
                (*NOUN_TAGS, Tag.DEVICE, Tag.MODIFIER)
            )
            is_contradiction = is_noun and (
                entry.complement in unsaid_terms
                or (
                    word.has_any(NOUN_TAGS)
                    and not match.covers_head(entry)
                    and len(match.terms) == 1
                )
            )
        if is_contradiction:
            return True
    return False
