from seenthere.plans.services.items import (
    add_item,
    add_items,
    assign_days,
    remove_item,
    reorder_items,
    update_item,
)
from seenthere.plans.services.members import (
    join_plan,
    leave_plan,
    record_user_deletion,
    remove_member,
    reset_invite,
    transfer_ownership,
)
from seenthere.plans.services.plans import create_plan, delete_plan, update_plan
from seenthere.plans.services.revisions import lock_plan, touch_plans

__all__ = [
    "add_item",
    "add_items",
    "assign_days",
    "create_plan",
    "delete_plan",
    "join_plan",
    "leave_plan",
    "lock_plan",
    "record_user_deletion",
    "remove_item",
    "remove_member",
    "reorder_items",
    "reset_invite",
    "touch_plans",
    "transfer_ownership",
    "update_item",
    "update_plan",
]
