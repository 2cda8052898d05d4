from typing import Any

from django import forms
from django.contrib import admin

from apps.assistant.models import HelpArticle
from apps.assistant.selectors.placeholders import PLACEHOLDERS, list_unknown_placeholders
from apps.core.admin_base import BaseAdmin

TEXT_HELP = (
    "Use **bold**, lines that start with “- ” or “1. ”, and blank lines. Write limits and rates as "
    "placeholders: " + ", ".join(f"{{{name}}}" for name in PLACEHOLDERS) + "."
)


class HelpArticleForm(forms.ModelForm):  # type: ignore[type-arg]
    def clean(self) -> dict[str, Any] | None:
        for field in ("summary", "body"):
            for name in list_unknown_placeholders(self.cleaned_data.get(field, "")):
                self.add_error(field, f"There is no placeholder called {{{name}}}.")
        return super().clean()


@admin.register(HelpArticle)
class HelpArticleAdmin(BaseAdmin):
    form = HelpArticleForm
    list_display = ["title", "category", "feature", "is_published"]
    list_filter = ["category", "feature", "is_published"]
    search_fields = ["title", "summary", "example_questions"]
    fieldsets = [
        (None, {"fields": ["title", "slug", "category", "is_published"]}),
        ("Text", {"fields": ["summary", "body", "screen"], "description": TEXT_HELP}),
        ("When it is offered", {"fields": ["example_questions", "audience", "target_stage"]}),
        ("Who sees it", {"fields": ["feature", "plan_type"]}),
    ]
    # The slug is the primary key, so editing it would create a second article.
    fixed_fields = ("slug",)
