from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string

from apps.accounts.models import User

# `smtplib.SMTPException` and socket errors are both `OSError`.
retrying_task = shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=8)


def deliver_mail(*, recipient: str, subject: str, paragraphs: list[str], code: str = "") -> None:
    context = {"subject": subject, "paragraphs": paragraphs, "code": code}
    send_mail(
        subject,
        render_to_string("accounts/mail.txt", context),
        from_email=None,
        recipient_list=[recipient],
        html_message=render_to_string("accounts/mail.html", context),
    )


@retrying_task
def send_notice(recipient: str, subject: str, paragraphs: list[str]) -> None:
    deliver_mail(recipient=recipient, subject=subject, paragraphs=paragraphs)


def queue_notice(*, user: User, subject: str, paragraphs: list[str]) -> None:
    """Mail `user` after commit, if they have an address. A broker failure is only logged."""
    if recipient := user.email:
        transaction.on_commit(
            lambda: send_notice.delay(recipient, subject, paragraphs), robust=True
        )
