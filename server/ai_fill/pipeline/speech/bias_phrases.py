"""Chooses the English phrases that a fill's recording is likely to contain."""

from collections.abc import Iterator, Sequence
from functools import cache

from ai_fill.pipeline.context import CatalogItem, Customer, Draft
from ai_fill.pipeline.speech.phrase_set import (
    START_ANCHOR,
    PhraseSet,
    build_phrase_set,
    split_words,
)
from ai_fill.pipeline.text.language.lexicon import load_lexicon
from ai_fill.pipeline.text.language.tags import Tag

# Relative to a catalog name. A correction usually names one of the draft's few lines, and the
# model underrates proper names.
DRAFT_LINE_WEIGHT = 1.4
OWNED_ASSET_WEIGHT = 1.6
GENERAL_VOCABULARY_WEIGHT = 0.8
OPENING_WORD_BONUS = 7.0


class OpeningPhraseSet(PhraseSet):
    """Any opening word before any model ("Maria's Corolla"), without listing every pair."""

    def __init__(self, opening_words: Sequence[str], models: PhraseSet) -> None:
        super().__init__({START_ANCHOR + word: OPENING_WORD_BONUS for word in opening_words})
        self._models = models

    def find_completions(self, prefix: str) -> list[tuple[str, float]]:
        if not prefix.startswith(START_ANCHOR):
            return []
        # No token has the key "*", so an opening word alone never completes.
        completions = [(f"{word}*", bonus) for word, bonus in super().find_completions(prefix)]
        for length in range(len(prefix)):
            if (word := prefix[:length]) in self._bonus_by_key:
                models = self._models.find_completions(prefix[length:])
                completions += [(word + key, OPENING_WORD_BONUS + bonus) for key, bonus in models]
        return completions


def build_record_phrase_sets(
    catalog: Sequence[CatalogItem], customers: Sequence[Customer]
) -> list[PhraseSet]:
    owned_assets = (phrase for each in customers for phrase in _list_owned_asset_phrases(each))
    return [
        build_phrase_set(phrase for item in catalog for phrase in _list_item_phrases(item)),
        build_phrase_set(customer.name for customer in customers),
        build_phrase_set(asset.label for customer in customers for asset in customer.assets),
        build_phrase_set(owned_assets, weight=OWNED_ASSET_WEIGHT),
    ]


def build_draft_phrase_set(draft: Draft) -> PhraseSet:
    return build_phrase_set((item.name for item in draft.items), weight=DRAFT_LINE_WEIGHT)


@cache
def load_general_phrase_sets() -> tuple[PhraseSet, ...]:
    """Returns the parser's word lists, which are all the bias that an empty workspace has."""
    terms = _list_lexicon_phrases(
        Tag.MAKE, Tag.MODEL, Tag.DEVICE, Tag.PART, Tag.MODEL_SPECIFIC_PART, Tag.SERVICE
    )
    names = _list_lexicon_phrases(Tag.FIRST_NAME)
    # Makes, colors and articles have the bonus of a name, so "Honda" does not become "Rhonda".
    other_words = _list_lexicon_phrases(Tag.MAKE, Tag.DESCRIPTOR, Tag.ARTICLE, Tag.INDEFINITE)
    opening_words = [*names, *(f"{name}s" for name in names), *other_words]
    models = _list_lexicon_phrases(Tag.MAKE, Tag.MODEL)
    return (
        build_phrase_set(terms, weight=GENERAL_VOCABULARY_WEIGHT),
        OpeningPhraseSet(opening_words, build_phrase_set(models, weight=GENERAL_VOCABULARY_WEIGHT)),
    )


def _list_lexicon_phrases(*tags: Tag) -> list[str]:
    return ["".join(words) for words in load_lexicon("en").list_phrases(tags)]


def _list_item_phrases(item: CatalogItem) -> Iterator[str]:
    yield item.name
    yield from item.aliases
    yield from (alias.phrase for alias in item.asset_aliases)


def _list_owned_asset_phrases(customer: Customer) -> Iterator[str]:
    """Yields "maria's toyota" and "maria's corolla" for Maria Lee's Toyota Corolla 2018."""
    for first_name in split_words(customer.name)[:1]:
        for asset in customer.assets:
            words = [word for word in split_words(asset.label) if word.isalpha()]
            yield from (f"{first_name}'s {word}" for word in words[:2])
