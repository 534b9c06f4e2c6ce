from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from tezgah.core.clock import get_current_time
from tezgah.core.transaction import commit_transaction
from tezgah.extensions import db
from tezgah.media.models import Photo
from tezgah.media.services import get_photo_path

UNATTACHED_PHOTO_LIFETIME = timedelta(days=7)


@shared_task
def delete_unattached_photos() -> None:
    """Delete the photos that were uploaded for a form that was never saved."""
    statement = (
        delete(Photo)
        .where(
            ~Photo.is_attached, Photo.created_at <= get_current_time() - UNATTACHED_PHOTO_LIFETIME
        )
        .returning(Photo)
        .execution_options(all_companies=True)
    )
    paths = [get_photo_path(photo) for photo in db.session.scalars(statement)]
    commit_transaction()
    for path in paths:
        path.unlink(missing_ok=True)
