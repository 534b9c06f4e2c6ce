from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.models import TIMESTAMP
from tezgah.extensions import Base


class SignInCode(Base):
    """The one valid code of an e-mail address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(TIMESTAMP)
    attempt_count: Mapped[int]
