"""A reservation's own page, which its guest reaches by a secret link."""
