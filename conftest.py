"""Fixtures for the tests under server/ and dev/."""

import pytest
from django.apps import apps
from django.core import serializers
from django.core.cache import cache
from django.db import transaction
from django.db.models.signals import post_migrate

from apps.referrals.selectors.links import get_default_link
from tests.back_office import create_staff_client
from tests.clients import create_api_client
from tests.factories import PartnerFactory


@pytest.fixture(autouse=True)
def isolate_cache_and_media(settings, tmp_path):
    cache.clear()
    settings.MEDIA_ROOT = tmp_path


@pytest.fixture(scope="session")
def restore_migrated_rows_after_flush(django_db_setup, django_db_blocker):
    """A flush also removes what data migrations created, such as currencies, plans and tiers."""
    models = [model for model in apps.get_models() if model.__module__.startswith("apps.")]
    with django_db_blocker.unblock():
        migrated_rows = serializers.serialize(
            "json", [row for model in models for row in model._base_manager.all()]
        )

    @transaction.atomic
    def restore_rows(**kwargs):
        for row in serializers.deserialize("json", migrated_rows):
            row.save()

    # The `flush` command ends by sending this signal once for each app.
    post_migrate.connect(restore_rows, sender=apps.get_app_config("core"), weak=False)


@pytest.fixture
def committing_db(restore_migrated_rows_after_flush, transactional_db):
    """A database whose writes commit, for tests with threads or async code.

    Use it in place of `transactional_db`, which would leave later tests without the migrated rows.
    """


@pytest.fixture
def partner(db):
    return PartnerFactory()


@pytest.fixture
def link(partner):
    return get_default_link(partner=partner)


@pytest.fixture
def api(partner):
    return create_api_client(partner.user)


@pytest.fixture
def anonymous_api(db):
    return create_api_client()


@pytest.fixture
def staff(db):
    return create_staff_client()
