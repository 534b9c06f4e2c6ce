"""Receives the events that any process publishes, for this worker's sockets."""

import logging
import time
from collections.abc import Iterator

from redis import Redis, RedisError
from socketio import PubSubManager

from tezgah.core.event_publisher import RETRY_INTERVAL_SECONDS
from tezgah.core.events import emit_full_change

logger = logging.getLogger(__name__)


class EventListener(PubSubManager):
    """Redis keeps no events, so after a gap in the subscription every local socket refetches."""

    def __init__(self, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel)
        # The subscription is silent while nothing changes, so a read must not time out.
        self._redis = Redis.from_url(redis_url, socket_timeout=None, socket_keepalive=True)

    def _publish(self, data: object) -> None:
        """Nothing to share: a worker only manages the rooms of its own sockets."""

    def _listen(self) -> Iterator[bytes]:
        has_gap = False
        while True:
            try:
                with self._redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif has_gap:
                            emit_full_change(self)
                        # redis-py may reconnect by itself, which shows as another confirmation.
                        has_gap = True
            except RedisError as error:
                logger.warning("subscription to %s failed: %s", self.channel, error)
                has_gap = True
                time.sleep(RETRY_INTERVAL_SECONDS)
