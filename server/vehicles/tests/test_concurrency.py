import pytest
from django.http import HttpResponse

from vehicles.concurrency import limit_concurrency


def test_request_that_waits_too_long_is_refused():
    def view(is_outer):
        return limited_view(is_outer=False) if is_outer else HttpResponse()

    limited_view = limit_concurrency(view, request_count=1, timeout_seconds=0.01)

    assert limited_view(is_outer=True).status_code == 503


def test_failed_request_releases_its_slot():
    def view(divisor):
        return HttpResponse(str(1 / divisor))

    limited_view = limit_concurrency(view, request_count=1, timeout_seconds=0.01)
    with pytest.raises(ZeroDivisionError):
        limited_view(0)

    assert limited_view(1).status_code == 200
