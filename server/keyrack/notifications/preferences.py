"""A user's notification toggles. They apply to all of the user's properties and devices."""

from keyrack.access.dependency import Access
from keyrack.notifications.inbox import publish_inbox_change
from keyrack.notifications.models import NotificationKind, NotificationPreferences
from keyrack.notifications.schemas import PreferencesResponse, PreferencesUpdate


async def load_preferences(access: Access) -> PreferencesResponse:
    stored = await access.session.get(NotificationPreferences, access.user.id)
    disabled_kinds = stored.disabled_kinds if stored else []
    return PreferencesResponse(
        kinds={kind: kind not in disabled_kinds for kind in NotificationKind},
        mail_fallback=stored.mail_fallback if stored else True,
    )


async def update_preferences(access: Access, request: PreferencesUpdate) -> PreferencesResponse:
    # Locks the user, so that concurrent updates of different toggles are both kept.
    await access.session.refresh(access.user, with_for_update={"key_share": True})
    preferences = await load_preferences(access)
    preferences.kinds |= request.kinds
    if request.mail_fallback is not None:
        preferences.mail_fallback = request.mail_fallback
    await access.session.merge(
        NotificationPreferences(
            user_id=access.user.id,
            disabled_kinds=[kind.value for kind in NotificationKind if not preferences.kinds[kind]],
            mail_fallback=preferences.mail_fallback,
        )
    )
    await publish_inbox_change(access)
    return preferences
