from django.urls import path
from django.views.generic import RedirectView

from pages.views import AccountDeletionView, show_document

urlpatterns = [
    path("", RedirectView.as_view(url="/support")),
    path("privacy", show_document, {"name": "privacy"}),
    path("terms", show_document, {"name": "terms"}),
    path("support", show_document, {"name": "support"}),
    path("delete-account", AccountDeletionView.as_view()),
]
