from datetime import timedelta
from pathlib import Path

from tests.support.machines import create_machine, report_fault
from tests.support.master_data import upload_photo
from tezgah.core.clock import get_current_time
from tezgah.media import tasks


def run_deletion(monkeypatch, *, days_later):
    run_time = get_current_time() + timedelta(days=days_later)
    monkeypatch.setattr(tasks, "get_current_time", lambda: run_time)
    tasks.delete_unattached_photos()


def test_photo_of_an_unsaved_form_is_deleted_after_a_week(app, api, monkeypatch):
    key = upload_photo(api)["key"]

    run_deletion(monkeypatch, days_later=7)

    assert api.get(f"/media/{key}", status=404)["code"] == "not_found"
    assert list(Path(app.config["MEDIA_DIRECTORY"]).rglob(f"{key}.jpg")) == []


def test_recent_photo_is_kept(api, monkeypatch):
    key = upload_photo(api)["key"]

    run_deletion(monkeypatch, days_later=6)

    assert api.send("GET", f"/media/{key}").status_code == 200


def test_photo_of_a_record_is_kept(api, monkeypatch):
    key = upload_photo(api)["key"]
    report_fault(api, create_machine(api), photoKeys=[key])

    run_deletion(monkeypatch, days_later=400)

    assert api.send("GET", f"/media/{key}").status_code == 200
