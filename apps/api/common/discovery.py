from importlib import import_module
from typing import Any

from django.apps import apps
from django.utils.module_loading import module_has_submodule


def collect_declarations(module_name: str, list_name: str) -> list[Any]:
    """Concatenate the list `list_name` of the module `module_name` of every installed app that has one."""
    return [
        declaration
        for app_config in apps.get_app_configs()
        if module_has_submodule(app_config.module, module_name)
        for declaration in getattr(import_module(f"{app_config.name}.{module_name}"), list_name, [])
    ]
