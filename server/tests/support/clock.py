from dataclasses import dataclass
from datetime import datetime, timedelta


@dataclass
class FakeClock:
    current_time: datetime

    def get_current_time(self):
        return self.current_time

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)

    def set_time(self, iso_timestamp):
        self.current_time = datetime.fromisoformat(iso_timestamp)
