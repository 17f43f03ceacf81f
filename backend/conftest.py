import pytest
from django.core.cache import cache
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from testing.device import Device
from testing.factories import UserFactory
from testing.records import build_change

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def committed_db(transactional_db):
    """Real commits, for tests of pulls, commit hooks, threads and other processes."""
    yield
    # Django's flush skips the cache table, which holds the throttle counters.
    cache.clear()


@pytest.fixture
def client(db):
    return APIClient()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def device(user):
    return Device(user)


@pytest.fixture
def second_device(user):
    return Device(user)


@pytest.fixture
def other_account(db):
    return Device(UserFactory())


@pytest.fixture
def zone(device):
    """The change that created a stored zone."""
    change = build_change("zone")
    device.push(change)
    return change


@pytest.fixture
def pump(device):
    """The change that created a stored pump."""
    change = build_change("pump")
    device.push(change)
    return change
