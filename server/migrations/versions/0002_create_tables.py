"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column("allow_negative_stock", sa.Boolean(), nullable=False),
        sa.Column("default_vat_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("is_setup_dismissed", sa.Boolean(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "customer",
                "supplier",
                "subcontractor",
                name="accountkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tax_no", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search(coalesce(name, '') || ' ' || coalesce(tax_no, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("balance", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("debit_total", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_accounts_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_accounts_company_id_id")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_index(
        op.f("ix_accounts_company_id_name_id"),
        "accounts",
        ["company_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "document_counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "prefix",
            sa.Enum(
                "SP",
                "IE",
                "SA",
                "MK",
                "FS",
                "SF",
                "TR",
                "SY",
                "TH",
                "OD",
                "BK",
                name="documentprefix",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_document_counters_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "prefix", "year", name=op.f("pk_document_counters")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("request_path", sa.String(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=False),
        sa.Column("modules", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("response_status", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_idempotency_records_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("modules", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("can_approve", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "accepted", "revoked", name="invitestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invites_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
    )
    op.create_index(
        op.f("ix_invites_company_id_created_at_id"),
        "invites",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_invites_email"), "invites", ["email"], unique=False)
    op.create_index(
        "uq_invites_pending",
        "invites",
        ["company_id", "email"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "machines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column("name", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column("model", sa.String(), nullable=True),
        sa.Column("location", sa.Text(collation="tr-TR-x-icu"), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("has_open_fault", sa.Boolean(), nullable=False),
        sa.Column(
            "code_key", sa.Text(), sa.Computed("fold_code(code)", persisted=True), nullable=False
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search(coalesce(code, '') || ' ' || coalesce(name, '') || ' ' || coalesce(model, '') || ' ' || coalesce(location, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_machines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_machines")),
        sa.UniqueConstraint("company_id", "code_key", name=op.f("uq_machines_company_id_code_key")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_machines_company_id_id")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("modules", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("can_approve", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_members_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_members_company_id_id")),
        sa.UniqueConstraint("user_id", "company_id", name=op.f("uq_members_user_id_company_id")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_photos_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column("name", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("pcs", "kg", "m", "l", name="unit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum("raw", "semi", "finished", name="producttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("category", sa.Text(collation="tr-TR-x-icu"), nullable=True),
        sa.Column("critical_level", sa.Numeric(precision=38, scale=3), nullable=True),
        sa.Column("sales_price", sa.Numeric(precision=38, scale=2), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "code_key", sa.Text(), sa.Computed("fold_code(code)", persisted=True), nullable=False
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search(coalesce(code, '') || ' ' || coalesce(name, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("total_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("at_subcontractor_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("average_cost", sa.Numeric(precision=48, scale=10), nullable=True),
        sa.Column("is_critical", sa.Boolean(), nullable=False),
        sa.Column("is_alert_sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_products_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("company_id", "code_key", name=op.f("uq_products_company_id_code_key")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_products_company_id_id")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_index(
        op.f("ix_products_company_id_category_name_id"),
        "products",
        ["company_id", "category", "name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_company_id_name_id"),
        "products",
        ["company_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_products_critical",
        "products",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("is_critical"),
    )
    op.create_index(
        "ix_products_critical_first",
        "products",
        ["company_id", sa.literal_column("(NOT is_critical)"), "name", "id"],
        unique=False,
    )
    op.create_table(
        "shift_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search(coalesce(name, ''))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shift_templates_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_templates")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_shift_templates_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "search_text", name=op.f("uq_shift_templates_company_id_search_text")
        ),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "warehouses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search(coalesce(name, ''))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_warehouses_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warehouses")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_warehouses_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "search_text", name=op.f("uq_warehouses_company_id_search_text")
        ),
    )
    op.create_table(
        "customer_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("is_closed_short", sa.Boolean(), nullable=False),
        sa.Column("close_reason", sa.String(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search(coalesce(no, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_production",
                "partially_shipped",
                "completed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("total", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("fk_customer_orders_company_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_customer_orders_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_orders")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_customer_orders_company_id_id")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_customer_orders_company_id_no")),
    )
    op.create_index(
        op.f("ix_customer_orders_account_id_created_at_id"),
        "customer_orders",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customer_orders_company_id_created_at_id"),
        "customer_orders",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customer_orders_company_id_status_created_at_id"),
        "customer_orders",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_customer_orders_pending",
        "customer_orders",
        ["company_id", "due_date", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'in_production', 'partially_shipped')"),
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no", sa.String(), nullable=False),
        sa.Column(
            "parent_type",
            sa.Enum(
                "purchase", "sub_out", "sub_in", name="deliverytype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("is_unprocessed", sa.Boolean(), nullable=False),
        sa.Column("dispatch_note_no", sa.String(), nullable=True),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("amount", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_deliveries_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_deliveries_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_deliveries_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_deliveries_company_id_id")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_deliveries_company_id_no")),
    )
    op.create_index(op.f("ix_deliveries_parent_id"), "deliveries", ["parent_id"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "purchase",
                "subcontract_fee",
                "sale",
                "money_in",
                "money_out",
                "opening_balance",
                "manual",
                name="ledgerentrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column(
            "ref_type",
            sa.Enum(
                "product",
                "stock_document",
                "purchase",
                "subcontract",
                "work_order",
                "operation_card",
                "production_entry",
                "order",
                "sales_receipt",
                "account",
                "payment",
                "machine",
                "maintenance_record",
                name="reftype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("ref_no", sa.String(), nullable=True),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("reverses_id", sa.Uuid(), nullable=True),
        sa.Column("is_reversal", sa.Boolean(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_ledger_entries_non_zero_amount")),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("fk_ledger_entries_company_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_ledger_entries_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "reverses_id"],
            ["ledger_entries.company_id", "ledger_entries.id"],
            name=op.f("fk_ledger_entries_company_id_reverses_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_ledger_entries_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_ledger_entries_company_id_id")),
    )
    op.create_index(
        op.f("ix_ledger_entries_account_id_date_created_at_id"),
        "ledger_entries",
        ["account_id", "date", "created_at", "id"],
        unique=False,
        postgresql_include=["company_id", "amount"],
    )
    op.create_index(
        op.f("ix_ledger_entries_source_id"), "ledger_entries", ["source_id"], unique=False
    )
    op.create_table(
        "maintenance_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no", sa.String(), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("planned", "fault", name="maintenancekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "resolved",
                "cancelled",
                name="maintenancestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.String(), nullable=True),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("repeat_days", sa.Integer(), nullable=True),
        sa.Column("is_due_notified", sa.Boolean(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolution", sa.String(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search(coalesce(no, '') || ' ' || coalesce(description, '') || ' ' || coalesce(resolution, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "machine_id"],
            ["machines.company_id", "machines.id"],
            name=op.f("fk_maintenance_records_company_id_machine_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_maintenance_records_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "resolved_by_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_maintenance_records_company_id_resolved_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_maintenance_records_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_records")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_maintenance_records_company_id_no")),
    )
    op.create_index(
        op.f("ix_maintenance_records_company_id_created_at_id"),
        "maintenance_records",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_records_company_id_kind_created_at_id"),
        "maintenance_records",
        ["company_id", "kind", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_records_company_id_kind_resolved_at_id"),
        "maintenance_records",
        ["company_id", "kind", "resolved_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_records_company_id_status_machine_id"),
        "maintenance_records",
        ["company_id", "status", "machine_id"],
        unique=False,
    )
    op.create_index(
        "ix_maintenance_records_due",
        "maintenance_records",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND NOT is_due_notified"),
    )
    op.create_index(
        op.f("ix_maintenance_records_machine_id_created_at_id"),
        "maintenance_records",
        ["machine_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_records_machine_id_resolved_at_id"),
        "maintenance_records",
        ["machine_id", "resolved_at", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column(
            "ref_type",
            sa.Enum(
                "product",
                "stock_document",
                "purchase",
                "subcontract",
                "work_order",
                "operation_card",
                "production_entry",
                "order",
                "sales_receipt",
                "account",
                "payment",
                "machine",
                "maintenance_record",
                name="reftype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_notifications_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_notifications_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_member_id_created_at_id"),
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no", sa.String(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "purchase",
                "subcontract_fee",
                "sale",
                "money_in",
                "money_out",
                "opening_balance",
                "manual",
                name="ledgerentrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("reversal_reason", sa.String(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("fk_payments_company_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_payments_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_payments_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_payments_company_id_no")),
    )
    op.create_index(
        "uq_payments_opening_balance",
        "payments",
        ["account_id"],
        unique=True,
        postgresql_where=sa.text("type = 'opening_balance' AND reversal_reason IS NULL"),
    )
    op.create_table(
        "persons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(collation="tr-TR-x-icu"), nullable=False),
        sa.Column("role", sa.String(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search(coalesce(name, '') || ' ' || coalesce(role, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_persons_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_persons_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_persons")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_persons_company_id_id")),
        sa.UniqueConstraint("member_id", name=op.f("uq_persons_member_id")),
    )
    op.create_index(
        op.f("ix_persons_company_id_name_id"), "persons", ["company_id", "name", "id"], unique=False
    )
    op.create_table(
        "purchase_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "partial",
                "received",
                "cancelled",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("pending_line_count", sa.Integer(), nullable=False),
        sa.Column("received_percent", sa.Integer(), nullable=False),
        sa.Column("no", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("vat_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("posted_amount", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("close_reason", sa.String(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search(coalesce(no, ''))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("fk_purchase_orders_company_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_purchase_orders_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_purchase_orders_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_orders")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_purchase_orders_company_id_id")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_purchase_orders_company_id_no")),
    )
    op.create_index(
        op.f("ix_purchase_orders_account_id_created_at_id"),
        "purchase_orders",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchase_orders_company_id_created_at_id"),
        "purchase_orders",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchase_orders_company_id_status_created_at_id"),
        "purchase_orders",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "recipe_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("component_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("qty_per_unit", sa.Numeric(precision=38, scale=6), nullable=False),
        sa.Column("step_seq", sa.Integer(), nullable=False),
        sa.CheckConstraint("qty_per_unit > 0", name=op.f("ck_recipe_lines_positive_qty")),
        sa.ForeignKeyConstraint(
            ["company_id", "component_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_recipe_lines_company_id_component_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_recipe_lines_company_id_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_recipe_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipe_lines")),
        sa.UniqueConstraint(
            "product_id", "component_id", name=op.f("uq_recipe_lines_product_id_component_id")
        ),
    )
    op.create_index(
        op.f("ix_recipe_lines_company_id_component_id"),
        "recipe_lines",
        ["company_id", "component_id"],
        unique=False,
    )
    op.create_table(
        "recipe_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "machine_id"],
            ["machines.company_id", "machines.id"],
            name=op.f("fk_recipe_steps_company_id_machine_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_recipe_steps_company_id_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_recipe_steps_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipe_steps")),
        sa.UniqueConstraint("product_id", "seq", name=op.f("uq_recipe_steps_product_id_seq")),
    )
    op.create_table(
        "stock_balances",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_stock_balances_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_balances_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_balances_company_id")
        ),
        sa.PrimaryKeyConstraint("product_id", "warehouse_id", name=op.f("pk_stock_balances")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_index(
        op.f("ix_stock_balances_warehouse_id"), "stock_balances", ["warehouse_id"], unique=False
    )
    op.create_table(
        "stock_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no", sa.String(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "transfer",
                "adjust",
                "count",
                name="stockdocumenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("to_warehouse_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("reversal_reason", sa.String(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_stock_documents_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "to_warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_documents_company_id_to_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_documents_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_documents_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_documents")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_stock_documents_company_id_id")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_stock_documents_company_id_no")),
    )
    op.create_index(
        op.f("ix_stock_documents_company_id_type_created_at_id"),
        "stock_documents",
        ["company_id", "type", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "purchase_in",
                "production_in",
                "consumption_out",
                "sale_out",
                "sub_out",
                "sub_in",
                "transfer",
                "adjust",
                name="movementtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("unit_cost", sa.Numeric(precision=48, scale=10), nullable=True),
        sa.Column(
            "ref_type",
            sa.Enum(
                "product",
                "stock_document",
                "purchase",
                "subcontract",
                "work_order",
                "operation_card",
                "production_entry",
                "order",
                "sales_receipt",
                "account",
                "payment",
                "machine",
                "maintenance_record",
                name="reftype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("ref_no", sa.String(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("reverses_id", sa.Uuid(), nullable=True),
        sa.Column("is_reversal", sa.Boolean(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("qty <> 0", name=op.f("ck_stock_movements_non_zero_qty")),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_stock_movements_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_stock_movements_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "reverses_id"],
            ["stock_movements.company_id", "stock_movements.id"],
            name=op.f("fk_stock_movements_company_id_reverses_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_movements_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_movements_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_stock_movements_company_id_id")),
    )
    op.create_index(
        op.f("ix_stock_movements_company_id_created_at_id"),
        "stock_movements",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_company_id_type_created_at_id_warehouse_id"),
        "stock_movements",
        ["company_id", "type", "created_at", "id", "warehouse_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_product_id_created_at_id_type_warehouse_id"),
        "stock_movements",
        ["product_id", "created_at", "id", "type", "warehouse_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_source_id"), "stock_movements", ["source_id"], unique=False
    )
    op.create_index(
        op.f("ix_stock_movements_warehouse_id_created_at_id_type"),
        "stock_movements",
        ["warehouse_id", "created_at", "id", "type"],
        unique=False,
    )
    op.create_table(
        "subcontract_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "partial_return",
                "closed",
                name="subcontractstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sent_product_id", sa.Uuid(), nullable=False),
        sa.Column("sent_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("return_product_id", sa.Uuid(), nullable=False),
        sa.Column("return_warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("expected_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("unit_fee", sa.Numeric(precision=38, scale=2), nullable=True),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.Column("sent_unit_cost", sa.Numeric(precision=48, scale=10), nullable=True),
        sa.Column("returned_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("unprocessed_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("at_subcontractor_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("no", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("vat_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("posted_amount", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("close_reason", sa.String(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search(coalesce(no, ''))", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint(
            "sent_qty > 0 AND expected_qty > 0 AND returned_qty >= 0",
            name=op.f("ck_subcontract_orders_valid_qty"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("fk_subcontract_orders_company_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "return_product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_subcontract_orders_company_id_return_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "return_warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_subcontract_orders_company_id_return_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "sent_product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_subcontract_orders_company_id_sent_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_subcontract_orders_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_subcontract_orders_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subcontract_orders")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_subcontract_orders_company_id_id")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_subcontract_orders_company_id_no")),
    )
    op.create_index(
        op.f("ix_subcontract_orders_account_id_created_at_id"),
        "subcontract_orders",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subcontract_orders_company_id_created_at_id"),
        "subcontract_orders",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subcontract_orders_company_id_status_created_at_id"),
        "subcontract_orders",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subcontract_orders_return_product_id_created_at_id"),
        "subcontract_orders",
        ["return_product_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subcontract_orders_sent_product_id_created_at_id"),
        "subcontract_orders",
        ["sent_product_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "delivery_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("reversed_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("amount", sa.Numeric(precision=38, scale=2), nullable=True),
        sa.CheckConstraint(
            "qty > 0 AND reversed_qty BETWEEN 0 AND qty", name=op.f("ck_delivery_lines_valid_qty")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "delivery_id"],
            ["deliveries.company_id", "deliveries.id"],
            name=op.f("fk_delivery_lines_company_id_delivery_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_delivery_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_delivery_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_lines")),
        sa.UniqueConstraint(
            "delivery_id", "line_id", name=op.f("uq_delivery_lines_delivery_id_line_id")
        ),
    )
    op.create_index(
        op.f("ix_delivery_lines_product_id"), "delivery_lines", ["product_id"], unique=False
    )
    op.create_index(
        "ix_delivery_lines_report",
        "delivery_lines",
        ["company_id", sa.text("date(timezone('Europe/Istanbul', created_at))")],
        unique=False,
        postgresql_include=[
            "created_at",
            "delivery_id",
            "product_id",
            "qty",
            "reversed_qty",
            "amount",
        ],
    )
    op.create_table(
        "delivery_reversals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "delivery_id"],
            ["deliveries.company_id", "deliveries.id"],
            name=op.f("fk_delivery_reversals_company_id_delivery_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_delivery_reversals_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_delivery_reversals_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_reversals")),
    )
    op.create_index(
        op.f("ix_delivery_reversals_delivery_id"),
        "delivery_reversals",
        ["delivery_id"],
        unique=False,
    )
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("shipped_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("planned_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("produced_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.CheckConstraint(
            "qty > 0 AND shipped_qty BETWEEN 0 AND qty",
            name=op.f("ck_order_lines_valid_quantities"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["customer_orders.company_id", "customer_orders.id"],
            name=op.f("fk_order_lines_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_order_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_order_lines_company_id_id")),
    )
    op.create_index(op.f("ix_order_lines_order_id"), "order_lines", ["order_id"], unique=False)
    op.create_index(op.f("ix_order_lines_product_id"), "order_lines", ["product_id"], unique=False)
    op.create_table(
        "purchase_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("received_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.CheckConstraint(
            "qty > 0 AND received_qty BETWEEN 0 AND qty", name=op.f("ck_purchase_lines_valid_qty")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_purchase_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "purchase_id"],
            ["purchase_orders.company_id", "purchase_orders.id"],
            name=op.f("fk_purchase_lines_company_id_purchase_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_purchase_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_lines")),
    )
    op.create_index(
        op.f("ix_purchase_lines_product_id_created_at"),
        "purchase_lines",
        ["product_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchase_lines_purchase_id"), "purchase_lines", ["purchase_id"], unique=False
    )
    op.create_table(
        "sales_receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no", sa.String(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "posted",
                "partially_reversed",
                "reversed",
                "reversal",
                name="receiptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("vat_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("grand_total", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("reverses_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search(coalesce(no, ''))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("fk_sales_receipts_company_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_sales_receipts_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["customer_orders.company_id", "customer_orders.id"],
            name=op.f("fk_sales_receipts_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "reverses_id"],
            ["sales_receipts.company_id", "sales_receipts.id"],
            name=op.f("fk_sales_receipts_company_id_reverses_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_sales_receipts_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_sales_receipts_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_receipts")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_sales_receipts_company_id_id")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_sales_receipts_company_id_no")),
    )
    op.create_index(
        op.f("ix_sales_receipts_account_id_issued_at_id"),
        "sales_receipts",
        ["account_id", "issued_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_receipts_company_id_issued_at_id"),
        "sales_receipts",
        ["company_id", "issued_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_receipts_company_id_status_issued_at_id"),
        "sales_receipts",
        ["company_id", "status", "issued_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_receipts_order_id"), "sales_receipts", ["order_id"], unique=False
    )
    op.create_index(
        op.f("ix_sales_receipts_reverses_id"), "sales_receipts", ["reverses_id"], unique=False
    )
    op.create_table(
        "shift_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("person_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            using="gist",
            name="ex_shift_assignments_overlap",
        ),
        sa.CheckConstraint(
            "starts_at < ends_at", name=op.f("ck_shift_assignments_positive_duration")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "machine_id"],
            ["machines.company_id", "machines.id"],
            name=op.f("fk_shift_assignments_company_id_machine_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "person_id"],
            ["persons.company_id", "persons.id"],
            name=op.f("fk_shift_assignments_company_id_person_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "template_id"],
            ["shift_templates.company_id", "shift_templates.id"],
            name=op.f("fk_shift_assignments_company_id_template_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shift_assignments_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_assignments")),
    )
    op.create_index(
        op.f("ix_shift_assignments_company_id_date"),
        "shift_assignments",
        ["company_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shift_assignments_machine_id_date"),
        "shift_assignments",
        ["machine_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shift_assignments_person_id_date"),
        "shift_assignments",
        ["person_id", "date"],
        unique=False,
    )
    op.create_table(
        "stock_count_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("based_on_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("counted_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.CheckConstraint("counted_qty >= 0", name=op.f("ck_stock_count_lines_non_negative_qty")),
        sa.ForeignKeyConstraint(
            ["company_id", "document_id"],
            ["stock_documents.company_id", "stock_documents.id"],
            name=op.f("fk_stock_count_lines_company_id_document_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_stock_count_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_count_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_count_lines")),
        sa.UniqueConstraint(
            "document_id", "product_id", name=op.f("uq_stock_count_lines_document_id_product_id")
        ),
    )
    op.create_index(
        op.f("ix_stock_count_lines_product_id"), "stock_count_lines", ["product_id"], unique=False
    )
    op.create_table(
        "sales_receipt_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("order_line_id", sa.Uuid(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.Column("reversed_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("cost_amount", sa.Numeric(precision=48, scale=10), nullable=True),
        sa.CheckConstraint(
            "qty <> 0 AND reversed_qty BETWEEN 0 AND greatest(qty, 0)",
            name=op.f("ck_sales_receipt_lines_valid_quantities"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_line_id"],
            ["order_lines.company_id", "order_lines.id"],
            name=op.f("fk_sales_receipt_lines_company_id_order_line_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_sales_receipt_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "receipt_id"],
            ["sales_receipts.company_id", "sales_receipts.id"],
            name=op.f("fk_sales_receipt_lines_company_id_receipt_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_sales_receipt_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_receipt_lines")),
    )
    op.create_index(
        op.f("ix_sales_receipt_lines_order_line_id"),
        "sales_receipt_lines",
        ["order_line_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_receipt_lines_product_id"),
        "sales_receipt_lines",
        ["product_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_receipt_lines_receipt_id"),
        "sales_receipt_lines",
        ["receipt_id"],
        unique=False,
    )
    op.create_index(
        "ix_sales_receipt_lines_report",
        "sales_receipt_lines",
        ["company_id", "date"],
        unique=False,
        postgresql_include=["product_id", "receipt_id", "qty", "amount", "cost_amount"],
        postgresql_where=sa.text("date IS NOT NULL"),
    )
    op.create_table(
        "work_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no", sa.String(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("output_warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("order_line_id", sa.Uuid(), nullable=True),
        sa.Column("order_no", sa.String(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("close_reason", sa.String(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "in_progress",
                "done",
                "cancelled",
                name="workorderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("produced_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("has_entries", sa.Boolean(), nullable=False),
        sa.Column("has_postings", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search(coalesce(no, '') || ' ' || coalesce(order_no, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.CheckConstraint("qty > 0", name=op.f("ck_work_orders_positive_qty")),
        sa.ForeignKeyConstraint(
            ["company_id", "machine_id"],
            ["machines.company_id", "machines.id"],
            name=op.f("fk_work_orders_company_id_machine_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["customer_orders.company_id", "customer_orders.id"],
            name=op.f("fk_work_orders_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_line_id"],
            ["order_lines.company_id", "order_lines.id"],
            name=op.f("fk_work_orders_company_id_order_line_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "output_warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_work_orders_company_id_output_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_work_orders_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_work_orders_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_work_orders_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_orders")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_work_orders_company_id_id")),
        sa.UniqueConstraint("company_id", "no", name=op.f("uq_work_orders_company_id_no")),
    )
    op.create_index(
        op.f("ix_work_orders_company_id_created_at_id"),
        "work_orders",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_company_id_status_created_at_id"),
        "work_orders",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_work_orders_order_id"), "work_orders", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_work_orders_order_line_id"), "work_orders", ["order_line_id"], unique=False
    )
    op.create_index(
        op.f("ix_work_orders_product_id_status"),
        "work_orders",
        ["product_id", "status"],
        unique=False,
    )
    op.create_table(
        "operation_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.Column("target_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column(
            "status",
            sa.Enum("waiting", "active", "done", name="cardstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("good_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("scrap_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("pending_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search(coalesce(name, ''))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "machine_id"],
            ["machines.company_id", "machines.id"],
            name=op.f("fk_operation_cards_company_id_machine_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "work_order_id"],
            ["work_orders.company_id", "work_orders.id"],
            name=op.f("fk_operation_cards_company_id_work_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_operation_cards_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operation_cards")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_operation_cards_company_id_id")),
        sa.UniqueConstraint(
            "work_order_id", "seq", name=op.f("uq_operation_cards_work_order_id_seq")
        ),
    )
    op.create_index(
        op.f("ix_operation_cards_company_id_status_created_at_seq_id"),
        "operation_cards",
        ["company_id", "status", "created_at", "seq", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_operation_cards_machine_id_status"),
        "operation_cards",
        ["machine_id", "status"],
        unique=False,
    )
    op.create_table(
        "work_order_components",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("qty_per_unit", sa.Numeric(precision=38, scale=6), nullable=False),
        sa.Column("step_seq", sa.Integer(), nullable=False),
        sa.Column("consumed_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_work_order_components_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "work_order_id"],
            ["work_orders.company_id", "work_orders.id"],
            name=op.f("fk_work_order_components_company_id_work_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_work_order_components_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_order_components")),
        sa.UniqueConstraint(
            "work_order_id",
            "product_id",
            name=op.f("uq_work_order_components_work_order_id_product_id"),
        ),
    )
    op.create_index(
        op.f("ix_work_order_components_product_id"),
        "work_order_components",
        ["product_id"],
        unique=False,
    )
    op.create_table(
        "production_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("is_last_card", sa.Boolean(), nullable=False),
        sa.Column("good_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column("scrap_qty", sa.Numeric(precision=38, scale=3), nullable=False),
        sa.Column(
            "scrap_reason",
            sa.Enum(
                "dimension", "material", "other", name="scrapreason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("scrap_cost", sa.Numeric(precision=48, scale=10), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                "reversed",
                name="entrystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.String(), nullable=True),
        sa.Column("reversal_reason", sa.String(), nullable=True),
        sa.CheckConstraint(
            "good_qty >= 0 AND scrap_qty >= 0 AND good_qty + scrap_qty > 0",
            name=op.f("ck_production_entries_qty"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "card_id"],
            ["operation_cards.company_id", "operation_cards.id"],
            name=op.f("fk_production_entries_company_id_card_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "machine_id"],
            ["machines.company_id", "machines.id"],
            name=op.f("fk_production_entries_company_id_machine_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "member_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_production_entries_company_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "operator_id"],
            ["persons.company_id", "persons.id"],
            name=op.f("fk_production_entries_company_id_operator_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_production_entries_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "reviewer_id"],
            ["members.company_id", "members.id"],
            name=op.f("fk_production_entries_company_id_reviewer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "work_order_id"],
            ["work_orders.company_id", "work_orders.id"],
            name=op.f("fk_production_entries_company_id_work_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_production_entries_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_production_entries")),
    )
    op.create_index(
        op.f("ix_production_entries_card_id_created_at_id"),
        "production_entries",
        ["card_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_entries_company_id_created_at_id"),
        "production_entries",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_entries_company_id_status_created_at_id"),
        "production_entries",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_entries_machine_id_business_date"),
        "production_entries",
        ["machine_id", "business_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_entries_member_id_created_at_id"),
        "production_entries",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_entries_operator_id"),
        "production_entries",
        ["operator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_entries_product_id"), "production_entries", ["product_id"], unique=False
    )
    op.create_index(
        "ix_production_entries_report",
        "production_entries",
        ["company_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
        postgresql_include=[
            "product_id",
            "machine_id",
            "is_last_card",
            "good_qty",
            "scrap_qty",
            "scrap_reason",
            "scrap_cost",
        ],
    )
    op.create_index(
        op.f("ix_production_entries_work_order_id_created_at_id"),
        "production_entries",
        ["work_order_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_purchase_orders_open",
        "purchase_orders",
        ["company_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'partial')"),
    )
    op.create_index(
        "ix_subcontract_orders_open",
        "subcontract_orders",
        ["company_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('draft', 'sent', 'partial_return')"),
    )
    op.create_index(
        "ix_work_orders_open",
        "work_orders",
        ["company_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('planned', 'in_progress')"),
    )
    op.create_index(
        "ix_operation_cards_open",
        "operation_cards",
        ["company_id", "status", "created_at", "seq", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('waiting', 'active')"),
    )
    op.create_index(
        "ix_products_inactive",
        "products",
        ["company_id", "name", "id"],
        unique=False,
        postgresql_where=sa.text("NOT active"),
    )
    for kind in ("customer", "supplier", "subcontractor"):
        op.create_index(
            f"ix_accounts_{kind}_first",
            "accounts",
            ["company_id", sa.text(f"(kind <> '{kind}')"), "name", "id"],
            unique=False,
        )
    op.create_table(
        "ledger_month_totals",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=38, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("fk_ledger_month_totals_company_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_ledger_month_totals_company_id")
        ),
        sa.PrimaryKeyConstraint("account_id", "month", name=op.f("pk_ledger_month_totals")),
    )
    for table_name in (
        *("accounts", "customer_orders", "maintenance_records", "operation_cards", "products"),
        *("purchase_orders", "sales_receipts", "subcontract_orders", "work_orders"),
    ):
        op.create_index(
            op.f(f"ix_{table_name}_search_text"),
            table_name,
            ["search_text"],
            unique=False,
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"gin_pending_list_limit": 128},
        )
