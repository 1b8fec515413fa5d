"""Prepares the development database. It imports no model, so it runs before Django is set up."""

import os
import sys

import django
import psycopg
from django.core.management import call_command
from django.db import connection
from psycopg import sql

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5

os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"


def create_database() -> None:
    """Create the database at DATABASE_URL unless it exists. Exit with a one-line message on failure."""
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    parameters |= {"dbname": MAINTENANCE_DATABASE, "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    try:
        with psycopg.connect(**parameters, autocommit=True) as server:
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot create or open database {name!r}: start PostgreSQL or set DATABASE_URL ({cause})")


def migrate_database() -> None:
    django.setup()
    call_command("migrate", verbosity=0)
