"""JSON lines between the server and this process."""

import json
import os
import sys
import threading
from typing import cast

from woob.tools.value import Value, ValueBool

Message = dict[str, object]

# Modules print freely, so messages get a descriptor of their own.
_outgoing = os.fdopen(os.dup(1), "w")
os.dup2(2, 1)
# Some load pages on several threads.
_turn = threading.Lock()


def send(**message: object) -> None:
    with _turn:
        print(json.dumps(message), file=_outgoing, flush=True)


def receive() -> Message:
    return cast(Message, json.loads(sys.stdin.buffer.readline()))


def describe_field(value: Value) -> Message:
    """One of woob's settings or questions, as a form field."""
    field: Message = {
        "name": value.id,
        "label": str(value.label or value.id),
        "type": "password" if value.masked else "text",
        "required": bool(value.required) and not value.default,
    }
    default, choices = value.default, value.choices
    if isinstance(value, ValueBool):
        default, choices = "y" if default else "n", {"y": "Yes", "n": "No"}
    if choices:
        field["type"] = "choice"
        labels = choices if isinstance(choices, dict) else {key: key for key in choices}
        field["choices"] = [{"value": str(key), "label": str(labels[key])} for key in labels]
    if default:
        field["defaultValue"] = str(default)
    return field
