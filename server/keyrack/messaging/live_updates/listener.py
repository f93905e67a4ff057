"""The one PostgreSQL connection on which a server process receives broadcasts."""

import asyncio
import logging

from psycopg import AsyncConnection
from pydantic import TypeAdapter
from sqlalchemy import make_url

from keyrack.messaging.broadcasts import BROADCAST_CHANNEL, Broadcast
from keyrack.messaging.live_updates.hub import Hub

APPLICATION_NAME = "keyrack broadcast listener"
BROADCAST_ADAPTER: TypeAdapter[Broadcast] = TypeAdapter(Broadcast)

logger = logging.getLogger(__name__)


class BroadcastListener:
    """The first socket starts it. If it fails, all sockets close, and the next one restarts it."""

    def __init__(self, hub: Hub) -> None:
        self.hub = hub
        self._start_lock = asyncio.Lock()
        self._task: asyncio.Task[None] | None = None

    async def ensure_listening(self) -> None:
        async with self._start_lock:
            if self._task is None or self._task.done():
                connection = await self._open_connection()
                self._task = asyncio.create_task(self._dispatch_broadcasts(connection))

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
        await connection.execute(f"LISTEN {BROADCAST_CHANNEL}")
        return connection

    async def _dispatch_broadcasts(self, connection: AsyncConnection) -> None:
        try:
            async for notice in connection.notifies():
                await self.hub.dispatch_broadcast(BROADCAST_ADAPTER.validate_json(notice.payload))
        except Exception:
            logger.exception("The broadcast listener failed. Its sockets are closed.")
        finally:
            await connection.close()
            # Without the connection, broadcasts are lost. A client refetches its data when it
            # reconnects.
            self.hub.close_all_subscriptions()
