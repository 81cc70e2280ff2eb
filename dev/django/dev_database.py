"""Prepares or removes the database that DATABASE_URL names: `python -m dev_database ACTION`."""

import json
import sys
from pathlib import Path

import django
import psycopg
import redis
from django.apps import apps
from django.conf import settings
from django.contrib.auth import get_user_model
from django.core.management import call_command
from django.db import connection
from psycopg import sql

TEST_LOGINS_PATH = Path(__file__).parents[1] / "testLogins.json"


def connect_to_postgresql() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL. Start it or set DATABASE_URL in .env ({reason})")


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2)
    try:
        client.ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot connect to Redis. Start it or set REDIS_URL in .env ({error})")
    return client


def create_missing_database(name: str) -> None:
    with connect_to_postgresql() as postgresql:
        if not postgresql.execute("select from pg_database where datname = %s", [name]).rowcount:
            postgresql.execute(sql.SQL("create database {}").format(sql.Identifier(name)))


def create_missing_test_logins() -> None:
    for login in json.loads(TEST_LOGINS_PATH.read_text()).values():
        user, is_created = get_user_model().objects.get_or_create(email=login["email"])
        if is_created:
            user.set_password(login["password"])
            user.save()
            if login["isPro"]:
                apps.get_model("accounts", "Entitlement").objects.create(user=user)


def prepare_database(name: str) -> None:
    connect_to_redis().close()
    create_missing_database(name)
    call_command("migrate", verbosity=0)
    create_missing_test_logins()
    connection.close_pool()


def remove_database(name: str) -> None:
    with connect_to_postgresql() as postgresql:
        postgresql.execute(
            sql.SQL("drop database if exists {} (force)").format(sql.Identifier(name))
        )
    with connect_to_redis() as client:
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
            client.delete(key)


if __name__ == "__main__":
    django.setup()
    action = {"prepare": prepare_database, "remove": remove_database}[sys.argv[1]]
    action(settings.DATABASES["default"]["NAME"])
