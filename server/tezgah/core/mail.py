"""E-mail, sent by the Celery worker."""

import smtplib
import ssl

from celery import shared_task
from flask import current_app
from flask_mail import Connection, Message
from kombu.exceptions import OperationalError

from tezgah.core.errors import UnavailableError
from tezgah.core.transaction import run_after_commit

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail lacks."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


@shared_task(autoretry_for=(OSError,), retry_backoff=2, retry_backoff_max=60, max_retries=12)
def send_mail(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))


def send_mail_after_commit(recipient: str, subject: str, body: str) -> None:
    def enqueue_mail() -> None:
        try:
            # argsrepr keeps the address and the sign-in code out of the worker's log.
            send_mail.apply_async((recipient, subject, body), argsrepr="(redacted)")
        except OperationalError as error:
            raise UnavailableError("mail_unavailable", "the task queue is unreachable") from error

    run_after_commit(enqueue_mail)
