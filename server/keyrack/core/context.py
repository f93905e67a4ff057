"""The resources of one server process."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from weakref import WeakValueDictionary

from sqlalchemy.ext.asyncio import async_sessionmaker

from keyrack.core.anonymous_requests import AnonymousRequestScheduler
from keyrack.core.concurrency import ConcurrencyLimit
from keyrack.core.database import create_pooled_engine
from keyrack.core.encryption import Cipher
from keyrack.core.network import Network
from keyrack.core.settings import Settings

# Maps an event class to its handlers, each of which takes a LockedScope and the event.
# MailFinished belongs to no property, so its handlers take the context, a session and the event.
type EventHandlers = Mapping[type, Sequence[Callable[..., Awaitable[None]]]]


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Runtime:
    """What an entry point can replace. The defaults are the production values."""

    get_current_time: Callable[[], datetime] = get_system_time
    rate_limit_multiplier: int = 1
    feed_network: Network = field(default_factory=Network)


class AppContext:
    def __init__(self, settings: Settings, runtime: Runtime, event_handlers: EventHandlers) -> None:
        database_url = settings.database_url.get_secret_value()
        self.settings = settings
        self.runtime = runtime
        self.event_handlers = event_handlers
        self.cipher = Cipher(settings.encryption_key.get_secret_value())
        self.engine = create_pooled_engine(database_url, pool_size=15)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        # For writes that commit while the request's transaction is open. With one shared pool,
        # requests that each hold a connection would deadlock waiting for a second one.
        self.autonomous_engine = create_pooled_engine(database_url, pool_size=2)
        self.anonymous_scheduler = AnonymousRequestScheduler()
        # An entry lasts only while a task uses it.
        self.limits: WeakValueDictionary[Hashable, ConcurrencyLimit] = WeakValueDictionary()
        self.health_probe: asyncio.Task[bool] | None = None

    def get_current_time(self) -> datetime:
        return self.runtime.get_current_time()

    async def close_connections(self) -> None:
        await self.engine.dispose()
        await self.autonomous_engine.dispose()
