from datetime import timedelta

import pytest
from django.utils import timezone

from apps.toolkit.tests.factories import ContentItemFactory
from tests.clients import get_error
from tests.factories import FunnelEventFactory


def fetch_items(api, **query):
    return api.get("/content", query).json()["results"]


def fetch_titles(api, **query):
    return [item["title"] for item in fetch_items(api, **query)]


def get_time_ago(**duration):
    return timezone.now() - timedelta(**duration)


def save_item(api, item):
    return api.post("/saved", {"contentId": item.id})


@pytest.fixture
def weak_kyc_step(link):
    for stage, client_count in [("click", 20), ("signup", 10), ("kyc", 1)]:
        FunnelEventFactory.create_batch(client_count, link=link, stage=stage)


def test_drafts_and_scheduled_items_are_hidden(api):
    ContentItemFactory(title="Published")
    ContentItemFactory(published_at=None)
    ContentItemFactory(published_at=timezone.now() + timedelta(hours=1))

    assert fetch_titles(api) == ["Published"]


def test_feed_ranks_by_weakest_step_then_audience_then_age(api, weak_kyc_step):
    ContentItemFactory(title="Older", audiences=["ppc"], published_at=get_time_ago(days=2))
    ContentItemFactory(title="Newer", target_stage="signup", published_at=get_time_ago(days=1))
    ContentItemFactory(title="Audience", audiences=["creator"], published_at=get_time_ago(days=3))
    ContentItemFactory(title="Step", target_stage="kyc", published_at=get_time_ago(days=4))
    ContentItemFactory(
        title="Both", target_stage="kyc", audiences=["creator"], published_at=get_time_ago(days=5)
    )

    reasons = [
        (item["title"], item["matchedStage"], item["matchedAudience"]) for item in fetch_items(api)
    ]

    assert reasons == [
        ("Both", "kyc", "creator"),
        ("Step", "kyc", None),
        ("Audience", None, "creator"),
        ("Newer", None, None),
        ("Older", None, None),
    ]


def test_partner_without_a_funnel_gets_no_step_reason(api):
    ContentItemFactory(target_stage="kyc")

    assert fetch_items(api)[0]["matchedStage"] is None


@pytest.mark.parametrize(
    ("locale", "expected_title"),
    [
        ("pt-BR", "Brazilian"),
        ("pt_BR", "Brazilian"),
        ("pt-PT", "Portuguese"),
        ("pt-BR-u-nu-latn", "Brazilian"),
        ("en-GB", "English"),
        ("fr", "English"),
        ("not a locale!", "English"),
    ],
)
def test_closest_translation_replaces_the_english_item(api, locale, expected_title):
    original = ContentItemFactory(title="English")
    ContentItemFactory(title="Portuguese", locale="pt", original=original)
    ContentItemFactory(title="Brazilian", locale="pt-br", original=original)

    assert fetch_titles(api, locale=locale) == [expected_title]


def test_untranslated_item_falls_back_to_english(api):
    ContentItemFactory(title="English")
    ContentItemFactory(title="Spanish", locale="es")

    assert sorted(fetch_titles(api, locale="es")) == ["English", "Spanish"]


def test_draft_translation_does_not_hide_the_original(api):
    ContentItemFactory(locale="es", original=ContentItemFactory(title="English"), published_at=None)

    assert fetch_titles(api, locale="es") == ["English"]


def test_pages_hold_each_item_once(api):
    published_at = get_time_ago(hours=1)
    items = [
        *ContentItemFactory.create_batch(12, published_at=published_at, audiences=["creator"]),
        *ContentItemFactory.create_batch(13, published_at=published_at),
    ]

    pages = [api.get("/content").json()]
    while pages[-1]["next"]:
        pages.append(api.get("/content", {"cursor": pages[-1]["next"]}).json())

    assert [len(page["results"]) for page in pages] == [10, 10, 5]
    assert {item["id"] for page in pages for item in page["results"]} == {
        str(item.id) for item in items
    }


def test_saved_filter_lists_the_last_saved_first_in_any_locale(api):
    ContentItemFactory(title="Not saved")
    save_item(api, ContentItemFactory(title="First", locale="es"))
    save_item(api, ContentItemFactory(title="Second"))

    assert fetch_titles(api, saved="true") == ["Second", "First"]


def test_saving_twice_keeps_one_entry(api):
    item = ContentItemFactory()

    assert [save_item(api, item).status_code for _ in range(2)] == [204, 204]
    assert len(fetch_items(api, saved="true")) == 1


def test_unsaving_clears_the_saved_time(api):
    item = ContentItemFactory()
    save_item(api, item)

    api.delete(f"/saved/{item.id}")

    assert fetch_items(api)[0]["savedAt"] is None


def test_draft_cannot_be_saved(api):
    response = save_item(api, ContentItemFactory(published_at=None))

    assert get_error(response) == (404, None, "not_found")


def test_withdrawn_item_leaves_the_saved_filter(api):
    item = ContentItemFactory()
    save_item(api, item)

    item.published_at = None
    item.save()

    assert fetch_items(api, saved="true") == []
