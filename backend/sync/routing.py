from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from sync.consumers import SyncConsumer

# django-stubs types path() for HTTP views only.
websocket_urlpatterns: list[Any] = [
    path("sync/socket", SyncConsumer.as_asgi()),  # type: ignore[arg-type]
    # Without a matching route, Channels responds with 500.
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
