from sqlalchemy import select

from keyrack.reservations.models import Night


def list_night_rows(database, reservation):
    query = select(Night.__table__).where(Night.reservation_id == reservation["id"])
    return database.execute(query.order_by(Night.date)).all()


def list_night_amounts(database, reservation):
    return [str(row.amount) for row in list_night_rows(database, reservation)]
