from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection


@contextmanager
def use_temporary_database(suffix: str) -> Iterator[None]:
    """Point Django at a new, migrated database beside `DATABASE_URL`, and drop it afterwards."""
    name = connection.settings_dict["NAME"]
    connection.settings_dict["TEST"]["NAME"] = f"{name}_{suffix}"
    connection.creation.create_test_db(verbosity=0, autoclobber=True, serialize=False)
    try:
        yield
    finally:
        connection.creation.destroy_test_db(name, verbosity=0)
