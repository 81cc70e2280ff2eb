from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from core.errors import ErrorCode
from core.schema import describe_errors
from core.serializers import validate_request
from photos.serializers import PhotoUploadSerializer, StoredPhotoSerializer
from photos.services import delete_photo, read_photo, store_photo


class PhotoUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadPhoto",
        request=PhotoUploadSerializer,
        responses={
            201: StoredPhotoSerializer,
            **describe_errors(
                ErrorCode.PHOTO_UNSUPPORTED_FORMAT,
                ErrorCode.PHOTO_CORRUPT,
                ErrorCode.PHOTO_TOO_MANY_PIXELS,
                ErrorCode.PHOTO_TOO_LARGE,
                ErrorCode.PHOTO_QUOTA_EXCEEDED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Stores an image as a JPEG without metadata, at most 2,560 pixels on its long side."""
        upload = validate_request(PhotoUploadSerializer, request)
        photo = store_photo(user_id=get_user(request).id, **upload)
        return Response(StoredPhotoSerializer(photo).data, status=HTTPStatus.CREATED)


class PhotoView(APIView):
    @extend_schema(
        operation_id="downloadPhoto",
        responses={
            (200, "image/jpeg"): OpenApiTypes.BINARY,
            **describe_errors(ErrorCode.NOT_FOUND, has_body=False),
        },
    )
    def get(self, request: Request, remote_key: UUID) -> HttpResponse:
        """Returns a photo of the signed-in account."""
        content = read_photo(user_id=get_user(request).id, remote_key=remote_key)
        # The app keeps its own copy per account. An HTTP cache would outlast account deletion.
        return HttpResponse(content, "image/jpeg")

    @extend_schema(
        operation_id="deletePhoto",
        responses={204: None, **describe_errors(ErrorCode.NOT_FOUND, has_body=False)},
    )
    def delete(self, request: Request, remote_key: UUID) -> Response:
        """Deletes a photo of the signed-in account."""
        delete_photo(user_id=get_user(request).id, remote_key=remote_key)
        return Response(status=HTTPStatus.NO_CONTENT)
