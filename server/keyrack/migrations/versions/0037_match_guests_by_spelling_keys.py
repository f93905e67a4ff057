"""Match guests by spelling keys"""

from itertools import batched

from alembic import op
from psycopg import sql
from sqlalchemy import text

from keyrack.core import spelling
from keyrack.reservations.contacts.matching import build_email_key, build_phone_key

revision = "0037"
down_revision = "0036"

BATCH_SIZE = 10_000

# It calls only built-in functions, because pg_restore runs it with an empty search_path.
SEARCH_FUNCTION = sql.SQL(r"""
    CREATE FUNCTION build_search_text(words text, email text, phone text) RETURNS text
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
    DECLARE
        plain text := words || coalesce(' ' || split_part(email, '@', 1), '');
        rule text[];
    BEGIN
        plain := translate(plain, {punctuation}, '');
        IF octet_length(plain) > length(plain) THEN
            plain := concat_ws(
                ' ', plain, nullif(translate(plain, {serbian_letters}, {serbian_spellings}), plain)
            );
            plain := regexp_replace(normalize(plain, NFKD), {accents}, '', 'g');
        END IF;
        plain := lower(plain);
        IF octet_length(plain) > length(plain) THEN
            -- lower() converts only ASCII letters in a database with the locale C.
            plain := translate(plain, {upper_case_letters}, {lower_case_letters});
            FOREACH rule SLICE 1 IN ARRAY {romanizations}::text[] LOOP
                plain := replace(plain, rule[1], rule[2]);
            END LOOP;
        END IF;
        RETURN concat_ws(
            ' ',
            plain,
            nullif(regexp_replace(plain, {digraphs}, {short_digraphs}, 'g'), plain),
            regexp_replace(replace(phone, '(0)', ''), '[^0-9]+', '', 'g')
        );
    END $$
""")


def upgrade() -> None:
    create_search_function()
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        ALTER TABLE reservation DROP search_text;
        ALTER TABLE contact DROP search_text, ADD alias_keys text[];
        DROP FUNCTION build_like_pattern
    """)
    recompute_match_keys()
    op.execute("""
        ALTER TABLE reservation ADD search_text text NOT NULL GENERATED ALWAYS AS (
            build_search_text(
                main_guest_name || ' ' || guest_names || ' ' || reference
                    || ' ' || coalesce(external_reference, ''),
                email,
                phone
            )
        ) STORED;
        ALTER TABLE contact ADD search_text text NOT NULL
            GENERATED ALWAYS AS (left(build_search_text(name, email, phone), 600)) STORED;
        CREATE INDEX ON reservation USING gin (property_id, search_text gin_trgm_ops);
        CREATE INDEX ON contact USING gin (property_id, search_text gin_trgm_ops);
        CREATE INDEX contact_property_id_last_booked_at_id_idx
            ON contact (property_id, last_booked_at, id) INCLUDE (search_text);
        CREATE INDEX ON contact USING gin (alias_keys) WHERE alias_keys IS NOT NULL;
        CREATE TABLE dismissed_duplicate (
            contact_id uuid REFERENCES contact ON DELETE CASCADE,
            other_contact_id uuid REFERENCES contact ON DELETE CASCADE,
            PRIMARY KEY (contact_id, other_contact_id)
        );
        CREATE INDEX ON dismissed_duplicate (other_contact_id);
        ANALYZE reservation, contact
    """)


def create_search_function() -> None:
    letters = [
        key for key in spelling.ROMANIZATIONS if len(key.upper()) == 1 and not key.upper().isascii()
    ]
    statement = SEARCH_FUNCTION.format(
        punctuation=spelling.DROPPED_PUNCTUATION,
        serbian_letters=spelling.SERBIAN_LETTERS,
        serbian_spellings=spelling.SERBIAN_SPELLINGS,
        accents=spelling.ACCENT_PATTERN,
        upper_case_letters="".join(letters).upper(),
        lower_case_letters="".join(letters),
        romanizations=[list(rule) for rule in spelling.ROMANIZATIONS.items()],
        digraphs=spelling.DIGRAPH_PATTERN,
        short_digraphs=spelling.DIGRAPH_REPLACEMENT,
    )
    op.get_bind().exec_driver_sql(statement.as_string())


def recompute_match_keys() -> None:
    connection = op.get_bind()
    contacts = connection.execute(
        text("SELECT id, name, email, phone FROM contact WHERE num_nonnulls(email, phone) > 0")
    )
    for batch in batched(contacts.all(), BATCH_SIZE):
        connection.execute(
            text("""
                UPDATE contact SET email_key = keys.email_key, phone_key = keys.phone_key
                FROM unnest(
                    CAST(:ids AS uuid[]), CAST(:email_keys AS text[]), CAST(:phone_keys AS text[])
                ) AS keys (id, email_key, phone_key)
                WHERE contact.id = keys.id
            """),
            {
                "ids": [contact.id for contact in batch],
                "email_keys": [build_email_key(contact.name, contact.email) for contact in batch],
                "phone_keys": [build_phone_key(contact.name, contact.phone) for contact in batch],
            },
        )
