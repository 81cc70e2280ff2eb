from django.urls import include, path

from core.views import HealthView
from vehicles.views import sync_view

urlpatterns = [
    path("health", HealthView.as_view()),
    path("sync", sync_view),
    path("", include("accounts.urls")),
    path("", include("pages.urls")),
    path("", include("photos.urls")),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
