import pytest
from django.forms import modelform_factory

from apps.assistant.admin import HelpArticleForm
from apps.assistant.models import HelpArticle
from apps.assistant.selectors.articles import list_published_articles, rank_articles
from apps.assistant.selectors.placeholders import fill_placeholders
from apps.compliance.models import FeatureRule
from apps.partners.models import Audience, Plan, TierRule
from apps.referrals.models import FunnelStage


def get_article(api, slug):
    return api.get(f"/assistant/articles/{slug}")


def test_every_stage_and_audience_has_playbook(db):
    articles = HelpArticle.objects.all()

    assert {article.target_stage for article in articles} == {"", *FunnelStage.values}
    assert {article.audience for article in articles} == {"", *Audience.values}


def test_shipped_articles_have_only_known_placeholders(partner):
    texts = [article.summary + article.body for article in HelpArticle.objects.all()]

    assert [text for text in texts if "{" in fill_placeholders(text, partner=partner)] == []


def test_shipped_articles_can_be_saved_in_admin(db):
    for article in HelpArticle.objects.all():
        article.full_clean()


def test_rate_comes_from_database(api):
    Plan.objects.filter(id="cpa").update(rate_text="$250 a client")

    assert "**$250 a client**" in get_article(api, "cpa").json()["body"]


def test_cap_comes_from_database(api):
    TierRule.objects.filter(tier="silver").update(sponsorship_cap=750)

    assert "**Silver**: up to $750" in get_article(api, "sponsorship").json()["body"]


def test_article_of_unavailable_feature_is_not_found(api):
    FeatureRule.objects.create(feature="white_label", enabled=False)

    assert get_article(api, "white-label").status_code == 404


def test_unpublished_article_is_not_found(api):
    HelpArticle.objects.filter(slug="kyc").update(is_published=False)

    assert get_article(api, "kyc").status_code == 404


@pytest.mark.parametrize(
    ("text", "expected_slug"),
    [("exporting statements", "statements"), ("sponsorshp", "sponsorship")],
)
def test_search_finds_inflected_and_misspelt_words(db, text, expected_slug):
    assert rank_articles(list_published_articles(), text)[0].slug == expected_slug


@pytest.mark.parametrize("text", ["", "'&|!(", "zebra"])
def test_search_without_match_is_empty(db, text):
    assert not rank_articles(list_published_articles(), text)


def test_admin_refuses_unknown_placeholder(db):
    form_class = modelform_factory(HelpArticle, HelpArticleForm, fields=["summary"])

    form = form_class({"summary": "Up to {max_markups}."})

    assert form.errors["summary"] == ["There is no placeholder called {max_markups}."]
