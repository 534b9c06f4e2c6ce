"""E-mail, sent by the Celery worker."""

import smtplib
import ssl

from celery import Task, shared_task
from flask import current_app
from flask_mail import Connection, Message
from kombu.exceptions import OperationalError

from tezgah.core.errors import UnavailableError

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """Names only the cause's class, since an SMTP reply quotes the recipient's address."""


class VerifiedConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail lacks."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def deliver_mail(recipient: str, subject: str, body: str) -> None:
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[recipient], body=body))
    except (OSError, UnicodeError) as error:
        raise MailDeliveryError(type(error).__name__) from None


@shared_task(
    autoretry_for=(MailDeliveryError,), retry_backoff=2, retry_backoff_max=600, max_retries=30
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    deliver_mail(recipient, subject, body)


def enqueue_mail(task: Task, *arguments: str) -> None:
    """Hand a mail task to the worker now, or raise mail_unavailable."""
    try:
        # argsrepr keeps the address and the sign-in code out of the worker's log.
        task.apply_async(arguments, argsrepr="(redacted)")
    except OperationalError as error:
        raise UnavailableError("mail_unavailable", "the task queue is unreachable") from error
