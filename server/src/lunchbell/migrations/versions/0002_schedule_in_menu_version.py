"""Replace the menu version when closed days or ordering settings change."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    for table_name in ("closed_days", "ordering_settings"):
        op.execute(f"""
            CREATE TRIGGER replace_menu_version
            BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION replace_menu_version()
        """)
