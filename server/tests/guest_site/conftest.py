import pytest

from keyrack.core.rate_limits import RateLimitCounter, build_counter_key


@pytest.fixture
def context(http_client):
    return http_client.app.state.context


@pytest.fixture
def exhaust_limit(context, database, clock):
    def store_counter(limit, subject):
        counter = RateLimitCounter(
            key=build_counter_key(context, limit, subject),
            attempt_count=limit.max_attempts,
            expires_at=clock.current_time + limit.window,
        )
        database.merge(counter)
        database.commit()

    return store_counter
