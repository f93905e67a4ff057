"""Export and erasure of what a property stores about one person."""
