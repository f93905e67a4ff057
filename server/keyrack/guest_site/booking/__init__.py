"""A property's public booking page."""
