"""Guests enter their details on their own page, and the desk accepts them."""
