import tomllib
from pathlib import Path

from django.db import migrations

ARTICLE_DIRECTORY = Path(__file__).with_name("articles")


def add_help_articles(apps, schema_editor):
    """Each file holds the articles of the category that it is named after."""
    article_model = apps.get_model("assistant", "HelpArticle")
    article_model.objects.bulk_create(
        article_model(category=path.stem, **fields)
        for path in ARTICLE_DIRECTORY.glob("*.toml")
        for fields in tomllib.loads(path.read_text(encoding="utf-8"))["articles"]
    )


class Migration(migrations.Migration):
    dependencies = [("assistant", "0001_initial")]
    operations = [migrations.RunPython(add_help_articles, migrations.RunPython.noop)]
