"""The Socket.IO server. A client only listens; core.events decides what each room receives."""

from typing import Any

from flask import Flask
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import SocketIO, join_room
from sqlalchemy.exc import OperationalError

from tezgah.core.authentication import authenticate_member
from tezgah.core.context import get_user_session
from tezgah.core.errors import ApiError
from tezgah.core.events import get_event_channel, get_user_room
from tezgah.core.recipients import get_socket_room
from tezgah.live_updates.listener import EventListener

MAX_CLIENT_MESSAGE_BYTES = 4096


def init_socket_server(app: Flask) -> None:
    socket_server = SocketIO(
        app,
        client_manager=EventListener(app.config["REDIS_URL"], get_event_channel(app)),
        async_mode="gevent",
        # Long polling would need every request of a client to reach the same worker.
        transports=["websocket"],
        # The token is in the handshake, not in a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    socket_server.on_event("connect", _join_rooms)


def _join_rooms(auth: Any) -> None:
    """auth is the client's {token, companyId}, checked as a request's headers are."""
    credentials = auth if isinstance(auth, dict) else {}
    try:
        member = authenticate_member(
            str(credentials.get("token")), str(credentials.get("companyId") or "")
        )
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    except OperationalError as error:
        raise SocketRefusedError("database_unavailable") from error
    user_session = get_user_session()
    join_room(get_socket_room(member.id, user_session.id))
    join_room(get_user_room(user_session.user_id))
