"""What a list of orders or sales receipts shows of each one's lines."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import InstrumentedAttribute

from tezgah.core.bundles import RecordBundle
from tezgah.core.pagination import Page
from tezgah.extensions import db
from tezgah.products.summary import PRODUCT_SUMMARY


def add_line_summaries(
    documents: Page[Any], document_id: InstrumentedAttribute[UUID], **aggregates: Any
) -> Page[Mapping[str, Any]]:
    """Add first_line, line_count and aggregates to each row; document_id is the lines' column."""
    line: Any = document_id.class_
    aggregates["line_count"] = func.count()
    rows = db.session.execute(
        select(
            document_id.label("id"),
            RecordBundle("first_line", line.id, line.qty, PRODUCT_SUMMARY),
            *(
                value.over(partition_by=document_id).label(name)
                for name, value in aggregates.items()
            ),
        )
        .join(line.product)
        .where(document_id.in_([document.id for document in documents.items]))
        .ext(distinct_on(document_id))
        .order_by(document_id, line.position)
    )
    summaries = {row.id: row._asdict() for row in rows}
    # A draft that was deleted between the two statements has no lines.
    return Page(
        [row._asdict() | summaries[row.id] for row in documents.items if row.id in summaries],
        documents.next_cursor,
    )
