"""Prepare and remove the PostgreSQL database and Redis keys of a development or test server.

Reads DATABASE_URL, REDIS_URL and REDIS_KEY_PREFIX. A failure exits with a one-line message.
"""

import argparse
import asyncio
import getpass
import os
import sys

import asyncpg
import redis
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 10


async def execute_maintenance_statement(statement_template: str, database_url: str) -> None:
    """Run `statement_template` on `postgres`, with the quoted name of `database_url` as `{}`."""
    name = make_url(database_url).database or ""
    quoted_name = '"' + name.replace('"', '""') + '"'
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        await connection.execute(statement_template.format(quoted_name))
    finally:
        await connection.close()


async def create_database_if_absent(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        await execute_maintenance_statement("CREATE DATABASE {}", database_url)
    else:
        await connection.close()


def prepare_storage(database_url: str, redis_client: redis.Redis) -> None:
    try:
        redis_client.ping()
        asyncio.run(create_database_if_absent(database_url))
    except redis.RedisError as error:
        sys.exit(f"Redis is not reachable: start it or set REDIS_URL. ({error})")
    except OSError as error:
        sys.exit(f"PostgreSQL is not reachable: start it or set DATABASE_URL. ({error})")
    except (asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        sys.exit(
            f"PostgreSQL refused the role ({error}): check DATABASE_URL, or run "
            f"`sudo -u postgres createuser --createdb {getpass.getuser()}`."
        )


def remove_storage(database_url: str, redis_client: redis.Redis) -> None:
    asyncio.run(
        execute_maintenance_statement("DROP DATABASE IF EXISTS {} WITH (FORCE)", database_url)
    )
    for key in redis_client.scan_iter(f"*{os.environ['REDIS_KEY_PREFIX']}*"):
        redis_client.delete(key)


def main() -> None:
    actions = {"prepare": prepare_storage, "remove": remove_storage}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    run_action = actions[parser.parse_args().action]
    run_action(os.environ["DATABASE_URL"], redis.Redis.from_url(os.environ["REDIS_URL"]))


if __name__ == "__main__":
    main()
