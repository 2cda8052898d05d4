from django.contrib.auth.models import Permission
from django.test import Client
from django.urls import reverse

from tests.factories import UserFactory


def create_staff_client(*codenames):
    """Return a client signed in as staff with the permissions `codenames`, or all of them."""
    user = UserFactory(is_staff=True, is_superuser=not codenames)
    user.user_permissions.set(Permission.objects.filter(codename__in=codenames))
    client = Client()
    client.force_login(user)
    return client


def get_admin_url(model_or_row, view):
    """Return the address of `view`, such as `add` for a model or `change` for a row."""
    options = model_or_row._meta
    arguments = [] if isinstance(model_or_row, type) else [model_or_row.pk]
    return reverse(f"admin:{options.app_label}_{options.model_name}_{view}", args=arguments)


def submit_form(client, model_or_row, **changes):
    """Submit a model's add form or a row's change form, and return the fields that have errors."""
    url = get_admin_url(model_or_row, "add" if isinstance(model_or_row, type) else "change")
    context = client.get(url).context
    inline_forms = [inline.formset.management_form for inline in context["inline_admin_formsets"]]
    values = {
        field.html_name: field.value()
        for form in [context["adminform"].form, *inline_forms]
        for field in form
        if field.value() is not None
    }
    response = client.post(url, values | changes)
    return [] if response.status_code == 302 else list(response.context["adminform"].form.errors)
