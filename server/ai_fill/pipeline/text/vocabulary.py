"""The word lists, for recognizers that have no workspace records to be biased by."""

from functools import cache

from ai_fill.pipeline.context import Locale
from ai_fill.pipeline.text.language.lexicon import load_lexicon
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, NOUN_TAGS, Tag


@cache
def list_bias_phrases(locale: Locale) -> tuple[str, ...]:
    """Return first names, makes, models and trade terms, in lower case without accents."""
    phrases = load_lexicon(locale).list_phrases(
        {Tag.FIRST_NAME, Tag.DEVICE, *BRAND_TAGS, *NOUN_TAGS}
    )
    return tuple(" ".join(phrase) for phrase in phrases)
