"""The production routes, and one through which benchmarks read the server's resource usage."""

import resource
import sys

from django.http import HttpRequest, JsonResponse
from django.urls import path

from config.urls import *

# ru_maxrss is in bytes on macOS and in kilobytes on Linux.
MAX_RSS_UNIT_BYTES = 1 if sys.platform == "darwin" else 1024
BLOCK_BYTES = 512


def get_resource_usage(request: HttpRequest) -> JsonResponse:
    usage = resource.getrusage(resource.RUSAGE_SELF)
    return JsonResponse(
        {
            "peakMemoryBytes": usage.ru_maxrss * MAX_RSS_UNIT_BYTES,
            "writtenBytes": usage.ru_oublock * BLOCK_BYTES,
        }
    )


urlpatterns = [*urlpatterns, path("dev/resource-usage", get_resource_usage)]
