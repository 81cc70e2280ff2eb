from django.urls import path

from photos.views import PhotoUploadView, PhotoView

urlpatterns = [
    path("photos", PhotoUploadView.as_view()),
    path("photos/<uuid:remote_key>", PhotoView.as_view()),
]
