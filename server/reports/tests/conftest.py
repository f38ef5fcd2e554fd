import pytest

from tests.reports import ask_question, request_financial_report


@pytest.fixture
def get_answer(owner_client):
    return lambda text: ask_question(owner_client, text)["answer"]


@pytest.fixture
def get_report(owner_client):
    return lambda **options: request_financial_report(owner_client, **options)
