from sqlalchemy import update

from keyrack.channels.models import Channel

JUNE = {"from": "2027-06-01", "to": "2027-06-30"}


def load_statistics(hotel, first_date=JUNE["from"], last_date=JUNE["to"]):
    return hotel.load_resource("/stats", {"from": str(first_date), "to": str(last_date)})


def set_commission(database, channel_id, commission_pct):
    database.execute(
        update(Channel).where(Channel.id == channel_id).values(commission_pct=commission_pct)
    )
