from celery import shared_task

from seenthere.catalog.models import Place, PlaceSource


@shared_task
def delete_orphaned_pins() -> None:
    """Delete the pins of deleted accounts, once no plan holds them."""
    Place.objects.filter(source=PlaceSource.PIN, created_by=None, plan_items=None).delete()
