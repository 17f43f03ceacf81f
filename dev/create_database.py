"""Create the PostgreSQL database at DATABASE_URL if it is missing."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DEFAULT_DATABASE_URL = "postgresql:///rillbook"


def create_database(database_url: str) -> None:
    database_name = conninfo_to_dict(database_url).get("dbname")
    if not database_name:
        sys.exit(f"DATABASE_URL must name a database, as in {DEFAULT_DATABASE_URL}.")

    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(str(database_name))))
    print(f"Created the database {database_name}.")


if __name__ == "__main__":
    try:
        create_database(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    except psycopg.Error as error:
        sys.exit(f"Cannot create the database. Check PostgreSQL and DATABASE_URL.\n{error}")
