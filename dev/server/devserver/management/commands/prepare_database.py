from typing import Any

import psycopg
from django.contrib.auth.models import Group
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection, transaction
from psycopg import sql

from devserver.demo_catalog import copy_demo_images
from seenthere.accounts.models import User
from seenthere.catalog.models import Region
from seenthere.console.editors import EDITORS_GROUP_NAME

TRAVELLER_NAMES = ["Mina", "Jun", "Sora"]
EDITOR_EMAIL = "editor@example.com"
EDITOR_PASSWORD = "seenthere"


class Command(BaseCommand):
    help = "Create and migrate the database. Load the demo catalog and test logins if it is empty."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *, reset: bool, **_options: Any) -> None:
        create_database(drop_existing=reset)
        call_command("migrate", verbosity=0)
        if not User.objects.exists() and not Region.objects.exists():
            with transaction.atomic():
                call_command("load_demo_catalog", stdout=self.stdout)
                create_test_logins()
        else:
            # The database outlives `.local/media`, and every clone on this machine shares it.
            copy_demo_images()


def create_database(*, drop_existing: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters.pop("dbname")
    try:
        with psycopg.connect(**parameters, dbname="postgres", autocommit=True) as server:
            if drop_existing:
                statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
                server.execute(statement.format(sql.Identifier(name)))
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise CommandError(
            f"Cannot use PostgreSQL: start it, or set DATABASE_URL to its address ({reason})."
        ) from error


def create_test_logins() -> None:
    for name in TRAVELLER_NAMES:
        User.objects.create_user(f"{name}@example.com", display_name=name)
    editor = User.objects.create_user(
        EDITOR_EMAIL, EDITOR_PASSWORD, display_name="Editor", is_staff=True
    )
    editor.groups.add(Group.objects.get(name=EDITORS_GROUP_NAME))
