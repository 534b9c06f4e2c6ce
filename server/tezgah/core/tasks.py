"""Celery, with each task run in an application context."""

from typing import Any

from celery import Celery, Task
from flask import Flask


def init_celery(app: Flask, beat_schedule: dict[str, dict[str, Any]]) -> None:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.config_from_object({**app.config["CELERY"], "beat_schedule": beat_schedule})
    celery.set_default()
    app.extensions["celery"] = celery
