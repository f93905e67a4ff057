from sqlalchemy import text

from keyrack.reports.statistics import overview
from tests.support.statistics import load_statistics


def test_statistics_are_read_from_one_snapshot(hotel, monkeypatch):
    isolation_levels = []
    list_unit_rows = overview.list_unit_rows

    async def record_isolation_level(scope):
        isolation_levels.append(await scope.session.scalar(text("SHOW transaction_isolation")))
        return await list_unit_rows(scope)

    monkeypatch.setattr(overview, "list_unit_rows", record_isolation_level)

    load_statistics(hotel)

    assert isolation_levels == ["repeatable read"]
