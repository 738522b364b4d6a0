"""Lets a superuser add and remove editors. The Editors group has no access to these pages."""

from typing import Any

from django.contrib import admin
from django.contrib.auth.admin import UserAdmin
from django.contrib.auth.models import Group
from django.http import HttpRequest
from unfold.forms import AdminPasswordChangeForm, UserChangeForm, UserCreationForm

from seenthere.accounts.models import User
from seenthere.console.admin.base import ConsoleAdmin
from seenthere.console.editors import EDITORS_GROUP_NAME

# `migrate` defines the only group.
admin.site.unregister(Group)


@admin.register(User)
class AccountAdmin(UserAdmin[User], ConsoleAdmin):
    list_display = ["email", "display_name", "is_staff", "is_active", "created_at"]
    list_filter = ["is_staff", "is_active"]
    search_fields = ["email", "display_name"]
    ordering = ["-is_staff", "email"]

    form = UserChangeForm
    add_form = UserCreationForm
    change_password_form = AdminPasswordChangeForm
    filter_horizontal = []
    add_fieldsets = [(None, {"fields": ["email", "password1", "password2"]})]
    fieldsets = [
        (None, {"fields": ["email", "password", "is_active"]}),
        ("Console access", {"fields": ["is_staff", "groups", "is_superuser"]}),
    ]

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        # Deleting an account deletes its plans, which only its owner may decide, in the app.
        return False

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: Any) -> None:
        """An account that is added here is an editor's; travellers sign up in the app."""
        obj.is_staff = obj.is_staff or not change
        super().save_model(request, obj, form, change)
        if not change:
            obj.groups.add(Group.objects.get(name=EDITORS_GROUP_NAME))
