"""Development settings. The keys are public, so this server must never hold real guests."""

import os
from pathlib import Path

from keyrack.core.settings import Settings, load_settings

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1:5432/keyrack_dev",
    "SECRET_KEY": "development-secret-key-not-for-production",
    "ENCRYPTION_KEY": "development-encryption-key-not-for-production",
    "PUBLIC_URL": f"http://localhost:{os.environ.get('PORT', '8000')}",
    "STORAGE_DIRECTORY": str(Path(__file__).parents[1] / "storage"),
}


def load_dev_settings() -> Settings:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return load_settings()
