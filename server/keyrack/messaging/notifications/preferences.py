"""A user's notification toggles. They apply to all of the user's properties and devices."""

from keyrack.accounts.access.caller import Caller
from keyrack.messaging.notifications.inbox import broadcast_inbox_change
from keyrack.messaging.notifications.schemas import PreferencesResponse, PreferencesUpdate
from keyrack.models.notifications import NotificationKind, NotificationPreferences


async def load_preferences(caller: Caller) -> PreferencesResponse:
    stored = await caller.session.get(NotificationPreferences, caller.user.id)
    disabled_kinds = stored.disabled_kinds if stored else []
    return PreferencesResponse(
        kinds={kind: kind not in disabled_kinds for kind in NotificationKind},
        mail_fallback=stored.mail_fallback if stored else True,
    )


async def update_preferences(caller: Caller, request: PreferencesUpdate) -> PreferencesResponse:
    # Locks the user, so that concurrent updates of different toggles are both kept.
    await caller.session.refresh(caller.user, with_for_update={"key_share": True})
    preferences = await load_preferences(caller)
    preferences.kinds |= request.kinds
    if request.mail_fallback is not None:
        preferences.mail_fallback = request.mail_fallback
    await caller.session.merge(
        NotificationPreferences(
            user_id=caller.user.id,
            disabled_kinds=[kind.value for kind in NotificationKind if not preferences.kinds[kind]],
            mail_fallback=preferences.mail_fallback,
        )
    )
    await broadcast_inbox_change(caller)
    return preferences
