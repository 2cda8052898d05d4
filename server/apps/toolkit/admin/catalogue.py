from typing import Any

from django import forms
from django.contrib import admin
from django.core.files.uploadedfile import UploadedFile
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone
from unfold.decorators import action, display
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from apps.core.admin_base import BaseAdmin
from apps.partners.models import Audience
from apps.toolkit.admin.thumbnails import render_thumbnail
from apps.toolkit.images import encode_artwork
from apps.toolkit.models import AppTemplate, ContentItem
from apps.toolkit.services.content import publish_drafts


class ArtworkForm(forms.ModelForm):  # type: ignore[type-arg]
    def clean_image(self) -> Any:
        image = self.cleaned_data["image"]
        return encode_artwork(image) if isinstance(image, UploadedFile) else image


class ContentItemForm(ArtworkForm):
    audiences = forms.MultipleChoiceField(
        choices=Audience.choices,
        required=False,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
        help_text="These partners see the item earlier in their feed.",
    )


class ArtworkAdmin(BaseAdmin):
    form = ArtworkForm

    @display(description="Image")
    def show_image(self, row: ContentItem | AppTemplate) -> str:
        return render_thumbnail(row.image, height_px=40)


@admin.register(ContentItem)
class ContentItemAdmin(ArtworkAdmin):
    form = ContentItemForm
    list_display = ("title", "show_image", "show_state", "locale", "show_author", "created_at")
    list_filter = (("published_at", admin.EmptyFieldListFilter), "is_model_drafted", "locale")
    search_fields = ("title", "caption")
    ordering = ("-created_at",)
    autocomplete_fields = ("original",)
    readonly_fields = ("show_author",)
    fieldsets = (
        (None, {"fields": ("title", "body", "caption", "image")}),
        ("Who sees it", {"fields": ("locale", "original", "audiences", "target_stage")}),
        ("Publication", {"fields": ("show_author", "published_at")}),
    )
    actions = ("publish_selected", "withdraw_selected")
    actions_submit_line = ("publish_item",)  # type: ignore[assignment]

    @display(
        description="State", label={"Draft": "warning", "Scheduled": "info", "Published": "success"}
    )
    def show_state(self, item: ContentItem) -> str:
        if item.published_at is None:
            return "Draft"
        return "Scheduled" if item.published_at > timezone.now() else "Published"

    @display(description="Drafted by")
    def show_author(self, item: ContentItem) -> str:
        return "The model" if item.is_model_drafted else "Staff"

    @admin.action(description="Approve and publish selected drafts", permissions=["change"])
    def publish_selected(self, request: HttpRequest, items: QuerySet[ContentItem]) -> None:
        drafts = list(items.filter(published_at=None))
        publish_drafts(items=items)
        for draft in drafts:
            self.log_change(request, draft, "Approved and published.")
        self.message_user(request, f"Drafts published: {len(drafts)}.")

    @admin.action(description="Return selected items to draft", permissions=["change"])
    def withdraw_selected(self, request: HttpRequest, items: QuerySet[ContentItem]) -> None:
        for item in items:
            self.log_change(request, item, "Returned to draft.")
        self.message_user(request, f"Items returned to draft: {items.update(published_at=None)}.")

    @action(description="Approve and publish", permissions=["change"])  # type: ignore[operator]
    def publish_item(self, request: HttpRequest, item: ContentItem) -> None:
        self.publish_selected(request, ContentItem.objects.filter(id=item.id))


@admin.register(AppTemplate)
class AppTemplateAdmin(ArtworkAdmin):
    list_display = ("name", "show_image", "layout", "is_offered", "position")
    list_editable = ("is_offered", "position")
    fixed_fields = ("id",)
