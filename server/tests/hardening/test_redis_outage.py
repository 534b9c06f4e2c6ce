"""The publisher and the listener, on a Redis client whose outage the test controls."""

from threading import Barrier, Event
from unittest.mock import MagicMock, Mock

import pytest
from redis import Redis, RedisError

from tests.support.concurrency import run_concurrently
from tezgah.core import event_publisher
from tezgah.core.event_publisher import EventPublisher
from tezgah.core.events import Resource
from tezgah.extensions import limiter
from tezgah.live_updates import listener

WAIT_TIMEOUT_SECONDS = 10


@pytest.fixture
def redis(monkeypatch):
    monkeypatch.setattr(event_publisher, "RETRY_INTERVAL_SECONDS", 0.01)
    client = Mock(spec=Redis)
    client.publish.side_effect = client.ping.side_effect = RedisError
    yield client
    client.ping.side_effect = None


def test_publisher_waits_for_an_unreachable_redis_only_once(redis):
    publisher = EventPublisher(redis, "events", resynchronize=Mock())

    for _ in range(3):
        publisher.emit("changed", {}, room="room")

    assert redis.publish.call_count == 1


def test_publisher_resynchronizes_when_redis_returns(redis):
    is_resynchronized = Event()
    EventPublisher(redis, "events", is_resynchronized.set).emit("changed", {}, room="room")

    redis.ping.side_effect = None

    assert is_resynchronized.wait(WAIT_TIMEOUT_SECONDS)


def test_listener_makes_its_sockets_refetch_after_a_gap(monkeypatch):
    messages = [{"type": "subscribe"}, {"type": "message", "data": b"{}"}]
    subscription = MagicMock()
    subscription.__enter__.return_value.listen.side_effect = [RedisError, messages]
    monkeypatch.setattr(Redis, "pubsub", lambda client: subscription)
    monkeypatch.setattr(listener, "RETRY_INTERVAL_SECONDS", 0)
    manager = listener.EventListener("redis://127.0.0.1", "events")
    manager.emit = Mock()

    next(manager._listen())

    manager.emit.assert_called_once_with("changed", {"resources": list(Resource)})


def test_concurrent_requests_succeed_without_the_rate_limit_storage(api, monkeypatch):
    barrier = Barrier(2)

    def raise_after_barrier(*arguments, **options):
        barrier.wait(WAIT_TIMEOUT_SECONDS)
        raise RedisError

    monkeypatch.setattr(limiter.storage, "incr", raise_after_barrier)
    monkeypatch.setattr(limiter.storage, "check", lambda: False)
    monkeypatch.setattr(limiter, "_storage_dead", False)  # Restored after the test.

    responses = run_concurrently(*[lambda: api.send("GET", "/me")] * 2)

    assert [response.status_code for response in responses] == [200, 200]
