"""The one PostgreSQL connection on which a server process receives events."""

import asyncio
import logging

from psycopg import AsyncConnection
from pydantic import TypeAdapter
from sqlalchemy import make_url

from keyrack.live_updates.events import EVENT_CHANNEL, Event
from keyrack.live_updates.hub import Hub

APPLICATION_NAME = "keyrack event listener"
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Event)

logger = logging.getLogger(__name__)


class EventListener:
    """The first socket starts it. If it fails, all sockets close, and the next one restarts it."""

    def __init__(self, hub: Hub) -> None:
        self.hub = hub
        self._start_lock = asyncio.Lock()
        self._task: asyncio.Task[None] | None = None

    async def ensure_listening(self) -> None:
        async with self._start_lock:
            if self._task is None or self._task.done():
                connection = await self._open_connection()
                self._task = asyncio.create_task(self._dispatch_events(connection))

    async def stop_listening(self) -> None:
        if self._task is not None:
            self._task.cancel()
            await asyncio.wait([self._task])

    async def _open_connection(self) -> AsyncConnection:
        url = make_url(self.hub.context.settings.database_url.get_secret_value())
        connection = await AsyncConnection.connect(
            url.set(drivername="postgresql").render_as_string(hide_password=False),
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=5,
            # The connection never writes, so only keepalive probes can detect that it is broken.
            keepalives_idle=20,
            keepalives_interval=5,
            keepalives_count=3,
        )
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        return connection

    async def _dispatch_events(self, connection: AsyncConnection) -> None:
        try:
            async for notice in connection.notifies():
                await self.hub.dispatch_event(EVENT_ADAPTER.validate_json(notice.payload))
        except Exception:
            logger.exception("The event listener failed. Its sockets are closed.")
        finally:
            await connection.close()
            # Events are lost from here on. A client that reconnects refetches everything.
            self.hub.close_all_subscriptions()
