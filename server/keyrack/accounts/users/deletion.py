"""Deletion of a user, with the properties that have no other owner."""

from sqlalchemy import delete, func, select

from keyrack.accounts.access.caller import Caller, lock_account
from keyrack.accounts.properties.deletion import delete_property_rows
from keyrack.accounts.properties.host_profile import release_reply_address
from keyrack.accounts.users.profile import change_member_properties, require_current_password
from keyrack.accounts.users.schemas import AccountDeletionPreview, AffectedProperty
from keyrack.accounts.users.sessions import revoke_device_sessions
from keyrack.core.mail.outbox import QueuedMail
from keyrack.models.properties import Membership, Property, Role
from keyrack.models.reservations import Reservation
from keyrack.models.users import DeviceSession


async def preview_account_deletion(caller: Caller) -> AccountDeletionPreview:
    reservation_count = select(func.count()).where(Reservation.property_id == Property.id)
    other_member_count = select(func.count()).where(
        Membership.property_id == Property.id, Membership.user_id != caller.user.id
    )
    other_owner_count = other_member_count.where(Membership.role == Role.OWNER)
    result = await caller.session.execute(
        select(
            Property.id,
            Property.name,
            reservation_count.label("reservation_count"),
            other_member_count.label("other_member_count"),
            other_owner_count.label("other_owner_count"),
        )
        .where(Property.id.in_(caller.scopes))
        .order_by(Property.created_at, Property.name)
    )
    rows = result.all()
    return AccountDeletionPreview(
        deleted_properties=[
            AffectedProperty.model_validate(row) for row in rows if row.other_owner_count == 0
        ],
        retained_properties=[
            AffectedProperty.model_validate(row) for row in rows if row.other_owner_count > 0
        ],
    )


async def delete_account(caller: Caller, current_password: str) -> None:
    caller = await lock_account(caller)
    await require_current_password(caller, current_password)
    await change_member_properties(caller)
    preview = await preview_account_deletion(caller)
    property_ids = [property.id for property in preview.deleted_properties]

    for property in preview.retained_properties:
        await release_reply_address(caller.scopes[property.id], caller.user.id)
    await delete_property_rows(caller.session, property_ids)
    await caller.session.execute(
        delete(QueuedMail).where(QueuedMail.recipient == caller.user.email)
    )
    await revoke_device_sessions(
        caller.session, "account_deleted", DeviceSession.user_id == caller.user.id
    )
    await caller.session.delete(caller.user)
