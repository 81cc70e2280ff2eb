from channels.routing import URLRouter
from django.urls import path

from vehicles.consumers import SyncConsumer

# There is no origin check: native clients may omit Origin, and sockets authenticate with a token
# in their first message, never with a cookie.
websocket_router = URLRouter([path("ws/sync", SyncConsumer.as_asgi())])
