"""Reads letters that were spelled aloud: "agá quatro" is H4 and "cê gê" is CG."""

from collections.abc import Callable
from dataclasses import replace

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Tokens, rewrite_token

MAX_ACRONYM_LENGTH = 5
# Plates and serials are read letter by letter in a later stage.
IDENTIFIER_WINDOW = 9


def join_spelled_letters(
    tokens: Tokens, is_acronym: Callable[[str], bool], lexicon: Lexicon
) -> Tokens:
    joined = Tokens()
    index = 0
    while index < len(tokens):
        token = tokens[index]
        spelling = _read_spelling(tokens, index, is_acronym, lexicon)
        index += len(spelling) or 1
        if spelling:
            token = replace(rewrite_token(token, spelling, lexicon), end=tokens[index - 1].end)
        joined.append(token)
    return joined


def _read_spelling(
    tokens: Tokens, start: int, is_acronym: Callable[[str], bool], lexicon: Lexicon
) -> str:
    """Return the known acronym or the letter of a code that the tokens from `start` spell."""
    letters = _read_letters(tokens, start, lexicon)
    if not letters or _follows_identifier_label(tokens, start):
        return ""
    # Two letters are too few when the first is also a word: "de R22" is not "DR".
    first, second = tokens[start], tokens.get(start + 1)
    is_word = (
        first.has_any(FUNCTION_TAGS)
        and not first.is_code_letter
        and (second.is_letter or second.has_any(FUNCTION_TAGS))
    )
    for length in range(len(letters), 1 + is_word, -1):
        if is_acronym(letters[:length]) and letters[:length] not in lexicon.function_words:
            return letters[:length]
    is_beside_number = tokens.get(start - 1).is_number or tokens.get(start + 1).is_number
    is_model = (
        (letters[0], second.term) in lexicon.model_phrases
        and second.is_number
        and Tag.OF not in first.tags
    )
    return letters[0] if is_model or (first.is_unknown and is_beside_number) else ""


def _read_letters(tokens: Tokens, start: int, lexicon: Lexicon) -> str:
    letters = ""
    for index in range(start, start + MAX_ACRONYM_LENGTH):
        token = tokens.get_continuation(index) if letters else tokens[index]
        letter = lexicon.spelled_characters.get(token.text, token.text)
        if len(letter) != 1 or not letter.isalpha() or token.is_attached:
            break
        letters += letter
    return letters


def _follows_identifier_label(tokens: Tokens, index: int) -> bool:
    return tokens.has_recent(index, IDENTIFIER_WINDOW, (Tag.PLATE_LABEL, Tag.SERIAL_LABEL))
