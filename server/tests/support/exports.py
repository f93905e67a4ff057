import csv
import io

from tests.support.statistics import JUNE


def get_export(hotel, kind, **params):
    return hotel.owner.get(f"/exports/{kind}", {"propertyId": hotel.id, **JUNE, **params})


def load_rows(hotel, kind, delimiter=",", **params):
    text = get_export(hotel, kind, **params).raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=delimiter))
