"""Finds the customer or technician that a question names."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass

from ai_fill.pipeline.text.language.phonetics import compare_sounds, encode_sound
from reports.questions.query import Person
from reports.questions.vocabulary import Vocabulary, is_common_name, is_everyday_word, split_words

# A weaker match is not offered; one below CONFIDENT_SIMILARITY needs the user's confirmation.
MIN_SIMILARITY = 0.78
CONFIDENT_SIMILARITY = 0.86
HOMOPHONE_SIMILARITY = 0.99
NICKNAME_SIMILARITY = 0.96
MIN_FUZZY_LENGTH = 3
NAME_PARTICLES = frozenset({"de", "da", "do", "das", "dos", "e", "of", "and", "the"})


@dataclass(frozen=True)
class NameMatch:
    """The words from `start` up to `end` name `person`."""

    person: Person
    start: int
    end: int
    similarities: tuple[float, ...]

    @property
    def score(self) -> float:
        return sum(self.similarities)

    @property
    def is_confident(self) -> bool:
        return self.score / len(self.similarities) >= CONFIDENT_SIMILARITY


class PersonIndex:
    def __init__(self, people: Iterable[Person]) -> None:
        self._people_by_word: dict[str, list[Person]] = defaultdict(list)
        self._full_names: set[tuple[str, ...]] = set()
        for person in people:
            words = split_words(person.name)
            self._full_names.add(tuple(words))
            for word in set(words) - NAME_PARTICLES:
                self._people_by_word[word].append(person)

    def has_word(self, word: str) -> bool:
        return word in self._people_by_word

    def find_full_name(self, words: Sequence[str]) -> range:
        """Returns the indexes of a whole name of several words, which may all be everyday words."""
        for start in range(len(words)):
            for end in range(len(words), start + 1, -1):
                if tuple(words[start:end]) in self._full_names:
                    return range(start, end)
        return range(0)

    def find_best_matches(
        self, words: Sequence[str], anchor_indexes: Collection[int], vocabulary: Vocabulary
    ) -> list[NameMatch]:
        """Returns the equally good matches that include a word at one of `anchor_indexes`."""
        similarities: dict[Person, dict[int, float]] = defaultdict(dict)
        for index in anchor_indexes:
            for name_word, people in self._people_by_word.items():
                if similarity := _compare_words(words[index], name_word, vocabulary):
                    for person in people:
                        previous = similarities[person].get(index, 0)
                        similarities[person][index] = max(previous, similarity)

        matches = [_extend_match(person, words, found) for person, found in similarities.items()]
        best_score = max((match.score for match in matches), default=0)
        return [match for match in matches if match.score == best_score]


def _compare_words(word: str, name_word: str, vocabulary: Vocabulary) -> float:
    """Returns the similarity of a question's word to a name's word, or 0 if it is too low."""
    if word == name_word:
        return 1
    if name_word in vocabulary.nicknames.get(word, ()):
        return NICKNAME_SIMILARITY
    if len(word) < MIN_FUZZY_LENGTH or not (word.isalpha() and name_word.isalpha()):
        return 0
    locale = vocabulary.locale
    if is_everyday_word(word, locale):
        return 0
    similarity = compare_sounds(encode_sound(word, locale), encode_sound(name_word, locale))
    if similarity == 1:
        return HOMOPHONE_SIMILARITY
    if similarity < MIN_SIMILARITY and not name_word.startswith(word):
        return 0
    # "Roberta" is another person, whereas "Robeto" is a misspelling of "Roberto".
    if is_common_name(word, locale):
        return MIN_SIMILARITY
    return max(similarity, MIN_SIMILARITY)


def _extend_match(person: Person, words: Sequence[str], found: dict[int, float]) -> NameMatch:
    """Grows the best of `found`, similarities by word index, over the adjacent name words."""
    name_words = set(split_words(person.name)) - NAME_PARTICLES
    similarities = {index: 1.0 for index, word in enumerate(words) if word in name_words} | found
    anchor_index = max(found, key=lambda index: found[index])
    indexes = [anchor_index]
    for neighbors in (range(anchor_index + 1, len(words)), range(anchor_index - 1, -1, -1)):
        for index in neighbors:
            if index in similarities:
                indexes.append(index)
            elif words[index] not in NAME_PARTICLES:
                break
    scores = tuple(similarities[index] for index in sorted(indexes))
    return NameMatch(person, min(indexes), max(indexes) + 1, scores)
