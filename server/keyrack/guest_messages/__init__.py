"""Messages to guests: templates, sending, and automatic mail."""
