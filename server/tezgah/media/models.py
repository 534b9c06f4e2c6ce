from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.models import CompanyRecord


class Photo(CompanyRecord):
    """An uploaded JPEG. Its id is the key that records list in photoKeys."""

    __tablename__ = "photos"

    is_attached: Mapped[bool] = mapped_column(default=False)
