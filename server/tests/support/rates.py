from datetime import UTC, date, datetime

from keyrack.models.rates import DayRate


def insert_day_rate(database, unit_id, iso_date, **overrides):
    updated_at = datetime(2027, 1, 1, tzinfo=UTC)
    day = date.fromisoformat(iso_date)
    database.add(DayRate(unit_id=unit_id, date=day, updated_at=updated_at, **overrides))
    database.commit()
