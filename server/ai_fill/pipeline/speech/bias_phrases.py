"""Chooses the English phrases that a fill's recording is likely to contain."""

from collections.abc import Iterator, Mapping, Sequence
from functools import cache
from pathlib import Path

from ai_fill.pipeline.context import CatalogItem, Customer, Draft
from ai_fill.pipeline.speech.phrase_set import (
    START_ANCHOR,
    PhraseSet,
    build_phrase_set,
    split_words,
)
from ai_fill.pipeline.text.language.lexicon import load_lexicon
from ai_fill.pipeline.text.language.tags import Tag

# Relative to a catalog name. A correction usually names one of the draft's few lines.
DRAFT_LINE_EXTRA_BONUS = 3.0
# Jobs often open with an owner and a model ("Maria's Corolla"), and the model underrates a name
# there. A make or a color has a bonus too, so that "Honda" does not become "Rhonda".
KNOWN_OWNER_BONUS = 8.0
FREQUENT_FIRST_WORD_BONUS = 6.5
RARE_FIRST_WORD_BONUS = 3.5
ARTICLE_BONUS = 1.5
# In a workspace with more customers, a list of first names only displaces its own.
MAX_NEW_WORKSPACE_CUSTOMER_COUNT = 10

TRADE_TAGS = (Tag.MAKE, Tag.MODEL, Tag.DEVICE, Tag.PART, Tag.MODEL_SPECIFIC_PART, Tag.SERVICE)
COMMAND_TAGS = (Tag.REMOVE, Tag.CHANGE, Tag.DISCOUNT, Tag.CURRENCY, Tag.QUANTITY_LABEL)
# The most frequent first names of the United States and of Brazil.
FREQUENT_FIRST_NAMES_PATH = Path(__file__).with_name("frequent_first_names.txt")


class OpeningPhraseSet(PhraseSet):
    """Any first word of a segment followed by any model, without listing every pair."""

    def __init__(self, bonus_by_word: Mapping[str, float], models: PhraseSet) -> None:
        super().__init__({f"{START_ANCHOR}{word} ": bonus for word, bonus in bonus_by_word.items()})
        self._models = models

    def find_completions(self, prefix: str) -> list[tuple[str, float]]:
        first_word, separator, model_prefix = prefix.partition(" ")
        # Each key ends with a space, so the first word alone is never a complete phrase.
        heads = super().find_completions(first_word + separator)
        if not separator:
            return heads
        return [
            (head + model, head_bonus + model_bonus)
            for head, head_bonus in heads
            for model, model_bonus in self._models.find_completions(model_prefix)
        ]


def build_record_phrase_sets(
    catalog: Sequence[CatalogItem], customers: Sequence[Customer]
) -> list[PhraseSet]:
    owned_assets = (phrase for each in customers for phrase in _list_owned_asset_phrases(each))
    return [
        build_phrase_set(phrase for item in catalog for phrase in _list_item_phrases(item)),
        build_phrase_set(customer.name for customer in customers),
        build_phrase_set(asset.label for customer in customers for asset in customer.assets),
        build_phrase_set(owned_assets, extra_bonus=KNOWN_OWNER_BONUS, anchor=START_ANCHOR),
    ]


def build_draft_phrase_set(draft: Draft) -> PhraseSet:
    return build_phrase_set((item.name for item in draft.items), extra_bonus=DRAFT_LINE_EXTRA_BONUS)


def load_general_phrase_sets(customer_count: int) -> list[PhraseSet]:
    """Returns the parser's word lists, which are all the bias that an empty workspace has."""
    if customer_count > MAX_NEW_WORKSPACE_CUSTOMER_COUNT:
        return [_load_trade_phrase_set()]
    return [_load_trade_phrase_set(), _load_opening_phrase_set()]


@cache
def _load_trade_phrase_set() -> PhraseSet:
    commands = [phrase for phrase in _list_lexicon_phrases(*COMMAND_TAGS) if " " not in phrase]
    return build_phrase_set([*_list_lexicon_phrases(*TRADE_TAGS), *commands])


@cache
def _load_opening_phrase_set() -> PhraseSet:
    frequent_words = [
        *FREQUENT_FIRST_NAMES_PATH.read_text(encoding="utf-8").split(),
        *_list_lexicon_phrases(Tag.MAKE, Tag.DESCRIPTOR),
    ]
    bonus_by_word = {
        **dict.fromkeys(_list_lexicon_phrases(Tag.ARTICLE, Tag.INDEFINITE), ARTICLE_BONUS),
        **dict.fromkeys(_list_lexicon_phrases(Tag.FIRST_NAME), RARE_FIRST_WORD_BONUS),
        **dict.fromkeys(frequent_words, FREQUENT_FIRST_WORD_BONUS),
    }
    bonus_by_possessive = {f"{word}s": bonus for word, bonus in bonus_by_word.items()}
    models = _list_lexicon_phrases(Tag.MAKE, Tag.MODEL, Tag.AMBIGUOUS_MODEL)
    return OpeningPhraseSet(bonus_by_possessive | bonus_by_word, build_phrase_set(models))


def _list_lexicon_phrases(*tags: Tag) -> list[str]:
    return [" ".join(words) for words in load_lexicon("en").list_phrases(tags)]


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
