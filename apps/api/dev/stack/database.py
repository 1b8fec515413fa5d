"""Imports no model, so it runs before Django is set up."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from django.db import connection
from psycopg import sql

from dev.bootstrap import MAINTENANCE_DATABASE, create_database, migrate_database


@contextmanager
def use_disposable_database() -> Iterator[None]:
    """Set Django up on a new database beside that of DATABASE_URL, and drop it afterwards.

    DATABASE_URL is rewritten, so child processes use the same database.
    """
    name = f"{connection.settings_dict['NAME']}_stack_{os.getpid()}"
    connection.settings_dict["NAME"] = name
    url = urlsplit(os.environ["DATABASE_URL"])
    os.environ["DATABASE_URL"] = f"{url.scheme}://{url.netloc}/{name}?{url.query}"
    create_database()
    try:
        migrate_database()
        yield
    finally:
        connection.close()
        drop_database(name)


def drop_database(name: str) -> None:
    parameters = connection.get_connection_params()
    parameters["dbname"] = MAINTENANCE_DATABASE
    with psycopg.connect(**parameters, autocommit=True) as server:
        server.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
