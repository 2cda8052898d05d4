from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, thread_count):
    """Call `function` from `thread_count` threads at once, and return the results."""
    barrier = Barrier(thread_count)

    def call_after_barrier(_index):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(call_after_barrier, range(thread_count)))
