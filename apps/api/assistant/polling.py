"""Reads an asynchronous iterable from a WSGI thread, which cannot interrupt a blocking read."""

import asyncio
from collections.abc import AsyncIterable, Generator
from typing import TypeVar

ItemT = TypeVar("ItemT")


def poll_items(items: AsyncIterable[ItemT], interval_s: float) -> Generator[ItemT | None, None, None]:
    """Yield each of `items`, and None after every `interval_s` without one. Closing cancels the iteration."""
    queue: asyncio.Queue[ItemT | Exception] = asyncio.Queue()
    with asyncio.Runner() as runner:
        # The event loop holds only a weak reference to a task.
        _producer = runner.get_loop().create_task(_enqueue_items(items, queue))
        while True:
            item = runner.run(_dequeue_item(queue, interval_s))
            if isinstance(item, StopAsyncIteration):
                return
            if isinstance(item, Exception):
                raise item
            yield item


async def _enqueue_items(items: AsyncIterable[ItemT], queue: asyncio.Queue[ItemT | Exception]) -> None:
    try:
        async for item in items:
            queue.put_nowait(item)
    except Exception as error:
        queue.put_nowait(error)
    else:
        queue.put_nowait(StopAsyncIteration())


async def _dequeue_item(queue: asyncio.Queue[ItemT], timeout_s: float) -> ItemT | None:
    try:
        async with asyncio.timeout(timeout_s):
            return await queue.get()
    except TimeoutError:
        return None
