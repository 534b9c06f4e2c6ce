"""The e-mail that carries a sign-in code."""

from celery import shared_task
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from tezgah.auth.models import SignInCode
from tezgah.core.clock import get_current_time
from tezgah.core.mail import MailDeliveryError, deliver_mail
from tezgah.extensions import db

CODE_MAIL_SUBJECT = "Tezgah doğrulama kodunuz"
CODE_MAIL_BODY = """Doğrulama kodunuz: {code}

Kod 10 dakika geçerlidir ve bir kez kullanılabilir. Kimseyle paylaşmayın.
Giriş yapmayı siz istemediyseniz bu iletiyi yok sayabilirsiniz.
"""


@shared_task(
    autoretry_for=(MailDeliveryError, OperationalError),
    retry_backoff=1,
    retry_backoff_max=10,
    max_retries=150,
)
def send_code_mail(email: str, code: str, code_hash: str) -> None:
    """Retried while the code is valid. A replaced or expired code would only mislead."""
    valid_hash = db.session.scalar(
        select(SignInCode.code_hash).where(
            SignInCode.email == email, SignInCode.expires_at > get_current_time()
        )
    )
    db.session.close()  # Releases the connection before waiting for the mail server.
    if valid_hash == code_hash:
        deliver_mail(email, CODE_MAIL_SUBJECT, CODE_MAIL_BODY.format(code=code))
