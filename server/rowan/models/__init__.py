"""Imports every model module, so that Base.metadata is complete wherever one model is used."""

import importlib
import pkgutil

for _module in pkgutil.iter_modules(__path__):
    importlib.import_module(f"{__name__}.{_module.name}")
