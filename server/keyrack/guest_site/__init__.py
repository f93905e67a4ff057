"""HTML pages for guests, with their own errors and limits."""
