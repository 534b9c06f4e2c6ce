"""The application factory."""

from pathlib import Path
from typing import Any

from celery.schedules import crontab
from flask import Flask
from sqlalchemy import event

from tezgah.accounts.routes import blueprint as accounts_blueprint
from tezgah.auth.routes import blueprint as auth_blueprint
from tezgah.auth.tasks import delete_expired_records
from tezgah.companies.routes import blueprint as companies_blueprint
from tezgah.config import load_config
from tezgah.core.error_handlers import register_error_handlers
from tezgah.core.events import init_event_publisher
from tezgah.core.https import init_https
from tezgah.core.ids import register_id_parser
from tezgah.core.json_provider import OrjsonProvider
from tezgah.core.logs import init_logging
from tezgah.core.openapi import create_api
from tezgah.core.openapi_details import mark_required_response_fields
from tezgah.core.tasks import init_celery
from tezgah.delivery_actions.routes import blueprint as delivery_actions_blueprint
from tezgah.documents.routes import blueprint as documents_blueprint
from tezgah.exports.routes import blueprint as exports_blueprint
from tezgah.extensions import db, jwt, limiter, mail
from tezgah.health.routes import blueprint as health_blueprint
from tezgah.home.routes import blueprint as home_blueprint
from tezgah.imports.routes import blueprint as imports_blueprint
from tezgah.live_updates.sockets import init_socket_server
from tezgah.machines.routes import blueprint as machines_blueprint
from tezgah.maintenance.alerts import send_due_alerts
from tezgah.maintenance.routes import blueprint as maintenance_blueprint
from tezgah.media.routes import blueprint as media_blueprint
from tezgah.media.tasks import delete_unattached_photos
from tezgah.members.routes import blueprint as members_blueprint
from tezgah.notifications.routes import blueprint as notifications_blueprint
from tezgah.orders.routes import blueprint as orders_blueprint
from tezgah.personnel.routes import blueprint as personnel_blueprint
from tezgah.planning.routes import blueprint as planning_blueprint
from tezgah.production.routes import blueprint as production_blueprint
from tezgah.products.routes import blueprint as products_blueprint
from tezgah.purchasing.routes import blueprint as purchasing_blueprint
from tezgah.reports.routes import blueprint as reports_blueprint
from tezgah.sales.routes import blueprint as sales_blueprint
from tezgah.scan.routes import blueprint as scan_blueprint
from tezgah.shifts.routes import blueprint as shifts_blueprint
from tezgah.stock.routes import blueprint as stock_blueprint
from tezgah.subcontracting.routes import blueprint as subcontracting_blueprint
from tezgah.verification.commands import verify_balances
from tezgah.warehouses.routes import blueprint as warehouses_blueprint

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = [
    accounts_blueprint,
    auth_blueprint,
    companies_blueprint,
    delivery_actions_blueprint,
    documents_blueprint,
    exports_blueprint,
    health_blueprint,
    home_blueprint,
    imports_blueprint,
    machines_blueprint,
    maintenance_blueprint,
    media_blueprint,
    members_blueprint,
    notifications_blueprint,
    orders_blueprint,
    personnel_blueprint,
    planning_blueprint,
    production_blueprint,
    products_blueprint,
    purchasing_blueprint,
    reports_blueprint,
    sales_blueprint,
    scan_blueprint,
    shifts_blueprint,
    stock_blueprint,
    subcontracting_blueprint,
    warehouses_blueprint,
]

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete-expired-records": {"task": delete_expired_records.name, "schedule": crontab(minute=0)},
    "delete-unattached-photos": {
        "task": delete_unattached_photos.name,
        "schedule": crontab(minute=30, hour=3),
    },
    # Working hours only, so that nobody is alerted at midnight.
    "send-due-maintenance-alerts": {
        "task": send_due_alerts.name,
        "schedule": crontab(minute=0, hour="7-19"),
    },
}


def create_app(*, has_commands: bool = True) -> Flask:
    """A gunicorn worker runs no flask command, and saves 13 MB without has_commands."""
    app = Flask("tezgah", static_folder=None)
    app.config.update(load_config())
    app.json = OrjsonProvider(app)

    init_logging(app)
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "connect", register_id_parser)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app, BEAT_SCHEDULE)
    init_event_publisher(app)
    init_socket_server(app)
    init_https(app)

    if has_commands:
        _register_blueprints_with_commands(app)
    else:
        for blueprint in BLUEPRINTS:
            app.register_blueprint(blueprint)
    register_error_handlers(app)
    return app


def _register_blueprints_with_commands(app: Flask) -> None:
    """Add the commands db, openapi and verify-balances."""
    # Imported here, so that a gunicorn worker does not load Alembic.
    from flask_migrate import Migrate

    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    api = create_api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    mark_required_response_fields(api.spec)
    app.cli.add_command(verify_balances)
