import json
from pathlib import Path

from flask_migrate.cli import db as db_commands

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def test_openapi_file_matches_the_routes(app):
    generated = app.test_cli_runner().invoke(args=["openapi", "print"]).output

    assert json.loads(generated) == json.loads(OPENAPI_PATH.read_text("utf-8"))


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(db_commands, ["check"])

    assert result.exit_code == 0, result.output
