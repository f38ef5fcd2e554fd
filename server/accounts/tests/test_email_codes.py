import re
from datetime import timedelta
from email import message_from_bytes, policy
from functools import partial

import pytest
from aiosmtpd.controller import Controller
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.email_codes import delete_expired_challenges
from accounts.models import EmailChallenge, User
from tests.concurrency import run_concurrently

EMAIL = "ana@example.com"


@pytest.fixture
def advance_clock(monkeypatch):
    def advance_by(**duration):
        instant = timezone.now() + timedelta(**duration)
        monkeypatch.setattr(timezone, "now", lambda: instant)

    return advance_by


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/email/verify", {"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_mailed_code_signs_in(request_code):
    assert verify_code(request_code()).json()["session"]["email"] == EMAIL


def test_address_ignores_case_and_surrounding_spaces(request_code):
    code = request_code(" Ana@Example.com ")

    assert verify_code(code, "ANA@example.com").json()["session"]["email"] == EMAIL


def test_request_creates_no_user(request_code):
    request_code()

    assert not User.objects.exists()


def test_code_is_not_stored(request_code):
    code = request_code()

    assert code not in EmailChallenge.objects.values().get().values()


def test_code_works_once(request_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 200), (600, 400)])
def test_code_is_valid_for_ten_minutes(request_code, advance_clock, age_seconds, expected_status):
    code = request_code()
    advance_clock(seconds=age_seconds)

    assert verify_code(code).status_code == expected_status


def test_code_belongs_to_its_address(request_code):
    assert verify_code(request_code(), "bruno@example.com").status_code == 400


def test_correct_code_works_after_a_typing_error(request_code):
    code = request_code()

    assert verify_code(build_wrong_code(code)).json()["code"] == "code_incorrect"
    assert verify_code(code).status_code == 200


def test_five_failed_attempts_lock_the_code(request_code):
    code = request_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))

    assert verify_code(code).json()["code"] == "code_locked"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_uses_of_a_code_start_one_session(request_code):
    responses = run_concurrently([partial(verify_code, request_code())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_immediate_repeat_of_a_request_sends_no_second_mail(request_code, mailoutbox):
    code = request_code()
    request_code()

    assert len(mailoutbox) == 1
    assert verify_code(code).status_code == 200


def test_new_code_replaces_the_previous_one(request_code, advance_clock):
    previous_code = request_code()
    advance_clock(seconds=30)
    code = request_code()

    assert verify_code(previous_code).json()["code"] == "code_incorrect"
    assert verify_code(code).status_code == 200


@pytest.mark.parametrize(("code_count", "interval_minutes"), [(5, 1), (15, 60)])
def test_requests_for_one_address_are_limited(
    client, request_code, advance_clock, code_count, interval_minutes
):
    for _ in range(code_count):
        request_code()
        advance_clock(minutes=interval_minutes)

    response = client.post("/auth/email/request", {"email": EMAIL})
    assert (response.status_code, response.json()["code"]) == (429, "too_many_codes")

    advance_clock(seconds=int(response["Retry-After"]))
    assert verify_code(request_code()).status_code == 200


def test_requests_from_one_client_address_are_limited(client, settings):
    settings.SIGN_IN_THROTTLE_RATE = "2/hour"

    responses = [
        client.post("/auth/email/request", {"email": f"user{index}@example.com"})
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [200, 200, 429]


@pytest.mark.parametrize("email", ["", "ana", "ana@exa\0mple.com", "a@b.com\nBcc: c@d.com", 5])
def test_invalid_address_is_refused(client, email):
    assert "email" in client.post("/auth/email/request", {"email": email}).json()["fields"]


def test_cleanup_keeps_a_challenge_while_it_counts_toward_a_limit(request_code, advance_clock):
    request_code("bruno@example.com")
    advance_clock(hours=2)
    request_code()
    advance_clock(hours=23)

    delete_expired_challenges()

    assert EmailChallenge.objects.get().email == EMAIL


class SmtpInbox:
    def __init__(self):
        self.messages = []
        self.pending_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.pending_failure_count:
            self.pending_failure_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_inbox(settings, unused_tcp_port):
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=unused_tcp_port)
    controller.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = controller.hostname, controller.port
    yield inbox
    controller.stop()


@pytest.mark.parametrize(
    ("locale", "expected_heading"), [("pt-BR", "Seu código de acesso"), ("en", "Your sign-in code")]
)
def test_code_is_sent_over_smtp_in_the_requested_language(
    client, smtp_inbox, django_capture_on_commit_callbacks, locale, expected_heading
):
    with django_capture_on_commit_callbacks(execute=True):
        client.post("/auth/email/request", {"email": EMAIL, "locale": locale})

    [message] = smtp_inbox.messages
    code = re.search(r"\d{6}", message.get_body(["plain"]).get_content()).group()
    assert message["To"] == EMAIL
    assert expected_heading in message.get_body(["html"]).get_content()
    assert verify_code(code).status_code == 200


def test_delivery_is_retried_after_a_temporary_smtp_failure(
    client, smtp_inbox, django_capture_on_commit_callbacks
):
    smtp_inbox.pending_failure_count = 2

    with django_capture_on_commit_callbacks(execute=True):
        client.post("/auth/email/request", {"email": EMAIL})

    assert len(smtp_inbox.messages) == 1
