"""Notification rows as the API and the socket return them."""

import json
from functools import cache
from importlib.resources import files
from string import Template

from sqlalchemy import RowMapping, and_, exists, select
from sqlalchemy.orm import aliased

from keyrack.accounts.access.permissions import Permission, list_roles_with
from keyrack.core.fields import Language
from keyrack.messaging.notifications.schemas import NotificationResponse
from keyrack.models.notifications import Notification
from keyrack.models.properties import Membership, Property
from keyrack.models.users import User

OtherMembership = aliased(Membership)
HAS_OTHER_PROPERTIES = exists().where(
    OtherMembership.user_id == Notification.user_id,
    OtherMembership.property_id != Notification.property_id,
)

# The join with Membership hides the notifications of a property that the user has left, or whose
# reservations they may no longer see.
NOTIFICATION_QUERY = (
    select(
        Notification.__table__,
        Property.name.label("property_name"),
        HAS_OTHER_PROPERTIES.label("has_other_properties"),
        User.language,
    )
    .join(
        Membership,
        and_(
            Membership.user_id == Notification.user_id,
            Membership.property_id == Notification.property_id,
            Membership.role.in_(list_roles_with(Permission.VIEW_RESERVATIONS)),
        ),
    )
    .join(Property, Property.id == Notification.property_id)
    .join(User, User.id == Notification.user_id)
)


@cache
def read_title_templates(language: Language) -> dict[str, Template]:
    path = files("keyrack.messaging.notifications") / "templates" / f"{language}.json"
    titles = json.loads(path.read_text(encoding="utf-8"))
    return {kind: Template(title) for kind, title in titles.items()}


def build_notification_response(row: RowMapping, *, read: bool) -> NotificationResponse:
    """`row` is a row of NOTIFICATION_QUERY."""
    title = read_title_templates(row["language"])[row["kind"]].safe_substitute(row["parameters"])
    return NotificationResponse.model_validate({**row, "title": title, "read": read})
