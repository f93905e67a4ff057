import pytest

from tests.integrations.imports.support import SHEET_ROW, import_records, list_reservations


@pytest.fixture
def imported_stay(hotel):
    import_records(hotel, SHEET_ROW)
    return list_reservations(hotel)[0]
