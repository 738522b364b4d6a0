from celery import shared_task
from django.utils import timezone

from seenthere.core.models import RequestCounter


@shared_task
def delete_expired_request_counters() -> None:
    RequestCounter.objects.filter(expires_at__lte=timezone.now()).delete()
