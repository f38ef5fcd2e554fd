"""Single-use sign-in codes. An address has one valid code at a time."""

import math
import secrets
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import Throttled

from accounts.mail import queue_mail
from accounts.mail_texts import build_code_mail
from accounts.models import EmailChallenge
from core.errors import ApplicationError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(seconds=30)
MAX_CODES_BY_WINDOW = {timedelta(days=1): 15, timedelta(hours=1): 5}


@transaction.atomic
def request_code(*, email: str, locale: str) -> int:
    """Mails a new code, and returns the seconds until another can be requested.

    A repeat within RESEND_INTERVAL sends nothing and leaves the first code valid.
    """
    challenge, _ = EmailChallenge.objects.select_for_update().get_or_create(email=email)
    if not challenge.code_hash or timezone.now() >= challenge.issued_at + RESEND_INTERVAL:
        _check_request_limits(challenge)
        queue_mail(email, build_code_mail(_issue_code(challenge), locale))
    return _count_seconds_until(challenge.issued_at + RESEND_INTERVAL)


def consume_code(*, email: str, code: str) -> None:
    """Raises ApplicationError unless `code` is the valid code of `email`."""
    with transaction.atomic():
        challenge = _lock_open_challenge(email)
        is_correct = constant_time_compare(challenge.code_hash, _hash_code(email, code))
        if is_correct:
            challenge.code_hash = ""
        else:
            challenge.failed_attempt_count += 1
        challenge.save()
    # Raised after the commit, because a rollback would undo the count of the failed attempt.
    if not is_correct:
        raise ApplicationError("code_incorrect", "`code` does not match the code sent to `email`.")


def delete_expired_challenges() -> None:
    EmailChallenge.objects.filter(issued_at__lt=timezone.now() - max(MAX_CODES_BY_WINDOW)).delete()


def _issue_code(challenge: EmailChallenge) -> str:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    challenge.code_hash = _hash_code(challenge.email, code)
    challenge.failed_attempt_count = 0
    challenge.issued_at = timezone.now()
    issue_times = [*challenge.recent_issue_times, challenge.issued_at]
    challenge.recent_issue_times = issue_times[-max(MAX_CODES_BY_WINDOW.values()) :]
    challenge.save()
    return code


def _check_request_limits(challenge: EmailChallenge) -> None:
    for window, max_count in MAX_CODES_BY_WINDOW.items():
        if len(challenge.recent_issue_times) < max_count:
            continue
        wait_seconds = _count_seconds_until(challenge.recent_issue_times[-max_count] + window)
        if wait_seconds > 0:
            message = f"`email` reached the limit of {max_count} codes in {window}."
            raise Throttled(wait_seconds, message, "too_many_codes")


def _lock_open_challenge(email: str) -> EmailChallenge:
    challenges = EmailChallenge.objects.filter(issued_at__gt=timezone.now() - CODE_LIFETIME)
    challenge = challenges.select_for_update().filter(email=email).exclude(code_hash="").first()
    if challenge is None:
        raise ApplicationError("code_expired", "`email` has no valid code: request a new one.")
    if challenge.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        message = f"The code is locked after {MAX_FAILED_ATTEMPTS} failed attempts."
        raise ApplicationError("code_locked", message)
    return challenge


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits is reversed by enumeration.
    return salted_hmac("accounts.email_code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _count_seconds_until(instant: datetime) -> int:
    return math.ceil((instant - timezone.now()).total_seconds())
