"""Prints mail to the terminal, and keeps each address's last message for GET /dev/mail?to=."""

from collections.abc import Sequence

from django.core.cache import cache
from django.core.mail import EmailMessage, EmailMultiAlternatives
from django.core.mail.backends.base import BaseEmailBackend
from django.http import Http404, HttpRequest, HttpResponse

RETENTION_SECONDS = 60 * 60


class TerminalEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for recipient in message.to:
                print(f"\nMail to {recipient}: {message.subject}\n", flush=True)
                cache.set(f"mail:{recipient}", _get_html(message), RETENTION_SECONDS)
        return len(email_messages)


def _get_html(message: EmailMessage) -> object:
    return (
        message.alternatives[0][0] if isinstance(message, EmailMultiAlternatives) else message.body
    )


def show_last_mail(request: HttpRequest) -> HttpResponse:
    html = cache.get(f"mail:{request.GET.get('to')}")
    if html is None:
        raise Http404("No mail was sent to the `to` address.")
    return HttpResponse(html)
