from django.apps import AppConfig
from django.db.models.signals import post_migrate


class ConsoleConfig(AppConfig):
    name = "seenthere.console"

    def ready(self) -> None:
        from seenthere.console.editors import grant_editor_permissions

        post_migrate.connect(grant_editor_permissions)
