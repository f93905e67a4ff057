from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

# Thursday 10 June 2027, 12:00 in Ljubljana.
START_TIME = datetime(2027, 6, 10, 10, 0, tzinfo=UTC)


@dataclass
class FakeClock:
    current_time: datetime

    def get_current_time(self):
        return self.current_time

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)

    def set_time(self, iso_timestamp):
        self.current_time = datetime.fromisoformat(iso_timestamp)
