import json
from contextlib import suppress
from datetime import date
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from config.env import BASE_DIRECTORY
from reports.questions import period_parser
from reports.questions.parser import QuestionContext, parse_question
from reports.questions.people import PersonIndex
from reports.questions.query import AmbiguousNameError, Person, UnrecognizedQuestionError

TODAY = date(2027, 3, 17)
LOCALES = ["pt-BR", "en"]
CUSTOMER_NAMES = [
    "Ana Souza",
    "April Jones",
    "Auto Peças Maio",
    "Bill Carter",
    "Carlos Menezes",
    "José da Conceição",
    "Juliana Prado",
    "Loja Total",
    "Marco Dias",
    "Marcos Andrade",
    "Marcos Oliveira",
    "Padaria Trigo Bom",
    "Roberto Tanaka",
    "Thiago Phelippe",
]
TECHNICIAN_NAMES = ["Carlos Lima", "Diego Alves"]
PEOPLE = PersonIndex(
    [Person(name, name, "customer") for name in CUSTOMER_NAMES]
    + [Person(name, name, "technician") for name in TECHNICIAN_NAMES]
)


def describe_query(query):
    start, end = query.period.start, query.period.end
    parts = [
        f"{query.metric} by {query.grouping}" if query.grouping else query.metric,
        (start or end) and f"{start or ''}..{end or ''}",
        query.person and query.person.name,
        *query.methods,
        query.item_type,
        query.ordering != "amount" and query.ordering,
        query.row_limit and f"top {query.row_limit}",
    ]
    return ", ".join(filter(None, parts))


def describe_question(text, locale, person_id=None):
    context = QuestionContext(TODAY, PEOPLE, person_id)
    try:
        return describe_query(parse_question(text, locale, context))
    except UnrecognizedQuestionError:
        return "unrecognized"
    except AmbiguousNameError as error:
        return "ambiguous: " + ", ".join(sorted(person.name for person in error.candidates))


def load_cases(path):
    for line in path.read_text(encoding="utf-8").splitlines():
        if line.startswith("["):
            expected = line.strip("[]")
        elif line and not line.startswith("#"):
            yield path.stem, line, expected


CASE_PATHS = sorted(Path(__file__).with_name("questions").glob("*.txt"))


@pytest.mark.parametrize(
    ("locale", "text", "expected"), [case for path in CASE_PATHS for case in load_cases(path)]
)
def test_question_gives_its_query(locale, text, expected):
    assert describe_question(text, locale) == expected


@pytest.mark.parametrize("locale", LOCALES)
def test_every_suggestion_of_the_app_is_understood(locale):
    path = BASE_DIRECTORY.parent / "src" / "locales" / locale / "reports.json"
    suggestions = json.loads(path.read_bytes())["suggestions"]

    descriptions = {
        key: describe_question(text.replace("{{name}}", "Ana Souza"), locale)
        for key, text in suggestions.items()
    }

    assert descriptions == {
        "topDebtor": "debts by customer",
        "customerDebt": "debts, Ana Souza",
        "received": "received by method, 2027-03-01..2027-03-31",
        "byMethod": "received, 2027-02-01..2027-02-28, pix",
        "byTechnician": "received by technician, 2027-01-01..2027-12-31",
        "topItems": "top_items by item, service, quantity",
        "averageTicket": "average_ticket, 2026-12-18..2027-03-17",
        "openQuotes": "open_quotes",
    }


def test_question_in_the_other_language_is_understood():
    assert describe_question("quanto a Ana deve", "en") == "debts, Ana Souza"


def test_chosen_candidate_resolves_an_ambiguous_name():
    description = describe_question("quanto o Marcos deve", "pt-BR", person_id="Marcos Oliveira")

    assert description == "debts, Marcos Oliveira"


PERIOD_TERMS = [
    *sorted(period_parser.TIME_TERMS | period_parser.MODIFIERS | period_parser.CONNECTORS),
    *["0", "1", "31", "0000", "2026", "9999", "9" * 30, "31/02", "1-15", "2026-01-05", "1/2/3/4"],
]


@settings(max_examples=1500)
@given(st.lists(st.sampled_from(PERIOD_TERMS), max_size=6))
def test_any_time_terms_give_an_ordered_period_or_a_refusal(terms):
    with suppress(UnrecognizedQuestionError):
        period = period_parser.parse_period(terms, today=TODAY, is_day_first=True)

        assert (period.start or date.min) <= (period.end or date.max)


@given(st.text(max_size=60), st.sampled_from(LOCALES))
def test_question_about_profit_is_refused_whatever_else_it_says(text, locale):
    assert describe_question(f"quanto entrou de lucro {text}", locale) == "unrecognized"
