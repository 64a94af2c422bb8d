"""The admin manages operators only: no page shows an app account, a token or a backup."""

from importlib import import_module
from typing import Any

from django.apps import apps
from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.contrib.auth.models import Group
from django.db.models import ManyToManyField, QuerySet
from django.http import HttpRequest
from unfold.admin import ModelAdmin
from unfold.forms import AdminPasswordChangeForm, UserChangeForm, UserCreationForm
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from accounts.models import User

ACCESS_FIELDSET: Any = ("Access", {"fields": ["is_active", "is_staff", "groups", "is_superuser"]})
CHECKBOX_OVERRIDES: Any = {ManyToManyField: {"widget": UnfoldAdminCheckboxSelectMultipleWidget}}


def unregister_app(app_label: str) -> None:
    app_config = apps.get_app_config(app_label)
    # Autodiscovery reaches this module before the libraries' own admin modules.
    import_module(f"{app_config.name}.admin")
    admin.site.unregister(list(filter(admin.site.is_registered, app_config.get_models())))


for app_label in ("account", "auth", "oauth2_provider", "socialaccount"):
    unregister_app(app_label)


@admin.register(User)
class UserAdmin(auth_admin.UserAdmin, ModelAdmin):  # type: ignore[type-arg]
    form = UserChangeForm
    add_form = UserCreationForm
    change_password_form = AdminPasswordChangeForm
    list_display = ["username", "email", "is_staff", "is_superuser", "last_login"]
    add_fieldsets = (
        (None, {"fields": ["username", "email", "password1", "password2"]}),
        ACCESS_FIELDSET,
    )
    fieldsets = ((None, {"fields": ["username", "email", "password"]}), ACCESS_FIELDSET)
    filter_horizontal = ()
    formfield_overrides = CHECKBOX_OVERRIDES

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return User.objects.filter(is_app_account=False)


@admin.register(Group)
class GroupAdmin(auth_admin.GroupAdmin, ModelAdmin):
    filter_horizontal = ()
    formfield_overrides = CHECKBOX_OVERRIDES
