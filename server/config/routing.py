from typing import Any, cast

from channels.routing import URLRouter
from django.urls import path

from vehicles.consumers import SyncConsumer

# There is no origin check: native clients may omit Origin, and sockets authenticate with a token
# in their first message, never with a cookie.
# The casts bridge the stubs, in which path() takes only HTTP views.
websocket_router = URLRouter([cast(Any, path("ws/sync", cast(Any, SyncConsumer.as_asgi())))])
