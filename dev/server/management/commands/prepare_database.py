from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection, transaction
from psycopg import sql

from apps.accounts.models import User
from dev.server.seed.personas import PASSWORD, TEST_LOGINS, create_persona
from dev.server.seed.programme import seed_programme
from dev.server.seed.toolkit import seed_toolkit_catalogue


class Command(BaseCommand):
    help = "Creates the database if it is missing, migrates it, and seeds it once."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument(
            "--without-partners", action="store_true", help="Seed only the operator's data."
        )

    def handle(self, *args: Any, reset: bool, without_partners: bool, **options: Any) -> None:
        create_database(reset=reset)
        call_command("migrate", verbosity=0)
        if not User.objects.filter(email=TEST_LOGINS["operatorEmail"]).exists():
            self.stdout.write("Seeding the database")
            seed_database(logins=[] if without_partners else TEST_LOGINS["partners"])


def create_database(*, reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    parameters.update(dbname="postgres", connect_timeout=5)
    try:
        server = psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"Cannot reach PostgreSQL; check DATABASE_URL ({reason})") from error
    with server:
        identifier = sql.Identifier(name)
        if reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


@transaction.atomic
def seed_database(*, logins: list[dict[str, str]]) -> None:
    User.objects.create_superuser(TEST_LOGINS["operatorEmail"], PASSWORD)
    seed_programme()
    seed_toolkit_catalogue()
    for login in logins:
        create_persona(login["persona"], login["email"])
