"""What each role may do in a property. A role has only the permissions that are listed for it."""

from enum import StrEnum, auto

from keyrack.models.properties import Role


class Permission(StrEnum):
    # Units, channels without their commission, and availability.
    VIEW_INVENTORY = auto()
    # Reservations with names, contact details, prices and payments, on every screen and in pushes.
    VIEW_RESERVATIONS = auto()
    EDIT_RESERVATIONS = auto()
    # Guest lists with birth dates, document numbers and document copies, and the scanner.
    EDIT_GUESTS = auto()
    REGISTER_GUESTS = auto()
    # Payments, refunds and one day's takings.
    RECORD_PAYMENTS = auto()
    # Charges and fees, and reading the price list of extras.
    EDIT_CHARGES = auto()
    # Marking all stays up to a date as paid.
    SETTLE_STAYS = auto()
    # The cleaning list, which has no name or amount, and the cleaning status of units.
    MANAGE_CLEANING = auto()
    LEAVE_PROPERTY = auto()
    OVERRIDE_RESTRICTIONS = auto()
    # Statistics, exports and commission.
    VIEW_REVENUE = auto()
    IMPORT_RESERVATIONS = auto()
    MANAGE_BLOCKS = auto()
    # Channels and their calendar feeds.
    MANAGE_CHANNELS = auto()
    MANAGE_PROPERTY = auto()
    # Rates, restrictions and the price list of extras.
    MANAGE_RATES = auto()
    # The eTurizem account, tax rates and corrections, monthly reports, the guest book and erasure.
    MANAGE_REGISTRATION = auto()
    MANAGE_TEAM = auto()
    MANAGE_UNITS = auto()


PERMISSIONS_BY_ROLE: dict[Role, frozenset[Permission]] = {
    Role.OWNER: frozenset(Permission),
    Role.STAFF: frozenset(
        {
            Permission.VIEW_INVENTORY,
            Permission.VIEW_RESERVATIONS,
            Permission.EDIT_RESERVATIONS,
            Permission.EDIT_GUESTS,
            Permission.REGISTER_GUESTS,
            Permission.RECORD_PAYMENTS,
            Permission.EDIT_CHARGES,
            Permission.MANAGE_CLEANING,
            Permission.LEAVE_PROPERTY,
        }
    ),
    Role.CLEANER: frozenset({Permission.MANAGE_CLEANING, Permission.LEAVE_PROPERTY}),
}


def list_roles_with(permission: Permission) -> list[Role]:
    return [role for role, permissions in PERMISSIONS_BY_ROLE.items() if permission in permissions]
