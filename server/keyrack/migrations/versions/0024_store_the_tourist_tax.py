"""Store the tourist tax"""

from alembic import op

revision = "0024"
down_revision = "0023"

IS_TAXED = """
    status IN ('confirmed', 'checked_in', 'checked_out') AND property_id IN (
        SELECT id FROM property WHERE country_code = 'SI' AND registration_username IS NOT NULL
    )
"""


def upgrade() -> None:
    # PostgreSQL refuses to alter a table that has pending checks of deferred foreign keys.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.execute("""
        CREATE TABLE tax_line (
            reservation_id uuid REFERENCES reservation ON DELETE CASCADE,
            sort_index integer,
            property_id uuid NOT NULL,
            guest_id uuid REFERENCES guest ON DELETE SET NULL,
            guest_count integer NOT NULL,
            first_night date NOT NULL,
            night_count integer NOT NULL,
            payable_pct integer NOT NULL,
            municipal_unit_price numeric NOT NULL,
            unit_price numeric NOT NULL,
            PRIMARY KEY (reservation_id, sort_index)
        )
    """)
    insert_guest_lines()
    insert_erased_lines()
    op.execute("""
        CREATE INDEX ON tax_line (guest_id);
        CREATE INDEX ON tax_line (property_id, first_night);
        UPDATE reservation SET tax_amount = tax.amount
        FROM (
            SELECT reservation_id, sum(unit_price * guest_count * night_count) AS amount
            FROM tax_line GROUP BY 1
        ) AS tax
        WHERE tax.reservation_id = reservation.id AND currency = 'EUR';
        ALTER TABLE reservation DROP erased_tax_amount, DROP erased_municipal_amount;
        ANALYZE reservation, payment, tax_line
    """)


def insert_guest_lines() -> None:
    """A checked-out stay keeps the tax that it had: its listed guests for its booked nights.

    Any other stay is also taxed for its unlisted guests, unless `erased_tax_amount` covers them.
    """
    op.execute(f"""
        WITH stay AS (
            SELECT * FROM reservation WHERE {IS_TAXED}
        ), listed AS (
            SELECT reservation_id, guest.id, sort_index, tax_category,
                extract(year FROM age(arrival, birth_date)) AS age
            FROM guest JOIN stay ON stay.id = reservation_id
        ), unlisted AS (
            SELECT stay.id, adults + children - count(listed.id) AS guest_count,
                greatest(children - count(*) FILTER (WHERE age < 18), 0) AS child_count
            FROM stay LEFT JOIN listed ON reservation_id = stay.id
            WHERE status <> 'checked_out' AND erased_tax_amount = 0
            GROUP BY stay.id, adults, children
        ), taxpayer (reservation_id, guest_id, sort_index, guest_count, category) AS (
            SELECT reservation_id, id, sort_index, 1,
                coalesce(tax_category, CASE WHEN age < 7 THEN 1 WHEN age < 18 THEN 11 ELSE 0 END)
            FROM listed
            UNION ALL SELECT id, NULL, NULL, guest_count - child_count, 0 FROM unlisted
            UNION ALL SELECT id, NULL, NULL, least(guest_count, child_count), 11 FROM unlisted
        ), rate AS (
            SELECT *, daterange(
                valid_from, lead(valid_from) OVER (PARTITION BY property_id ORDER BY valid_from)
            ) AS nights
            FROM tax_rate
        )
        INSERT INTO tax_line
        SELECT stay.id,
            row_number() OVER (PARTITION BY stay.id ORDER BY sort_index, category, taxed) - 1,
            stay.property_id, guest_id, guest_count, lower(taxed), upper(taxed) - lower(taxed), pct,
            round(amount * pct / 100, 2), round(amount * pct / 100 * 1.25, 2)
        FROM stay
        JOIN taxpayer ON reservation_id = stay.id AND guest_count > 0
        JOIN rate USING (property_id),
        -- Category 7 pays in full for 30 nights, and nothing after them.
        LATERAL (
            SELECT daterange(NULL, CASE WHEN category = 7 THEN arrival + 30 END), CASE
                WHEN category IN (0, 7) THEN 100
                WHEN category IN (11, 12, 14) THEN 50
                WHEN category = 15 THEN partial_pct
                ELSE 0
            END
            UNION ALL SELECT daterange(arrival + 30, NULL), 0 WHERE category = 7
        ) AS share (nights, pct),
        LATERAL (SELECT daterange(arrival, departure) * rate.nights * share.nights) AS line (taxed)
        WHERE NOT isempty(taxed)
    """)


def insert_erased_lines() -> None:
    """Erasure kept only a stay's sum, so it is spread over the nights as if for one guest."""
    op.execute(f"""
        INSERT INTO tax_line
        SELECT id, night - 1 - nights, property_id, NULL, 1, arrival + night - 1, 1, 100,
            round(erased_municipal_amount * night / nights, 2)
                - round(erased_municipal_amount * (night - 1) / nights, 2),
            round(erased_tax_amount * night / nights, 2)
                - round(erased_tax_amount * (night - 1) / nights, 2)
        FROM reservation,
            LATERAL (SELECT departure - arrival) AS stay (nights),
            generate_series(1, nights) AS night
        WHERE erased_tax_amount > 0 AND {IS_TAXED}
    """)
