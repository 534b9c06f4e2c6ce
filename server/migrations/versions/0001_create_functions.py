"""Create the extensions and the text functions that generated columns use."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    encoding = op.get_bind().exec_driver_sql("SHOW server_encoding").scalar()
    if encoding != "UTF8":
        raise RuntimeError(f"the database in DATABASE_URL has encoding {encoding}, expected UTF8")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(
        """
        CREATE FUNCTION fold_search(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(
            translate(value, 'İıÇçĞğÖöŞşÜüÂâÎîÛû×', 'iiccggoossuuaaiiuux') COLLATE "C"
        ) COLLATE "default"
        """
    )
    op.execute(
        """
        CREATE FUNCTION fold_code(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(translate(value, 'İIı', 'iii') COLLATE "und-x-icu") COLLATE "default"
        """
    )
