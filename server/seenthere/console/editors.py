from typing import Any

from django.apps import AppConfig
from django.contrib.auth.management import create_permissions
from django.contrib.auth.models import Group, Permission

EDITORS_GROUP_NAME = "Editors"
EDITED_APP_LABELS = ("catalog", "magazine")


def grant_editor_permissions(app_config: AppConfig, **_kwargs: Any) -> None:
    """After `migrate`, give the Editors group every permission of the content apps."""
    if app_config.label not in EDITED_APP_LABELS:
        return
    # The auth app's own receiver, which creates the permissions, runs after this one.
    create_permissions(app_config, verbosity=0)
    group, _ = Group.objects.get_or_create(name=EDITORS_GROUP_NAME)
    group.permissions.add(*Permission.objects.filter(content_type__app_label=app_config.label))
