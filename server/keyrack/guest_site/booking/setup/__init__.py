"""What the owner enters for the booking page."""
