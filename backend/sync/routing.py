from typing import Any

from django.urls import path

from sync.consumers import SyncConsumer

# django-stubs types path() for HTTP views only.
websocket_urlpatterns: list[Any] = [
    path("sync/socket", SyncConsumer.as_asgi()),  # type: ignore[arg-type]
]
