"""The tables, one module per subject. `core` defines the three that only it uses."""
