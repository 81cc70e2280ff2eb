from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

from django.db import connection

ResultT = TypeVar("ResultT")


def run_concurrently(calls: Sequence[Callable[[], ResultT]]) -> list[ResultT]:
    """Starts all `calls` at once, each on its own connection. Requires `transactional_db`."""
    barrier = Barrier(len(calls))

    def run_call(call: Callable[[], ResultT]) -> ResultT:
        barrier.wait()
        try:
            return call()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
