"""Configure text search"""

from alembic import op

revision = "0001"
down_revision = None

# `lexemes` is the text form of a tsvector or a tsquery, where a space and a quote open a lexeme.
CREATE_SCOPE_LEXEMES_FUNCTION = """
CREATE FUNCTION scope_lexemes(user_id uuid, lexemes text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN replace(' ' || lexemes, $$ '$$, $$ '$$ || left(user_id::text, 4))
"""


def upgrade() -> None:
    # Both extensions are trusted, so the database owner can create them.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    for base_config, dictionary in (("italian", "italian_stem"), ("simple", "simple")):
        op.execute(
            f"CREATE TEXT SEARCH CONFIGURATION {base_config}_unaccent (COPY = {base_config})"
        )
        op.execute(
            f"ALTER TEXT SEARCH CONFIGURATION {base_config}_unaccent"
            f" ALTER MAPPING FOR word, hword, hword_part WITH unaccent, {dictionary}"
        )
    op.execute(CREATE_SCOPE_LEXEMES_FUNCTION)
