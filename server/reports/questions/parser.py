"""Turns a question into a query. Every word must be accounted for, so nothing is guessed."""

from dataclasses import dataclass, replace
from datetime import date
from typing import get_args

from ai_fill.pipeline.context import Locale
from reports.periods import Period
from reports.questions.classifier import ITEM_TERMS, classify_terms
from reports.questions.people import NameMatch, PersonIndex
from reports.questions.period_parser import TIME_TERMS, parse_period
from reports.questions.query import (
    AmbiguousNameError,
    FinanceQuery,
    Grouping,
    Metric,
    Person,
    PersonRole,
    UnrecognizedQuestionError,
)
from reports.questions.vocabulary import Vocabulary, load_vocabulary

MAX_ROW_LIMIT = 50
RANKED_TERMS = {"most", "customer", "technician", *ITEM_TERMS}


@dataclass(frozen=True)
class QuestionContext:
    today: date
    people: PersonIndex
    # The user's choice among the candidates of an AmbiguousNameError.
    person_id: str | None = None


def parse_question(text: str, locale: Locale, context: QuestionContext) -> FinanceQuery:
    """Tries `locale`, then the other languages.

    Raises UnrecognizedQuestionError or AmbiguousNameError.
    """
    errors = []
    for candidate_locale in dict.fromkeys([locale, *get_args(Locale)]):
        try:
            return _parse_in_language(text, load_vocabulary(candidate_locale), context)
        except UnrecognizedQuestionError as error:
            errors.append(error)
    raise min(errors, key=lambda error: len(error.unknown_words))


def _parse_in_language(text: str, vocabulary: Vocabulary, context: QuestionContext) -> FinanceQuery:
    words = [
        word if context.people.has_word(word) else vocabulary.correct_spelling(word)
        for word in vocabulary.split_question(text)
    ]
    name_indexes = _find_name_indexes(words, vocabulary, context.people)
    matches = context.people.find_best_matches(words, name_indexes, vocabulary)
    terms = _read_terms(words, matches[0] if matches else None, vocabulary)
    row_limit = _pop_row_limit(terms)
    query = classify_terms(set(terms))

    period = parse_period(terms, today=context.today, is_day_first=vocabulary.is_day_first)
    is_balance = query.metric in (Metric.DEBTS, Metric.OPEN_QUOTES)
    if is_balance and period == Period(context.today, context.today):
        # "Who owes me today" means "as of today".
        period = Period()
    person = _choose_person(matches, terms, query.metric, context.person_id) if matches else None
    if person and person.role == PersonRole.CUSTOMER and query.grouping == Grouping.CUSTOMER:
        query = replace(query, grouping=None)
    return replace(query, period=period, person=person, row_limit=row_limit)


def _find_name_indexes(words: list[str], vocabulary: Vocabulary, people: PersonIndex) -> set[int]:
    """Returns the indexes of the words that may be part of a name."""
    phrases = [
        phrase for phrase in vocabulary.scan_phrases(words) if phrase.end == phrase.start + 1
    ]
    unknown_indexes = {phrase.start for phrase in phrases if phrase.terms is None}
    # "April" is a customer in "does April owe", and a month in "in April".
    homograph_indexes = {
        index
        for index in (phrase.start for phrase in phrases)
        if words[index] in vocabulary.name_homographs
        and people.has_word(words[index])
        and (index == 0 or words[index - 1] not in vocabulary.time_prepositions)
    }
    return unknown_indexes.union(people.find_full_name(words)) or homograph_indexes


def _read_terms(words: list[str], name: NameMatch | None, vocabulary: Vocabulary) -> list[str]:
    terms = ["name"] if name else []
    unknown_words = []
    for segment in [words[: name.start], words[name.end :]] if name else [words]:
        for phrase in vocabulary.scan_phrases(segment):
            if phrase.terms is None:
                unknown_words.append(segment[phrase.start])
            terms.extend(phrase.terms or ())
    if unknown_words:
        raise UnrecognizedQuestionError(*unknown_words)
    return terms


def _pop_row_limit(terms: list[str]) -> int | None:
    """Removes and returns the number in "top 5" or "3 best customers"."""
    for index, term in enumerate(terms):
        if not term.isdigit() or not 0 < int(term) <= MAX_ROW_LIMIT:
            continue
        previous, _, following = ["", *terms, ""][index : index + 3]
        is_ranked = previous == "most" or following in RANKED_TERMS
        if is_ranked and not {previous, following} & {*TIME_TERMS, "to", "until"}:
            return int(terms.pop(index))
    return None


def _choose_person(
    matches: list[NameMatch], terms: list[str], metric: Metric, person_id: str | None
) -> Person:
    if chosen := [match.person for match in matches if match.person.id == person_id]:
        return chosen[0]
    if "technician" in terms:
        matches = _filter_role(matches, PersonRole.TECHNICIAN)
    elif metric == Metric.DEBTS and not {"order", "service"} & set(terms):
        matches = _filter_role(matches, PersonRole.CUSTOMER)
    elif {"customer", "paid"} & set(terms):
        matches = _filter_role(matches, PersonRole.CUSTOMER) or matches

    if not matches:
        raise UnrecognizedQuestionError
    if len(matches) > 1 or not matches[0].is_confident:
        raise AmbiguousNameError([match.person for match in matches])
    return matches[0].person


def _filter_role(matches: list[NameMatch], role: PersonRole) -> list[NameMatch]:
    return [match for match in matches if match.person.role == role]
