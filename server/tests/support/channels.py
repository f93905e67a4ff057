from tests.support.clients import read_body


def put_channel(hotel, current_name, **fields):
    channel_id = hotel.find_channel_id(current_name)
    return hotel.owner.put(f"/channels/{channel_id}", {"name": current_name, **fields})


def set_commission(hotel, channel_name, commission_pct):
    """Return the id of the channel."""
    return read_body(put_channel(hotel, channel_name, commissionPct=str(commission_pct)))["id"]


def list_channel_names(hotel):
    return [channel["name"] for channel in hotel.load_resource("/channels")["items"]]
