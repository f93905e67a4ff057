"""Matches the channel names of a file to channels. An unknown name becomes a new channel."""

import re
from collections.abc import Sequence
from decimal import Decimal
from functools import lru_cache

from keyrack.accounts.access.scope import LockedScope
from keyrack.integrations.imports.rows import ImportRow, Problem
from keyrack.integrations.imports.schemas import ImportField, RowOutcome
from keyrack.integrations.imports.texts import build_key, index_synonyms
from keyrack.inventory.channels import (
    MAX_CHANNELS_PER_PROPERTY,
    ChannelInput,
    ChannelLimitError,
    create_channel,
)
from keyrack.models.channels import Channel

DIRECT_KEY = "direct"
CHANNEL_KEYS_BY_ALIAS = index_synonyms(
    {"booking": "booking com", DIRECT_KEY: "directly, direktno, neposredno"}
)
# "airbnb.com", "https://www.expedia.co.uk/"
CHANNEL_DOMAIN = re.compile(
    r"(?:https?://)?(?:www\.)?(agoda|airbnb|booking|expedia|hostelworld|vrbo)(?:\.[a-z]{2,3})+/?"
)


@lru_cache
def build_channel_key(name: str) -> str:
    if match := CHANNEL_DOMAIN.fullmatch(name.lower()):
        return match[1]
    return CHANNEL_KEYS_BY_ALIAS.get(build_key(name), build_key(name))


def assign_channels(rows: list[ImportRow], channels: Sequence[Channel]) -> None:
    """Set each row's `channel_id`, and a missing `commission_pct` from that channel."""
    default_channel = next(channel for channel in channels if channel.is_default)
    channels_by_name = {channel.name: channel for channel in channels}
    channels_by_key = {DIRECT_KEY: default_channel} | {
        build_channel_key(channel.name): channel for channel in channels
    }
    new_names_by_key: dict[str, str] = {}
    for row in rows:
        name = row.channel_name or default_channel.name
        key = build_channel_key(name)
        channel = channels_by_name.get(name) or channels_by_key.get(key)
        if channel:
            row.channel_id, row.channel_name = channel.id, channel.name
        elif (
            key in new_names_by_key
            or len(channels) + len(new_names_by_key) < MAX_CHANNELS_PER_PROPERTY
        ):
            row.channel_name = new_names_by_key.setdefault(key, name)
        else:
            row.add_error(Problem(ChannelLimitError.code, ImportField.CHANNEL, name))
        if row.commission_pct is None:
            row.commission_pct = channel.commission_pct if channel else Decimal("0.00")


def list_new_channel_names(rows: list[ImportRow]) -> list[str]:
    return sorted(
        {
            row.channel_name
            for row in rows
            if row.outcome is RowOutcome.CREATE and row.channel_name and row.channel_id is None
        }
    )


async def create_new_channels(scope: LockedScope, rows: list[ImportRow]) -> None:
    for name in list_new_channel_names(rows):
        channel = await create_channel(scope, ChannelInput(name))
        for row in rows:
            if row.channel_name == name:
                row.channel_id = channel.id
