"""What the words around a stretch of tokens say about its being a name."""

from ai_fill.pipeline.text.language.reader import list_readings
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, FUNCTION_TAGS, NAME_TAGS, NOUN_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.utterance import Utterance

MAX_WORDS_AFTER_LABEL = 3
MAX_LABEL_DISTANCE = 4

LABEL_TAGS = frozenset({Tag.CUSTOMER_LABEL, Tag.NEW_CUSTOMER})
ASSET_TAGS = BRAND_TAGS | {
    Tag.DEVICE,
    Tag.GENERIC_DEVICE,
    Tag.AMBIGUOUS_MODEL,
    Tag.DESCRIPTOR,
    Tag.MODEL_VARIANT,
}


def find_labeled_indexes(utterance: Utterance) -> dict[int, frozenset[Tag]]:
    """Map each token index that can start a name after "cliente" or the like to that label."""
    tokens = utterance.tokens
    labels: dict[int, frozenset[Tag]] = {}
    for start in range(len(tokens)):
        for end, tags in list_readings(tokens, start, utterance.lexicon):
            if not tags & LABEL_TAGS:
                continue
            for index in range(end, end + MAX_WORDS_AFTER_LABEL):
                labels[index] = labels.get(index, frozenset()) | (tags & LABEL_TAGS)
                word = tokens.get(index)
                # Only Portuguese puts an article before a name.
                if not word.has_any(FUNCTION_TAGS) or (
                    Tag.ARTICLE in word.tags and utterance.lexicon.locale == "en"
                ):
                    break
    return labels


def has_name_context(tokens: Tokens, start: int, end: int) -> bool:
    return (
        is_owner_position(tokens, start, end)
        or Tag.TITLE in tokens[start].tags
        or tokens.get_preceding(start).has_any((Tag.TITLE, Tag.RECIPIENT))
    )


def is_owner_position(tokens: Tokens, start: int, end: int) -> bool:
    """Detect "Gol do <name>", "<name>'s Civic" and "<name>, telefone"."""
    following = tokens.get(end)
    precedes_phone = (
        Tag.PHONE_LABEL in following.tags
        and tokens.get(end + 1).is_number
        and not _can_be_name(tokens.get_preceding(start))
    )
    if precedes_phone or Tag.POSSESSIVE in following.tags:
        return True
    owned = tokens.get(start - 2)
    is_part_owned = owned.has_any(NOUN_TAGS) and Tag.DEVICE not in owned.tags
    return (
        Tag.OF_THE in tokens.get_preceding(start).tags
        and tokens.has_recent(start, MAX_LABEL_DISTANCE, ASSET_TAGS)
        and not is_part_owned
    )


def has_no_other_meaning(token: Token) -> bool:
    """Tell a word that can only be a name from "Bill" or "Rosa"."""
    return token.tags <= NAME_TAGS and not token.is_number and not token.is_letter


def follows_first_name(tokens: Tokens, index: int) -> bool:
    previous = tokens.get_preceding(index)
    return Tag.FIRST_NAME in previous.tags and has_no_other_meaning(previous)


def _can_be_name(token: Token) -> bool:
    return token.is_unknown or token.has_any(NAME_TAGS)
