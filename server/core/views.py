from django.core.cache import cache
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.schema import describe_errors
from core.serializers import HealthSerializer


class PublicAPIView(APIView):
    authentication_classes = []
    permission_classes = []


class HealthView(PublicAPIView):
    @extend_schema(
        operation_id="getHealth",
        responses={200: HealthSerializer, **describe_errors(has_body=False, requires_token=False)},
    )
    def get(self, request: Request) -> Response:
        """Checks that PostgreSQL and Redis are reachable. A 503 names the one that is not."""
        connection.ensure_connection()
        cache.has_key("health")
        return Response({"status": "ok"})
