"""Refuses plain HTTP, and sets the security headers."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, current_app
from werkzeug.middleware.proxy_fix import ProxyFix

from tezgah.core.error_handlers import build_error_response

HSTS_POLICY = "max-age=31536000; includeSubDomains"
# A load balancer probes the API directly, and the answer holds no data.
PLAIN_HTTP_PATHS = ("/health",)


class HttpsOnlyMiddleware:
    """Refuses rather than redirects: a redirect would hide that a client leaks its token."""

    def __init__(self, app: WSGIApplication) -> None:
        self.app = app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["wsgi.url_scheme"] == "https" or environ["PATH_INFO"] in PLAIN_HTTP_PATHS:
            return self.app(environ, start_response)
        response = build_error_response(403, "https_required", "the request scheme is http", {})
        return response(environ, start_response)


def init_https(app: Flask) -> None:
    """Call it after init_socket_server, so that websocket handshakes pass through it too."""
    wsgi_app: WSGIApplication = app.wsgi_app
    if app.config["REQUIRE_HTTPS"]:
        wsgi_app = HttpsOnlyMiddleware(wsgi_app)
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    wsgi_app = ProxyFix(wsgi_app, x_for=proxy_count, x_proto=proxy_count)
    app.wsgi_app = wsgi_app  # type: ignore[method-assign]
    app.after_request(_add_security_headers)


def _add_security_headers(response: Response) -> Response:
    if current_app.config["REQUIRE_HTTPS"]:
        response.headers["Strict-Transport-Security"] = HSTS_POLICY
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
