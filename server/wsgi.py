"""Entry point of the flask command and Celery (celery -A wsgi.celery)."""

from tezgah.app import create_app

app = create_app()
celery = app.extensions["celery"]
