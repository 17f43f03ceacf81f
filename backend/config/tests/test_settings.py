import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured

from config import celery_app

REQUIRED_VARIABLES = {
    "SECRET_KEY": "0123456789" * 5,
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgresql:///rillbook",
    "REDIS_URL": "redis://localhost",
    "EMAIL_URL": "smtp://localhost",
    "DEFAULT_FROM_EMAIL": "rillbook@example.com",
    "MEDIA_ROOT": "/var/lib/rillbook/media",
}


def load_production_settings(monkeypatch, **overrides):
    for name, value in (REQUIRED_VARIABLES | overrides).items():
        monkeypatch.setenv(name, value)
    return runpy.run_module("config.settings.production")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_requires_variable(monkeypatch, name):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings(monkeypatch, **{name: ""})


def test_production_rejects_short_secret_key(monkeypatch):
    with pytest.raises(ImproperlyConfigured, match="at least 50 characters"):
        load_production_settings(monkeypatch, SECRET_KEY="secret")


def test_production_has_no_cors(monkeypatch):
    assert "corsheaders" not in load_production_settings(monkeypatch)["INSTALLED_APPS"]


def test_beat_schedule_names_registered_tasks():
    celery_app.loader.import_default_modules()

    task_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert task_names
    assert task_names <= set(celery_app.tasks)
