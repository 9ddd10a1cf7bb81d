"""A CapBank module whose import fails."""

raise ImportError("No module named absent")
