"""Create the schema, with the default categories and meal windows."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_account_tables()
    create_schedule_tables()
    create_menu_tables()
    create_order_tables()
    insert_default_rows()
    create_menu_version_triggers()


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("role", sa.String(20), nullable=False),
        sa.Column("school_verified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role IN ('student', 'staff', 'manager')", name=op.f("ck_users_role")),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_lowercase")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "sign_in_challenges",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("code_failure_count", sa.Integer(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("last_name", sa.Text(), nullable=True),
        sa.Column("request_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("failure_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_challenges")),
    )


def create_schedule_tables() -> None:
    op.create_table(
        "meal_windows",
        sa.Column("period", sa.String(20), nullable=False),
        sa.Column("order_open", sa.Time(), nullable=False),
        sa.Column("order_cutoff", sa.Time(), nullable=False),
        sa.Column("pickup_start", sa.Time(), nullable=False),
        sa.Column("pickup_end", sa.Time(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=True),
        sa.Column("slot_capacity", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "period IN ('breakfast', 'snack', 'lunch')", name=op.f("ck_meal_windows_period")
        ),
        sa.CheckConstraint(
            "(slot_minutes IS NULL) = (slot_capacity IS NULL)",
            name=op.f("ck_meal_windows_slot_pair"),
        ),
        sa.CheckConstraint(
            "order_open < order_cutoff AND order_cutoff <= pickup_end",
            name=op.f("ck_meal_windows_ordering_times"),
        ),
        sa.CheckConstraint("pickup_start < pickup_end", name=op.f("ck_meal_windows_pickup_times")),
        sa.CheckConstraint(
            "slot_minutes > 0 AND slot_capacity > 0", name=op.f("ck_meal_windows_slot_size")
        ),
        sa.PrimaryKeyConstraint("period", name=op.f("pk_meal_windows")),
    )
    op.create_table(
        "closed_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_closed_days_date_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closed_days")),
    )
    op.create_table(
        "ordering_settings",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("paused_date", sa.Date(), nullable=True),
        sa.Column("guest_orders_allowed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_ordering_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ordering_settings")),
    )


def create_menu_tables() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("illustration", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(
        "uq_categories_name", "categories", [sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("list_image", sa.LargeBinary(), nullable=False),
        sa.Column("detail_image", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("meal_periods", postgresql.ARRAY(sa.String(20)), nullable=False),
        sa.Column("sold_out", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("special_only", sa.Boolean(), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.String(20)), nullable=True),
        sa.Column("dietary_tags", postgresql.ARRAY(sa.String(20)), nullable=False),
        sa.Column("calories", sa.Integer(), nullable=True),
        sa.Column("daily_stock", sa.Integer(), nullable=True),
        sa.Column("illustration", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("calories >= 0", name=op.f("ck_menu_items_calories")),
        sa.CheckConstraint(
            "cardinality(meal_periods) > 0", name=op.f("ck_menu_items_meal_periods")
        ),
        sa.CheckConstraint("daily_stock >= 0", name=op.f("ck_menu_items_daily_stock")),
        sa.CheckConstraint(
            "price_cents BETWEEN 0 AND 99999", name=op.f("ck_menu_items_price_cents")
        ),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["categories.id"],
            name=op.f("fk_menu_items_category_id"),
            ondelete="RESTRICT",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_menu_items_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
    )
    op.create_index(
        "uq_menu_items_category_id_name",
        "menu_items",
        ["category_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "weekly_specials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "extract(isodow FROM week_start) = 1",
            name=op.f("ck_weekly_specials_week_start_is_monday"),
        ),
        sa.CheckConstraint("weekday BETWEEN 1 AND 5", name=op.f("ck_weekly_specials_weekday")),
        sa.ForeignKeyConstraint(
            ["menu_item_id"],
            ["menu_items.id"],
            name=op.f("fk_weekly_specials_menu_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weekly_specials")),
        sa.UniqueConstraint(
            "week_start", "weekday", name=op.f("uq_weekly_specials_week_start_weekday")
        ),
    )
    op.create_index(
        op.f("ix_weekly_specials_menu_item_id"), "weekly_specials", ["menu_item_id"], unique=False
    )
    op.create_table(
        "menu_version",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_menu_version_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_version")),
    )


def create_order_tables() -> None:
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("service_date", sa.Date(), nullable=False),
        sa.Column("order_number", sa.Integer(), nullable=False),
        sa.Column("meal_period", sa.String(20), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("special_request", sa.Text(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("payment_method", sa.String(20), nullable=False),
        sa.Column("paid", sa.Boolean(), nullable=False),
        sa.Column("paid_method", sa.String(20), nullable=True),
        sa.Column("pickup_slot_start", sa.Time(), nullable=True),
        sa.Column("pickup_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_by_staff", sa.Boolean(), nullable=False),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "meal_period IN ('breakfast', 'snack', 'lunch')", name=op.f("ck_orders_meal_period")
        ),
        sa.CheckConstraint(
            "paid_method IN ('cash', 'card', 'student_id')", name=op.f("ck_orders_paid_method")
        ),
        sa.CheckConstraint(
            "payment_method IN ('cash', 'card', 'student_id')",
            name=op.f("ck_orders_payment_method"),
        ),
        sa.CheckConstraint(
            "status IN ('received', 'preparing', 'ready', 'collected', 'cancelled', 'no_show')",
            name=op.f("ck_orders_status"),
        ),
        sa.CheckConstraint("order_number > 0", name=op.f("ck_orders_order_number")),
        sa.CheckConstraint(
            "paid = (paid_method IS NOT NULL)", name=op.f("ck_orders_paid_has_method")
        ),
        sa.CheckConstraint("total_cents >= 0", name=op.f("ck_orders_total_cents")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "service_date", "order_number", name=op.f("uq_orders_service_date_order_number")
        ),
    )
    op.create_index(
        "ix_orders_awaiting_anonymization",
        "orders",
        ["service_date"],
        unique=False,
        postgresql_where=sa.text("user_id IS NULL AND first_name <> ''"),
    )
    op.create_index(
        "ix_orders_status_service_date", "orders", ["status", "service_date"], unique=False
    )
    op.create_index(
        "ix_orders_user_history",
        "orders",
        ["user_id", "service_date", "order_number"],
        unique=False,
        postgresql_where=sa.text("user_id IS NOT NULL"),
    )
    op.create_index(
        "uq_orders_guest_idempotency_key",
        "orders",
        ["device_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("user_id IS NULL AND device_id IS NOT NULL"),
    )
    op.create_index(
        "uq_orders_user_idempotency_key",
        "orders",
        ["user_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("user_id IS NOT NULL"),
    )
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("service_date", sa.Date(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=False),
        sa.Column("name_snapshot", sa.Text(), nullable=False),
        sa.Column("unit_price_cents", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.CheckConstraint("quantity BETWEEN 1 AND 10", name=op.f("ck_order_lines_quantity")),
        sa.CheckConstraint("unit_price_cents >= 0", name=op.f("ck_order_lines_unit_price_cents")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
        sa.UniqueConstraint(
            "order_id", "menu_item_id", name=op.f("uq_order_lines_order_id_menu_item_id")
        ),
    )
    op.create_index(
        "ix_order_lines_service_date_menu_item_id",
        "order_lines",
        ["service_date", "menu_item_id"],
        unique=False,
    )
    op.create_table(
        "order_counters",
        sa.Column("service_date", sa.Date(), nullable=False),
        sa.Column("last_order_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("service_date", name=op.f("pk_order_counters")),
    )


def insert_default_rows() -> None:
    op.execute("""
        INSERT INTO categories (id, name, sort_order, active, illustration) VALUES
            (gen_random_uuid(), 'Daily Entree', 0, true, 'curry'),
            (gen_random_uuid(), 'Breakfast', 1, true, 'pancakes'),
            (gen_random_uuid(), 'Drinks', 2, true, 'juice'),
            (gen_random_uuid(), 'Healthy Snacks', 3, true, 'apple'),
            (gen_random_uuid(), 'Sandwich', 4, true, 'sandwich'),
            (gen_random_uuid(), 'Soup', 5, true, 'soup'),
            (gen_random_uuid(), 'Salad', 6, true, 'salad'),
            (gen_random_uuid(), 'Bento Bowls', 7, true, 'bento'),
            (gen_random_uuid(), 'Pizza', 8, true, 'pizza')
    """)
    op.execute("""
        INSERT INTO meal_windows (period, order_open, order_cutoff, pickup_start, pickup_end) VALUES
            ('breakfast', '06:00', '07:30', '07:30', '07:55'),
            ('snack', '06:00', '09:45', '10:00', '10:15'),
            ('lunch', '06:00', '11:15', '12:00', '12:35')
    """)
    op.execute("INSERT INTO ordering_settings (id, guest_orders_allowed) VALUES (1, true)")
    op.execute("INSERT INTO menu_version (id, version) VALUES (1, gen_random_uuid())")


def create_menu_version_triggers() -> None:
    op.execute("""
        CREATE FUNCTION replace_menu_version() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE menu_version SET version = gen_random_uuid();
            RETURN NULL;
        END
        $$
    """)
    for table_name in ("categories", "menu_items", "weekly_specials", "meal_windows"):
        op.execute(f"""
            CREATE TRIGGER replace_menu_version
            BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION replace_menu_version()
        """)
