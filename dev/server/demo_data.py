"""The test logins and their guesthouse in Bled."""

import json
from datetime import timedelta
from itertools import takewhile
from pathlib import Path
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.demo_booking_page.content import insert_demo_booking_page
from dev.server.demo_cleaning import insert_demo_cleaning
from dev.server.demo_feeds import insert_demo_feeds
from dev.server.demo_guest_pages import insert_demo_guest_pages
from dev.server.demo_guests import insert_demo_guests
from dev.server.demo_messages import insert_demo_messages
from dev.server.demo_payments import insert_demo_payments
from dev.server.sample_data.notifications import insert_notifications
from dev.server.sample_data.properties import insert_sample_property, insert_user
from dev.server.sample_data.registration import FIRST_FACILITY_ID, insert_registration
from dev.server.sample_data.reservations import insert_reservations
from dev.server.sample_data.restrictions import insert_restrictions
from dev.server.sample_data.stays import generate_stays
from keyrack.core.database import create_blocking_engine
from keyrack.core.encryption import Cipher
from keyrack.core.settings import Settings
from keyrack.models.properties import Membership, Role
from keyrack.models.users import User

LOGINS = json.loads((Path(__file__).parents[1] / "logins.json").read_text())
HISTORY_LENGTH = timedelta(days=2 * 365 + 31)


def load_demo_data_once(settings: Settings) -> None:
    """Load the demo data, unless the database already has a user."""
    engine = create_blocking_engine(settings.database_url.get_secret_value())
    with Session(engine) as session, session.begin():
        if session.scalar(select(User.id).limit(1)) is None:
            insert_demo_data(session, settings)


def insert_demo_data(session: Session, settings: Settings) -> None:
    cipher = Cipher(settings.encryption_key.get_secret_value())
    owner = insert_user(session, LOGINS["owner"])
    staff = insert_user(session, LOGINS["staff"])
    sample = insert_sample_property(session, Random(1), cipher, owner, "Vila Jezero", unit_count=12)
    session.add(Membership(user_id=staff.id, property_id=sample.property.id, role=Role.STAFF))

    first_date = sample.today - HISTORY_LENGTH
    stays = [
        stay
        for unit in sample.units
        for stay in takewhile(lambda stay: stay.arrival >= first_date, generate_stays(sample, unit))
    ]
    insert_reservations(sample, stays)
    insert_demo_guests(sample)
    insert_demo_feeds(sample)
    insert_restrictions(sample)
    insert_registration(sample, FIRST_FACILITY_ID, first_date)
    insert_demo_payments(sample)
    insert_notifications(sample)
    insert_demo_cleaning(sample, insert_user(session, LOGINS["cleaner"]))
    insert_demo_messages(sample)
    insert_demo_guest_pages(sample)
    insert_demo_booking_page(sample, settings.storage_directory)
