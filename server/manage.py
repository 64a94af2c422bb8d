#!/usr/bin/env python
import os
import sys
from pathlib import Path

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    is_checkout = (Path(__file__).parent / "dev" / "settings.py").exists()
    os.environ.setdefault(
        "DJANGO_SETTINGS_MODULE", "dev.settings" if is_checkout else "config.settings"
    )
    execute_from_command_line(sys.argv)
