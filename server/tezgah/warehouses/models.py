from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.models import TURKISH_TEXT, CompanyRecord, company_key, search_column


class Warehouse(CompanyRecord):
    __tablename__ = "warehouses"
    __table_args__ = (company_key(), UniqueConstraint("company_id", "search_text"))

    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    active: Mapped[bool] = mapped_column(default=True)
    search_text: Mapped[str] = search_column("name")
