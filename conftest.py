"""Fixtures for the tests under server/ and dev/."""

import pytest
from django.apps import apps
from django.core import serializers
from django.core.cache import cache
from django.db import transaction

from apps.referrals.selectors.links import get_default_link
from tests.clients import create_api_client
from tests.factories import PartnerFactory


@pytest.fixture(autouse=True)
def isolate_cache_and_media(settings, tmp_path):
    cache.clear()
    settings.MEDIA_ROOT = tmp_path


@pytest.fixture(scope="session")
def migrated_rows(django_db_setup, django_db_blocker):
    """The rows that data migrations create, such as currencies, plans and tiers."""
    models = [model for model in apps.get_models() if model.__module__.startswith("apps.")]
    with django_db_blocker.unblock():
        return serializers.serialize(
            "json", [row for model in models for row in model._base_manager.all()]
        )


@pytest.fixture
def committing_db(migrated_rows, transactional_db):
    """A database whose writes commit, for tests with threads or async code.

    Use it in place of `transactional_db`, whose flush also removes the migrated rows.
    """
    with transaction.atomic():
        for row in serializers.deserialize("json", migrated_rows):
            row.save()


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
