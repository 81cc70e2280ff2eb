import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

from core.middleware import BodySizeLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = ProtocolTypeRouter(
    {
        "http": BodySizeLimitMiddleware(get_asgi_application()),
        # Consumers import models, so they load after get_asgi_application() has set Django up.
        "websocket": import_string("config.routing.websocket_router"),
    }
)
