from keyrack.core.errors import ApiError


class OverlapError(ApiError):
    code = "overlap"


class RestrictionViolationError(ApiError):
    code = "restriction_violation"


class VersionConflictError(ApiError):
    code = "version_conflict"
    status_code = 409


class InvalidTransitionError(ApiError):
    code = "invalid_transition"


class GuestRequiredError(ApiError):
    code = "guest_required"
