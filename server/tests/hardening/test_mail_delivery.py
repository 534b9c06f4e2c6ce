import ssl
import subprocess
from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
import time_machine
from aiosmtpd.controller import Controller
from kombu.exceptions import OperationalError

from tests.support.api import generate_email
from tests.support.mailbox import Mailbox, find_free_port
from tezgah.auth import code_mail
from tezgah.auth.code_mail import send_code_mail
from tezgah.core.mail import MailDeliveryError, deliver_mail, send_mail


@pytest.fixture
def queue_code_mail(api, monkeypatch):
    """Return a function that requests a code, and gives its task's arguments instead of a mail."""
    enqueue = Mock()
    monkeypatch.setattr(send_code_mail, "apply_async", enqueue)

    def request_code(email):
        api.post("/auth/code", {"email": email})
        return enqueue.call_args.args[0]

    return request_code


@pytest.fixture
def deliver_mail_mock(monkeypatch):
    monkeypatch.setattr(code_mail, "deliver_mail", Mock())
    return code_mail.deliver_mail


@pytest.fixture
def tls_mailbox(app, tmp_path, monkeypatch):
    """A mail server with a self-signed certificate, which the app is set to use."""
    certificate_path = tmp_path / "certificate.pem"
    command = "openssl req -x509 -newkey ed25519 -nodes -subj /CN=mail -keyout key.pem"
    options = ["-addext", "subjectAltName=IP:127.0.0.1", "-out", certificate_path]
    subprocess.run([*command.split(), *options], cwd=tmp_path, check=True, capture_output=True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, tmp_path / "key.pem")
    mailbox = Mailbox(find_free_port())
    mailbox.certificate_path = certificate_path
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, tls_context=context)
    controller.start()
    monkeypatch.setattr(app.extensions["mail"], "port", mailbox.port)
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)
    yield mailbox
    controller.stop()


def test_untrusted_certificate_is_refused(app, tls_mailbox):
    with app.app_context(), pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        deliver_mail(generate_email(), "Konu", "Metin")


def test_trusted_certificate_is_accepted(app, tls_mailbox, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tls_mailbox.certificate_path))

    with app.app_context():
        deliver_mail(generate_email(), "Konu", "Metin")

    assert len(tls_mailbox.messages) == 1


def test_code_is_retried_until_the_mail_server_accepts_it(api, deliver_mail_mock):
    deliver_mail_mock.side_effect = [MailDeliveryError, MailDeliveryError, None]

    api.post("/auth/code", {"email": generate_email()})

    assert deliver_mail_mock.call_count == 3


def test_replaced_code_is_not_mailed(queue_code_mail, deliver_mail_mock):
    email = generate_email()
    first_arguments = queue_code_mail(email)
    queue_code_mail(email)

    send_code_mail(*first_arguments)

    deliver_mail_mock.assert_not_called()


def test_expired_code_is_not_mailed(queue_code_mail, deliver_mail_mock):
    arguments = queue_code_mail(generate_email())

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=10)):
        send_code_mail(*arguments)

    deliver_mail_mock.assert_not_called()


def test_code_that_cannot_be_queued_is_reported(api, monkeypatch):
    monkeypatch.setattr(send_code_mail, "apply_async", Mock(side_effect=OperationalError))

    error = api.post("/auth/code", {"email": generate_email()}, status=503)

    assert error["code"] == "mail_unavailable"


def test_retry_of_an_invite_that_could_not_be_queued_sends_the_mail(api, mailbox, monkeypatch):
    body = {"email": generate_email()}
    with monkeypatch.context() as patch:
        patch.setattr(send_mail, "apply_async", Mock(side_effect=OperationalError))
        api.post("/invites", body, key="key-1", status=503)

    api.post("/invites", body, key="key-1", status=201)

    assert "davet" in mailbox.get_last_message(body["email"])["Subject"]
