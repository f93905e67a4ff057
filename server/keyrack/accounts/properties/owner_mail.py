"""Mail that tells a property's owners of a change that one of them did not make."""

from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.mail.outbox import queue_mail
from keyrack.core.mail.rendering import render_mail
from keyrack.models.properties import Membership, Role
from keyrack.models.users import User


async def mail_other_owners(
    scope: PropertyScope, excluded_user_id: UUID, template_name: str, **values: object
) -> None:
    """Render the template in each owner's language, with `property_name` and `values`."""
    property = scope.property
    owners = await scope.session.scalars(
        select(User)
        .join(Membership)
        .where(
            Membership.property_id == property.id,
            Membership.role == Role.OWNER,
            User.id != excluded_user_id,
        )
    )
    for owner in owners:
        content = render_mail(template_name, owner.language, property_name=property.name, **values)
        queue_mail(scope.context, scope.session, owner.email, content)
