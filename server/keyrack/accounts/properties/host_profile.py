"""What guest pages and messages say about a property."""

from keyrack.accounts.access.scope import PropertyScope
from keyrack.models.guest_site import DEFAULT_BRAND_COLOR, HostProfile


async def load_host_profile(scope: PropertyScope) -> HostProfile:
    """Return the stored profile, or an empty one that is not in the session."""
    return await scope.session.get(HostProfile, scope.property.id) or HostProfile(
        property_id=scope.property.id,
        brand_color=DEFAULT_BRAND_COLOR,
        address="",
        directions="",
        phone="",
    )
