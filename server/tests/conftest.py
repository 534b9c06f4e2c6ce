"""Each test process has its own database, Redis prefix and SMTP server; each test its company."""

import os
from uuid import uuid4

import pytest
from flask_migrate import upgrade

from tests.support.api import create_company
from tests.support.database import create_temporary_database
from tests.support.mailbox import run_mailbox
from tezgah.app import create_app
from tezgah.extensions import db


@pytest.fixture(scope="session")
def mailbox():
    with run_mailbox() as running_mailbox:
        yield running_mailbox


@pytest.fixture(scope="session")
def server_environment(mailbox, tmp_path_factory):
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
            "REDIS_PREFIX": f"tezgah-test-{uuid4().hex}",
            "SECRET_KEY": uuid4().hex + uuid4().hex,
            "REQUIRE_HTTPS": "false",
            "LOG_LEVEL": "warning",
            "REQUEST_LIMIT_PER_SESSION": "100000/minute",
            "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(mailbox.port),
            "MAIL_USE_TLS": "false",
            "MAIL_SENDER": "tezgah@example.com",
        }


@pytest.fixture(scope="session")
def app(server_environment):
    with pytest.MonkeyPatch.context() as patch:
        for name, value in server_environment.items():
            patch.setenv(name, value)
        app = create_app()
    app.config["PROPAGATE_EXCEPTIONS"] = True
    # Tasks run inline here; the end-to-end tests cover the worker.
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def api(app):
    """The admin of a new company with one warehouse, api.warehouse_id."""
    return create_company(app)


@pytest.fixture
def other_api(app):
    """The admin of a second company."""
    return create_company(app)
