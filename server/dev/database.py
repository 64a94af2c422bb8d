"""Creation and removal of the database that DATABASE_URL names."""

import psycopg
from django.db import connection
from psycopg import sql


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    with _connect_to_maintenance_database() as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(name)))


def drop_database() -> None:
    connection.close()
    name = sql.Identifier(connection.settings_dict["NAME"])
    with _connect_to_maintenance_database() as server:
        server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    return psycopg.connect(**parameters, autocommit=True)
