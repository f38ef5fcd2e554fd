"""Transactional mail: one layout, sent over SMTP by a Celery task."""

import json
from dataclasses import asdict, dataclass

from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string

from core.encryption import decrypt_secret, encrypt_secret
from core.task_queue import queue_task


@dataclass(frozen=True)
class MailContent:
    locale: str
    subject: str
    heading: str
    introduction: str
    # The value that the reader types into the app.
    highlight: str
    instructions: str
    footer: str


def queue_mail(recipient: str, content: MailContent) -> None:
    """Sends the mail after the current transaction commits."""
    # Encrypted, because task arguments are readable in the broker and in the workers' logs.
    encrypted_content = encrypt_secret(json.dumps(asdict(content)).encode())
    queue_task(deliver_mail, recipient, encrypted_content)


# smtplib's exceptions derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=7)
def deliver_mail(recipient: str, encrypted_content: str) -> None:
    content = MailContent(**json.loads(decrypt_secret(encrypted_content)))
    paragraphs = [content.introduction, content.highlight, content.instructions, content.footer]
    send_mail(
        # The subject can hold a user's text, and a header cannot hold a line break.
        subject=" ".join(content.subject.split()),
        message="\n\n".join(paragraphs),
        from_email=None,
        recipient_list=[recipient],
        html_message=render_to_string("accounts/mail.html", asdict(content)),
    )
