from django.apps import AppConfig


class PlansConfig(AppConfig):
    name = "seenthere.plans"

    def ready(self) -> None:
        from seenthere.plans import receivers  # noqa: F401
