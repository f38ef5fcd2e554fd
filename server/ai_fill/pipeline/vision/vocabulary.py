"""The words to expect in a photo: the workspace's names and the parser's word lists."""

import re
from dataclasses import dataclass

from ai_fill.pipeline.text.index import MatchIndex
from ai_fill.pipeline.text.language.morphology import fold_text
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tags import Tag

QUANTITY = re.compile(r"\d{1,2}x|x\d{1,2}")
EDGE_PUNCTUATION = ".,:;-()*"
MIN_WORD_LENGTH = 2


@dataclass(frozen=True, slots=True)
class Vocabulary:
    index: MatchIndex

    def has_words(self, text: str) -> bool:
        """Tell whether `text` consists of expected words only."""
        words = [word.strip(EDGE_PUNCTUATION) for word in fold_text(text).split()]
        return bool(words) and all(map(self._has_word, words))

    def collect_tags(self, text: str) -> set[Tag]:
        return {tag for token in read_tokens(text, self.index.lexicon) for tag in token.tags}

    def _has_word(self, word: str) -> bool:
        if word == "r$" or QUANTITY.fullmatch(word):
            return True
        if len(word) < MIN_WORD_LENGTH or not word.isalpha():
            return False
        term = self.index.lexicon.stem_word(word)
        return bool(self.index.lexicon.get_tags((word,), (term,))) or any(
            terms.has_term(term) or terms.has_term(word)
            for terms in (self.index.items, self.index.customers, self.index.assets)
        )
