"""Keeps revisions and rooms in step with changes made outside this app."""

from typing import Any

from django.db.models.signals import post_save, pre_delete
from django.dispatch import receiver

from seenthere.accounts.models import User
from seenthere.accounts.signals import session_ended
from seenthere.catalog.models import Place, Video
from seenthere.plans import services
from seenthere.plans.events import PlanEvent, publish_on_commit
from seenthere.plans.models import Plan
from seenthere.plans.selectors import get_member_plans


@receiver(post_save, sender=Place)
def handle_place_saved(instance: Place, created: bool, **_kwargs: Any) -> None:
    if not created:
        services.touch_plans(Plan.objects.filter(items__place=instance))


@receiver([post_save, pre_delete], sender=Video)
def handle_video_changed(instance: Video, created: bool = False, **_kwargs: Any) -> None:
    if not created:
        services.touch_plans(Plan.objects.filter(items__source_video=instance))


@receiver(post_save, sender=User)
def handle_user_saved(
    instance: User, created: bool, update_fields: frozenset[str] | None, **_kwargs: Any
) -> None:
    if not created and (update_fields is None or "display_name" in update_fields):
        services.touch_plans(get_member_plans(instance))


@receiver(pre_delete, sender=User)
def handle_user_deleted(instance: User, **_kwargs: Any) -> None:
    services.record_user_deletion(instance)


@receiver(session_ended)
def handle_session_ended(user: User, **_kwargs: Any) -> None:
    """Close the user's rooms. Every socket but the ended session's can rejoin them."""
    publish_on_commit(PlanEvent.MEMBER_CHANGED, get_member_plans(user))
