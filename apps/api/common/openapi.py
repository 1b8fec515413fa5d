from typing import Any


def require_response_properties(result: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
    """Mark every property of a response component as required: a response omits no field."""
    for component_name, component in result["components"].get("schemas", {}).items():
        is_response = not component_name.endswith("Request") and component_name != "Error"
        if is_response and "properties" in component:
            component["required"] = sorted(component["properties"])
    return result
