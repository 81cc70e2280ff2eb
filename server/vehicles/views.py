from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from core.errors import ApiError, ErrorCode
from core.schema import describe_errors
from core.serializers import validate_request
from vehicles.concurrency import limit_concurrency
from vehicles.serializers.protocol import (
    PROTOCOL_VERSION,
    ProtocolVersionSerializer,
    SyncRequestSerializer,
    SyncResponseSerializer,
)
from vehicles.services.changes import parse_change
from vehicles.services.sync import sync_account

# Shared, because building its nested fields takes longer than a whole sync without changes.
RESPONSE_SERIALIZER = SyncResponseSerializer()


class SyncView(APIView):
    @extend_schema(
        operation_id="syncRows",
        request=SyncRequestSerializer,
        responses={
            200: SyncResponseSerializer,
            **describe_errors(ErrorCode.UNSUPPORTED_PROTOCOL_VERSION),
        },
    )
    def post(self, request: Request) -> Response:
        """Applies a phone's changes in order, and returns the next page of the account's rows."""
        version = validate_request(ProtocolVersionSerializer, request)["protocol_version"]
        if version != PROTOCOL_VERSION:
            raise ApiError(
                ErrorCode.UNSUPPORTED_PROTOCOL_VERSION,
                f"protocolVersion {version} is not supported; expected {PROTOCOL_VERSION}.",
            )
        body = validate_request(SyncRequestSerializer, request)
        outcome = sync_account(
            user_id=get_user(request).id,
            epoch=body["epoch"],
            cursor=body["cursor"],
            page_size=body["page_size"],
            changes=[parse_change(change) for change in body["changes"]],
        )
        return Response(RESPONSE_SERIALIZER.to_representation(outcome))


# A sync is CPU-bound and holds a database connection throughout. Without the queue, a burst would
# exhaust the connection pool and fail other routes too. The app waits 60 seconds for a response.
sync_view = limit_concurrency(gzip_page(SyncView.as_view()), request_count=4, timeout_seconds=50)
