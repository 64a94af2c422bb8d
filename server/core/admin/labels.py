from typing import Literal

from django.template.loader import render_to_string


def render_label(text: str, variant: Literal["success", "info", "warning", "danger"]) -> str:
    """Render django-unfold's colored status label."""
    return render_to_string("unfold/helpers/label.html", {"text": text, "variant": variant})
