from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from seenthere.accounts.models import User
from seenthere.plans.models import IdempotencyKey, Plan


@dataclass(frozen=True)
class Replay:
    """The write had already been applied, and returned the plan of `plan_id` or none."""

    plan_id: UUID | None


def apply_once(write: Callable[[], Plan | None], *, user: User, key: str) -> Plan | Replay | None:
    """Call `write`, unless `user` has already committed a write under the non-empty `key`.

    Call it in a transaction. A failed write then releases its key, and a concurrent request with
    the same key waits on the unique index for the first one's outcome.
    """
    if not key:
        return write()
    stored_key, is_new = IdempotencyKey.objects.get_or_create(user=user, key=key)
    if not is_new:
        return Replay(stored_key.plan_id)
    plan = write()
    if plan is not None:
        stored_key.plan_id = plan.id
        stored_key.save(update_fields=["plan_id"])
    return plan
