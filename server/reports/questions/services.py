from enum import StrEnum, auto
from functools import lru_cache
from typing import Any
from uuid import UUID

from django.db.models import Max, TextField
from django.db.models.functions import Cast
from django.utils import timezone

from ai_fill.pipeline.context import Locale
from ai_fill.services import transcribe_audio
from customers.models import Customer
from orders.selectors import list_receivables
from reports.questions.answers import answer_query
from reports.questions.parser import QuestionContext, parse_question
from reports.questions.people import PersonIndex
from reports.questions.query import (
    AmbiguousNameError,
    Person,
    PersonRole,
    UnrecognizedQuestionError,
)
from reports.questions.vocabulary import load_vocabulary
from workspaces.models import Member, Workspace

MAX_QUESTION_LENGTH = 300
MAX_CANDIDATE_COUNT = 8
MAX_BIAS_NAME_COUNT = 200
CACHED_INDEX_COUNT = 32


class Outcome(StrEnum):
    ANSWERED = auto()
    AMBIGUOUS_NAME = auto()
    UNRECOGNIZED = auto()


def answer_question(
    *, workspace: Workspace, text: str, locale: Locale, person_id: str | None = None
) -> dict[str, Any]:
    """Returns the fields of FinanceQueryResultSerializer."""
    result: dict[str, Any] = {
        "question": text,
        "answer": None,
        "candidates": [],
        "unknown_words": [],
    }
    if len(text) > MAX_QUESTION_LENGTH:
        return {**result, "outcome": Outcome.UNRECOGNIZED}

    today = timezone.localdate(timezone=workspace.tzinfo)
    context = QuestionContext(today, _get_person_index(workspace), person_id)
    try:
        query = parse_question(text, locale, context)
    except UnrecognizedQuestionError as error:
        return {**result, "outcome": Outcome.UNRECOGNIZED, "unknown_words": error.unknown_words}
    except AmbiguousNameError as error:
        candidates = sorted(error.candidates, key=lambda person: person.name)[:MAX_CANDIDATE_COUNT]
        return {**result, "outcome": Outcome.AMBIGUOUS_NAME, "candidates": candidates}
    return {**result, "outcome": Outcome.ANSWERED, "answer": answer_query(workspace, query)}


def transcribe_question(*, workspace: Workspace, audio: bytes, locale: Locale) -> str:
    """Biases the recognizer toward the usual questions, the team and the customers who owe."""
    debtors = workspace.customers.filter(orders__in=list_receivables(workspace))
    phrases = [
        *load_vocabulary(locale).speech_phrases,
        *workspace.members.exclude(name="").values_list("name", flat=True),
        *debtors.values_list("name", flat=True).distinct()[:MAX_BIAS_NAME_COUNT],
    ]
    return transcribe_audio(data=audio, locale=locale, phrases=phrases)


def _get_person_index(workspace: Workspace) -> PersonIndex:
    versions = tuple(
        records.aggregate(latest=Max("version"))["latest"]
        for records in (workspace.customers, workspace.members)
    )
    return _build_person_index(workspace.id, versions)


@lru_cache(maxsize=CACHED_INDEX_COUNT)
def _build_person_index(workspace_id: UUID, versions: tuple[int | None, ...]) -> PersonIndex:
    """`versions` is only part of the cache key: any write to a name changes it."""
    text_id = Cast("id", TextField())
    customers = Customer.objects.filter(workspace=workspace_id)
    members = Member.objects.filter(workspace=workspace_id)
    return PersonIndex(
        [
            Person(person_id, name, PersonRole.CUSTOMER, phone)
            for person_id, name, phone in customers.values_list(text_id, "name", "phone")
        ]
        + [
            Person(person_id, name, PersonRole.TECHNICIAN)
            for person_id, name in members.values_list(text_id, "name")
        ]
    )
