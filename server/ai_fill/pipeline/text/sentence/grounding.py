"""Decides whether a noun phrase names a known item or only shares a word with one."""

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.tags import NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token
from ai_fill.pipeline.text.matching.entries import ItemEntry
from ai_fill.pipeline.text.matching.item_match import ItemMatch, prefer_matching
from ai_fill.pipeline.text.sentence.phrase_grammar import is_bare_action
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance


def find_phrase_match(utterance: Utterance, phrase: list[Span]) -> ItemMatch | None:
    """Return the match of the phrase's head, unless the other words contradict it."""
    head = _find_head(utterance, phrase)
    head_match = head.match or _find_loose_match(utterance, phrase)
    if head_match is None:
        return None
    others = [
        span
        for span in phrase
        if span is not head and not span.is_cue(Tag.CONTAINER, Tag.SIZE_UNIT)
    ]
    match, extra_words = _narrow_by_spans(utterance, head_match, others)
    entries = match.likely_entries
    if any(span.is_cue(Tag.GENERIC_ACTION) for span in others) and not utterance.draft.items:
        # "Trocar a placa" is not "Conserto de placa".
        entries = [
            entry
            for entry in entries
            if match.covers_head(entry) or not entry.head.has_any(WORK_TAGS)
        ]
    for entry in entries:
        if not any(
            _contradicts_entry(word, match, entry, utterance.lexicon) for word in extra_words
        ):
            return match
    return None


def _narrow_by_spans(
    utterance: Utterance, match: ItemMatch, spans: list[Span]
) -> tuple[ItemMatch, list[Token]]:
    """Return `match` narrowed by the words of `spans`, and the words that no entry has."""
    extra_words: list[Token] = []
    for span in spans:
        narrowed = utterance.narrow_match(match, span.start, span.end)
        is_narrowed = narrowed.terms != match.terms and narrowed.has_head >= match.has_head
        match = narrowed if is_narrowed else match
        words = [] if _is_generic_wrapper(span) else utterance.tokens[span.start : span.end]
        extra_words.extend(
            word
            for word in words
            if word.term not in match.said_terms and (word.is_number or not is_narrowed)
        )
    return match, extra_words


def _find_loose_match(utterance: Utterance, phrase: list[Span]) -> ItemMatch | None:
    """Match a part that stands alone to the one kind of item whose name contains it."""
    word = phrase[0]
    if len(phrase) > 1 or not word.is_cue(Tag.PART) or len(word.indexes) > 1:
        return None
    terms = (utterance.tokens[word.start].term,)
    entries = utterance.items.find_records(terms)
    return ItemMatch(terms, entries) if len({entry.head.term for entry in entries}) == 1 else None


def _is_generic_wrapper(span: Span) -> bool:
    """Tell whether `span` leaves the item as it is: "trocar a bateria" is the battery."""
    is_fitting = span.tags >= {Tag.INSTALLATION, Tag.VERB}
    return is_bare_action(span) and (
        is_fitting or span.has_any((Tag.GENERIC_ACTION, Tag.CONTAINER))
    )


def _find_head(utterance: Utterance, phrase: list[Span]) -> Span:
    is_head_final = utterance.lexicon.is_head_final
    if is_head_final and Tag.INSTALLATION in phrase[-1].tags:
        return phrase[-1]  # In "faucet install" the verb is a noun.
    nouns = prefer_matching(
        phrase,
        lambda span: span.kind is Kind.ITEM or span.is_cue(*NOUN_TAGS) or span.is_unknown_word,
    )
    nouns = prefer_matching(nouns, lambda span: not _is_generic_wrapper(span))
    if any(map(_is_distinctive_match, nouns)):
        nouns = [span for span in nouns if not span.is_unknown_word]
    if is_head_final:
        return nouns[0] if is_bare_action(nouns[0]) else nouns[-1]
    # A Portuguese head links to the next noun with "de"; an unlisted word that does not is chatter.
    has_stray_word = len(nouns) > 1 and nouns[0].is_unknown_word and nouns[0].end == nouns[1].start
    return nouns[1] if has_stray_word else nouns[0]


def _is_distinctive_match(span: Span) -> bool:
    """Beside such a match, an unlisted word is more often chatter than the head of a name."""
    return span.match is not None and (
        len(span.match.terms) > 1 or span.has_any(WORK_TAGS) or not span.tags
    )


def _contradicts_entry(word: Token, match: ItemMatch, entry: ItemEntry, lexicon: Lexicon) -> bool:
    unsaid_terms = [
        term for term, weight in entry.terms.items() if weight and term not in match.said_terms
    ]
    if word.is_number:
        return any(term[0].isdigit() for term in unsaid_terms)
    if opposites := lexicon.opposites.get((word.term,)):
        return any((term,) in opposites for term in unsaid_terms)
    if word.has_any(NOUN_TAGS) and match.is_loose:
        return True
    names_kind = word.has_any((*NOUN_TAGS, Tag.DEVICE, Tag.MODIFIER)) or (
        word.is_unknown and not word.is_letter
    )
    return names_kind and entry.complement in unsaid_terms
