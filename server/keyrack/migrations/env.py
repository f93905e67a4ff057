"""Alembic's entry point. The `alembic` command reads the address from DATABASE_URL."""

import os

from alembic import context

from keyrack.core import idempotency, rate_limits
from keyrack.core.database import create_blocking_engine
from keyrack.core.mail import outbox
from keyrack.core.tables import Base
from keyrack.models import (
    bill_documents,
    blocks,
    booking_page,
    channels,
    charges,
    check_outs,
    cleaning,
    contacts,
    extras,
    feeds,
    guest_messages,
    guest_site,
    guest_submissions,
    guests,
    history,
    imports,
    nights,
    notifications,
    payments,
    properties,
    rates,
    registration,
    reservation_groups,
    reservations,
    tax_lines,
    tax_rates,
    units,
    users,
)

# Importing a module adds its tables to Base.metadata.
TABLE_MODULES = [
    idempotency,
    outbox,
    rate_limits,
    bill_documents,
    blocks,
    booking_page,
    channels,
    charges,
    check_outs,
    cleaning,
    contacts,
    extras,
    feeds,
    guest_messages,
    guest_site,
    guest_submissions,
    guests,
    history,
    imports,
    nights,
    notifications,
    payments,
    properties,
    rates,
    registration,
    reservation_groups,
    reservations,
    tax_lines,
    tax_rates,
    units,
    users,
]

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_blocking_engine(database_url).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
