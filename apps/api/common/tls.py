from functools import cache
from ssl import SSLContext

import httpx


@cache
def get_ssl_context() -> SSLContext:
    """Return httpx's default context. Without it, httpx loads the CA certificates for every request."""
    return httpx.create_ssl_context()
