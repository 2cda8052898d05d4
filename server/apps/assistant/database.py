from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import ParamSpec, TypeVar

from channels.db import database_sync_to_async

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# Channels defaults to one thread, where one slow query would delay every stream. The limit leaves
# most of the connection pool to other requests, however many streams are open.
DATABASE_THREAD_COUNT = 3

_executor = ThreadPoolExecutor(DATABASE_THREAD_COUNT, thread_name_prefix="assistant-database")


async def run_with_database(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run `function` in a worker thread, and return its connection to the pool afterwards."""
    wrapper = database_sync_to_async(function, thread_sensitive=False, executor=_executor)
    return await wrapper(*args, **kwargs)
