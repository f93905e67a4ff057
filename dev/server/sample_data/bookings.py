from dataclasses import dataclass
from types import SimpleNamespace

from dev.server.sample_data.people import Person
from keyrack.models.channels import Channel


@dataclass(frozen=True)
class Booking:
    # The columns of a Reservation. ORM entities would be too slow for 100,000 of them.
    reservation: SimpleNamespace
    channel: Channel
    main_guest: Person
    listed_guests: list[Person]
