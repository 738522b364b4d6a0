from seenthere.core.errors import DomainError
from seenthere.plans.models import MAX_ITEM_COUNT, MAX_MEMBER_COUNT, MAX_OWNED_PLAN_COUNT


class OwnerOnlyError(DomainError):
    code = "owner_only"
    detail = "Only the plan's owner may make this change."


class OwnerCannotLeaveError(DomainError):
    code = "owner_cannot_leave"
    detail = "The owner must transfer ownership or delete the plan."


class ItemNotFoundError(DomainError):
    code = "item_not_found"
    detail = "The plan has no item with this placeId."


class PlaceNotFoundError(DomainError):
    code = "place_not_found"
    detail = "No place has this placeId."


class DuplicateItemError(DomainError):
    code = "duplicate_item"
    detail = "The plan already has an item with this placeId."


class DayOutOfRangeError(DomainError):
    code = "day_out_of_range"
    detail = "day is greater than the plan's dayCount."


class InviteExpiredError(DomainError):
    code = "invite_expired"
    detail = "The invite code is unknown or no longer active."


class ItemLimitError(DomainError):
    code = "item_limit"
    detail = f"A plan holds at most {MAX_ITEM_COUNT} items."


class MemberLimitError(DomainError):
    code = "member_limit"
    detail = f"A plan has at most {MAX_MEMBER_COUNT} members."


class PlanLimitError(DomainError):
    code = "plan_limit"
    detail = f"A user owns at most {MAX_OWNED_PLAN_COUNT} plans."
