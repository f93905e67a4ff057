"""Add text search functions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # These are trusted extensions: the database's owner can create them without being a superuser.
    for extension in ("btree_gin", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    op.execute("""
        CREATE FUNCTION normalize_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent', value))
    """)
    # Wildcards are escaped after normalization, which turns a full-width percent sign into "%".
    op.execute(r"""
        CREATE FUNCTION build_like_pattern(word text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN '%' || regexp_replace(normalize_text(word), '[%_\\]', '\\\&', 'g') || '%'
    """)
