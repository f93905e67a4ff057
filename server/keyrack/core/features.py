"""A feature is a package of `keyrack`. Its `router`, `models` and `jobs` modules are optional."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import keyrack


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `keyrack.<feature>.<module_name>` from every feature that has it."""
    qualified_names = [
        f"keyrack.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(keyrack.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in qualified_names if find_spec(name)]
