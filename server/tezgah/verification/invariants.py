"""What must hold between stored figures and the postings behind them.

The queries are plain SQL on purpose: they share no code with what they check. Each returns
rows of (company_id, record, stored, expected), and may use the parameter company_id.
"""

COMPANY_FILTER = "(:company_id IS NULL OR company_id = :company_id)"
NUMBERED_TABLES = (
    "customer_orders",
    "deliveries",
    "maintenance_records",
    "payments",
    "purchase_orders",
    "sales_receipts",
    "stock_documents",
    "subcontract_orders",
    "work_orders",
)
_DOCUMENT_NUMBERS = " UNION ".join(
    f"SELECT company_id, no FROM {table} WHERE no IS NOT NULL" for table in NUMBERED_TABLES
)


def _compare_with_sum(stored: str, parts: str) -> str:
    """Both queries select (company_id, record, value). A missing side counts as zero."""
    return f"""
        SELECT company_id, record, coalesce(stored.value, 0), coalesce(total.value, 0)
        FROM (
            SELECT * FROM ({stored}) AS figure (company_id, record, value) WHERE {COMPANY_FILTER}
        ) AS stored
        FULL JOIN (
            SELECT company_id, record, sum(value) AS value
            FROM ({parts}) AS part (company_id, record, value) WHERE {COMPANY_FILTER} GROUP BY 1, 2
        ) AS total USING (company_id, record)
    """


INVARIANTS = {
    "stock balance": _compare_with_sum(
        "SELECT company_id, product_id || '/' || warehouse_id, qty FROM stock_balances",
        "SELECT company_id, product_id || '/' || warehouse_id, qty FROM stock_movements",
    ),
    "product total": _compare_with_sum(
        "SELECT company_id, id, total_qty FROM products",
        "SELECT company_id, product_id, qty FROM stock_movements",
    ),
    "quantity at subcontractors": _compare_with_sum(
        "SELECT company_id, id, at_subcontractor_qty FROM products",
        "SELECT company_id, sent_product_id, at_subcontractor_qty FROM subcontract_orders",
    ),
    "account balance": _compare_with_sum(
        "SELECT company_id, id, balance FROM accounts",
        "SELECT company_id, account_id, amount FROM ledger_entries",
    ),
    "account debit total": _compare_with_sum(
        "SELECT company_id, id, debit_total FROM accounts",
        """SELECT company_id, account_id, amount FROM ledger_entries
           WHERE (amount > 0) <> is_reversal""",
    ),
    "account month total": _compare_with_sum(
        """SELECT company_id, account_id || to_char(month, '/YYYY-MM'), amount
           FROM ledger_month_totals""",
        "SELECT company_id, account_id || to_char(date, '/YYYY-MM'), amount FROM ledger_entries",
    ),
    "payment amount": _compare_with_sum(
        "SELECT company_id, id, amount FROM payments WHERE reversal_reason IS NULL",
        "SELECT company_id, source_id, amount FROM ledger_entries WHERE ref_type = 'payment'",
    ),
    "delivery line quantity": _compare_with_sum(
        "SELECT company_id, id, qty - reversed_qty FROM delivery_lines",
        """SELECT company_id, source_id, abs(sum(qty)) FROM stock_movements
           WHERE type IN ('purchase_in', 'sub_out', 'sub_in') GROUP BY 1, 2""",
    ),
    "received quantity": _compare_with_sum(
        """SELECT company_id, id, received_qty FROM purchase_lines
           UNION ALL SELECT company_id, id, returned_qty FROM subcontract_orders""",
        """SELECT line.company_id, line_id, qty - reversed_qty
           FROM delivery_lines AS line JOIN deliveries ON deliveries.id = delivery_id
           WHERE parent_type <> 'sub_out' AND NOT is_unprocessed""",
    ),
    "supplier credit": _compare_with_sum(
        """SELECT company_id, id, posted_amount FROM purchase_orders
           UNION ALL SELECT company_id, id, posted_amount FROM subcontract_orders""",
        """SELECT entry.company_id, parent_id, -entry.amount
           FROM ledger_entries AS entry JOIN deliveries ON deliveries.id = source_id""",
    ),
    "sold quantity": _compare_with_sum(
        """SELECT company_id, id, qty - reversed_qty FROM sales_receipt_lines
           WHERE date IS NOT NULL AND qty > 0""",
        "SELECT company_id, source_id, -qty FROM stock_movements WHERE type = 'sale_out'",
    ),
    "sales receipt total": _compare_with_sum(
        "SELECT company_id, id, grand_total FROM sales_receipts WHERE status <> 'draft'",
        "SELECT company_id, ref_id, amount FROM ledger_entries WHERE type = 'sale'",
    ),
    "shipped quantity": _compare_with_sum(
        "SELECT company_id, id, shipped_qty FROM order_lines",
        """SELECT company_id, order_line_id, qty FROM sales_receipt_lines
           WHERE date IS NOT NULL AND order_line_id IS NOT NULL""",
    ),
    "card good quantity": _compare_with_sum(
        "SELECT company_id, id, good_qty FROM operation_cards",
        "SELECT company_id, card_id, good_qty FROM production_entries WHERE status = 'approved'",
    ),
    "produced quantity": _compare_with_sum(
        "SELECT company_id, id, produced_qty FROM work_orders",
        """SELECT entry.company_id, work_order_id, qty
           FROM stock_movements JOIN production_entries AS entry ON entry.id = source_id
           WHERE type = 'production_in'""",
    ),
    "consumed quantity": _compare_with_sum(
        """SELECT company_id, work_order_id || '/' || product_id, consumed_qty
           FROM work_order_components""",
        """SELECT entry.company_id, work_order_id || '/' || movement.product_id, -qty
           FROM stock_movements AS movement
           JOIN production_entries AS entry ON entry.id = source_id
           WHERE type = 'consumption_out'""",
    ),
    "purchase status": """
        SELECT purchase.company_id, no, status, CASE
            WHEN sum(received_qty) = 0 AND close_reason IS NOT NULL THEN 'cancelled'
            WHEN sum(received_qty) = 0 THEN 'open'
            WHEN close_reason IS NOT NULL OR bool_and(received_qty = qty) THEN 'received'
            ELSE 'partial' END
        FROM purchase_orders AS purchase JOIN purchase_lines ON purchase_id = purchase.id
        GROUP BY purchase.id
    """,
    "order status": """
        SELECT customer_order.company_id, no, status, CASE
            WHEN is_closed_short OR bool_and(shipped_qty = qty) THEN 'completed'
            WHEN sum(shipped_qty) > 0 THEN 'partially_shipped'
            WHEN bool_or(planned_qty > 0) THEN 'in_production'
            ELSE 'open' END
        FROM customer_orders AS customer_order JOIN order_lines ON order_id = customer_order.id
        WHERE status <> 'cancelled' GROUP BY customer_order.id
    """,
    "last document number": _compare_with_sum(
        "SELECT company_id, prefix || '-' || year, last_number FROM document_counters",
        f"""SELECT company_id, left(no, 7), max(split_part(no, '-', 3)::int)
            FROM ({_DOCUMENT_NUMBERS}) AS document GROUP BY 1, 2""",
    ),
    "document count": _compare_with_sum(
        "SELECT company_id, prefix || '-' || year, last_number FROM document_counters",
        f"SELECT company_id, left(no, 7), 1 FROM ({_DOCUMENT_NUMBERS}) AS document",
    ),
}
