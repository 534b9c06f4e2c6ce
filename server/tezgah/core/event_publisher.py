"""Publishes Socket.IO events through Redis, without ever failing or stalling a request."""

import json
import logging
import threading
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from functools import partial
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

RETRY_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)

_current_pipeline: ContextVar[Redis] = ContextVar("current_pipeline")


class EventPublisher(PubSubManager):
    """A write-only manager with a circuit breaker.

    After one failure it drops events at once, while a background thread waits for Redis and
    then calls resynchronize, which must make up for them.
    """

    def __init__(self, redis: Redis, channel: str, resynchronize: Callable[[], object]) -> None:
        super().__init__(channel=channel, write_only=True)
        self._redis = redis
        self._resynchronize = resynchronize
        self._recovery_lock = threading.Lock()

    def start_recovery(self) -> None:
        """Report that an event was lost."""
        if self._recovery_lock.acquire(blocking=False):
            threading.Thread(target=self._recover, daemon=True).start()

    @contextmanager
    def batch_events(self) -> Iterator[None]:
        """Send the events that the block emits in one round trip, at its end."""
        with self._redis.pipeline(transaction=False) as pipeline:
            reset_token = _current_pipeline.set(pipeline)
            try:
                yield
            finally:
                _current_pipeline.reset(reset_token)
            self._send(pipeline.execute)

    def _publish(self, data: dict[str, Any]) -> None:
        client = _current_pipeline.get(self._redis)
        self._send(partial(client.publish, self.channel, json.dumps(data)))

    def _send(self, command: Callable[[], object]) -> None:
        if self._recovery_lock.locked():
            return
        try:
            command()
        except RedisError as error:
            logger.warning("dropping live updates until Redis answers: %s", error)
            self.start_recovery()

    def _recover(self) -> None:
        time.sleep(RETRY_INTERVAL_SECONDS)
        while not self._is_redis_reachable():
            time.sleep(RETRY_INTERVAL_SECONDS)
        # Released first, so that every dropped event precedes the resynchronization.
        self._recovery_lock.release()
        self._resynchronize()

    def _is_redis_reachable(self) -> bool:
        try:
            return bool(self._redis.ping())
        except RedisError:
            return False
