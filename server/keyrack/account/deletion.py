"""Deletion of a user, with the properties that have no other owner."""

from sqlalchemy import delete, func, select

from keyrack.access.dependency import Access
from keyrack.account.schemas import AccountDeletionPreview, AffectedProperty
from keyrack.account.service import lock_member_properties, require_current_password
from keyrack.mail.models import QueuedMail
from keyrack.properties.models import Membership, Property, Role
from keyrack.reservations.models import Reservation


async def preview_account_deletion(access: Access) -> AccountDeletionPreview:
    reservation_count = select(func.count()).where(Reservation.property_id == Property.id)
    other_member_count = select(func.count()).where(
        Membership.property_id == Property.id, Membership.user_id != access.user.id
    )
    other_owner_count = other_member_count.where(Membership.role == Role.OWNER)
    result = await access.session.execute(
        select(
            Property.id,
            Property.name,
            reservation_count.label("reservation_count"),
            other_member_count.label("other_member_count"),
            other_owner_count.label("other_owner_count"),
        )
        .where(Property.id.in_(access.scopes))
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


async def delete_account(access: Access, current_password: str) -> None:
    await require_current_password(access, current_password)
    await lock_member_properties(access)
    preview = await preview_account_deletion(access)
    property_ids = [property.id for property in preview.deleted_properties]

    await access.session.execute(delete(Property).where(Property.id.in_(property_ids)))
    await access.session.execute(
        delete(QueuedMail).where(QueuedMail.recipient == access.user.email)
    )
    await access.session.delete(access.user)
