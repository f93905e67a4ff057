from dataclasses import replace

import pytest
from sqlalchemy import text

from keyrack.api.common.dependencies import RequestContext, open_transaction


@pytest.fixture
def runtime(runtime):
    return replace(runtime, rate_limit_multiplier=10_000)


async def open_discarded_transaction(context: RequestContext):
    async with context.session_factory() as session:
        yield session
        await session.flush()
        # A commit would also check the deferred foreign keys.
        await session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))


@pytest.fixture
def discard_writes(http_client):
    """After a call, each request is rolled back, so that every input meets the same data."""
    overrides = http_client.app.dependency_overrides
    yield lambda: overrides.update({open_transaction: open_discarded_transaction})
    overrides.clear()
