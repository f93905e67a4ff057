"""The only definition of the bill and the balance, which are generated columns of Reservation.

Lists filter and sum them in an index.
"""

ACCOMMODATION_SQL = "CASE WHEN status IN ('cancelled', 'no_show') THEN 0 ELSE total_price END"
BILL_AMOUNT_SQL = f"{ACCOMMODATION_SQL} + charge_amount + tax_amount"
# `channel_paid_amount` is negative after the channel has refunded a payment of another method.
PAYOUT_SQL = "greatest(channel_paid_amount, 0)"
# What the channel collects, less its payouts that are recorded as payments.
CHANNEL_AMOUNT_SQL = (
    f"CASE WHEN channel_collects THEN greatest({ACCOMMODATION_SQL} - {PAYOUT_SQL}, 0) ELSE 0 END"
)
BALANCE_SQL = f"{BILL_AMOUNT_SQL} - {CHANNEL_AMOUNT_SQL} - paid_amount"


def round_to_currency(amount_sql: str) -> str:
    return f"round({amount_sql}, scale(total_price))"
