"""Loads the word lists under `words/`. docs/fill-text.md describes their format."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from configparser import ConfigParser
from decimal import Decimal
from functools import cache
from itertools import product
from pathlib import Path

from ai_fill.pipeline.context import Locale
from ai_fill.pipeline.text.language.morphology import conjugate_verb, fold_text, stem_noun
from ai_fill.pipeline.text.language.phonetics import encode_sound
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, Tag

WORDS_DIRECTORY = Path(__file__).parent / "words"

_LABOR_NAMES: dict[Locale, str] = {"pt-BR": "Mão de obra", "en": "Labor"}

Phrase = tuple[str, ...]


class Lexicon:
    """What the parser knows about one language, apart from any workspace. Read-only."""

    def __init__(self, locale: Locale) -> None:
        self.locale = locale
        # English noun phrases end with their head ("oil filter"); Portuguese ones start with it.
        self.is_head_final = locale == "en"
        self.labor_name = _LABOR_NAMES[locale]
        self._files = _read_files(locale)
        self.numbers = {word: Decimal(value) for word, value in self._read_pairs("numbers")}
        self.number_words_by_sound = {encode_sound(word, locale): word for word in self.numbers}
        self.number_homophones = {
            word: Decimal(value) for word, value in self._read_pairs("number_homophones")
        }
        self.unit_homophones = dict(self._read_pairs("unit_homophones"))
        self.denominators = {word: int(value) for word, value in self._read_pairs("denominators")}
        self.repeats = {word: int(value) for word, value in self._read_pairs("repeats")}
        self.spelled_characters = dict(self._read_pairs("spelled_characters"))
        self.line_indexes = {word: int(value) for word, value in self._read_pairs("line_indexes")}
        self.action_nouns = {
            form: noun
            for verb, noun in self._read_pairs("actions")
            for form in conjugate_verb(verb, locale)
        }
        self._stem_tags = self._build_stem_tags()
        self._literal_tags = self._build_literal_tags()
        self.synonyms = self._build_groups("synonyms")
        self.opposites = self._build_groups("opposites")
        self.labor_phrases = self.list_phrases((Tag.LABOR,))
        self.model_phrases = frozenset(self.list_phrases((Tag.MODEL,)))
        self.listed_words = frozenset(word for phrase in self._literal_tags for word in phrase)
        self.function_words = frozenset(
            phrase[0] for phrase in self.list_phrases(FUNCTION_TAGS | {Tag.COMMON})
        )
        self.phrase_prefixes = frozenset(
            phrase[:length]
            for phrase in (*self._literal_tags, *self._stem_tags, *self.synonyms)
            for length in range(1, len(phrase))
        )

    def stem_word(self, word: str) -> str:
        """Return the term under which `word` is indexed. A verb has the term of its noun."""
        stem = stem_noun(word, self.locale)
        noun = self.action_nouns.get(word)
        if noun is None and self.locale == "en":
            noun = self.action_nouns.get(stem)
        return stem_noun(fold_text(noun), self.locale) if noun else stem

    def get_tags(self, words: Phrase, terms: Phrase) -> frozenset[Tag]:
        return frozenset((*self._literal_tags.get(words, ()), *self._stem_tags.get(terms, ())))

    def get_word_tags(self, word: str) -> frozenset[Tag]:
        return self.get_tags((word,), (self.stem_word(word),))

    def get_plural_tags(self, singular: str) -> frozenset[Tag]:
        """Return the tags of an unlisted plural. Only an everyday word passes its tag on."""
        tags = self.get_tags((singular,), ())
        return tags if tags == {Tag.COMMON} else frozenset()

    def list_phrases(self, tags: Collection[Tag]) -> list[Phrase]:
        """Return the words and phrases that are listed under any of `tags`."""
        entries = (*self._read_section("literal"), *self._read_section("inflected"))
        phrases = [
            phrase for key, pattern in entries if key in tags for phrase in _expand_pattern(pattern)
        ]
        if Tag.ACTION in tags:
            phrases.extend(
                (fold_text(word),) for pair in self._read_pairs("actions") for word in pair
            )
        return list(dict.fromkeys(phrases))

    def _read_section(self, section: str) -> Iterator[tuple[str, str]]:
        for file in self._files:
            if file.has_section(section):
                for key, value in file.items(section):
                    yield from ((key, entry) for entry in value.split())

    def _read_table(self, name: str) -> list[list[str]]:
        return [entry.split("=") for key, entry in self._read_section("tables") if key == name]

    def _read_pairs(self, name: str) -> list[tuple[str, str]]:
        return [(fold_text(key), value) for *keys, value in self._read_table(name) for key in keys]

    def _stem_phrases(self, pattern: str) -> list[Phrase]:
        return [tuple(map(self.stem_word, phrase)) for phrase in _expand_pattern(pattern)]

    def _build_literal_tags(self) -> dict[Phrase, set[Tag]]:
        tags: dict[Phrase, set[Tag]] = defaultdict(set)
        for key, pattern in self._read_section("literal"):
            for phrase in _expand_pattern(pattern):
                tags[phrase].add(Tag(key))
        for key, verb in self._read_section("tables"):
            for form in (
                conjugate_verb(fold_text(verb), self.locale) if key == "common_verbs" else ()
            ):
                if (self.stem_word(form),) not in self._stem_tags:
                    tags.setdefault((form,), {Tag.COMMON})
        for form, noun in self.action_nouns.items():
            if form != fold_text(noun):
                tags[(form,)].add(Tag.VERB)
        return dict(tags)

    def _build_stem_tags(self) -> dict[Phrase, set[Tag]]:
        tags: dict[Phrase, set[Tag]] = defaultdict(set)
        for key, pattern in self._read_section("inflected"):
            for phrase in self._stem_phrases(pattern):
                tags[phrase].add(Tag(key))
        for form in self.action_nouns:
            tags[(self.stem_word(form),)].add(Tag.ACTION)
        return dict(tags)

    def _build_groups(self, name: str) -> dict[Phrase, list[Phrase]]:
        """Map each phrase of the table `name` to the other phrases of its groups."""
        related: dict[Phrase, list[Phrase]] = defaultdict(list)
        for patterns in self._read_table(name):
            group = [phrase for pattern in patterns for phrase in self._stem_phrases(pattern)]
            for phrase in group:
                related[phrase].extend(other for other in group if other != phrase)
        return dict(related)


@cache
def load_lexicon(locale: Locale) -> Lexicon:
    return Lexicon(locale)


def _read_files(locale: Locale) -> list[ConfigParser]:
    files = []
    for directory in ("shared", locale):
        for path in sorted((WORDS_DIRECTORY / directory).glob("*.ini")):
            file = ConfigParser(interpolation=None, delimiters=(":",))
            file.read(path, encoding="utf-8")
            files.append(file)
    return files


def _expand_pattern(pattern: str) -> Iterator[Phrase]:
    """Expand "take_it|that_off" to ("take", "it", "off") and ("take", "that", "off")."""
    choices = (part.split("|") for part in fold_text(pattern).split("_"))
    return (tuple(filter(None, words)) for words in product(*choices))
