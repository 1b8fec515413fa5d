#!/usr/bin/env python
import os
import sys

from django.core.management import execute_from_command_line

# These commands read only the files that they are given, so they run without any environment setting.
FILE_ONLY_COMMANDS = {"replay_season", "train_symptom_model", "evaluate_symptom_model"}


def main() -> None:
    is_file_only = len(sys.argv) > 1 and sys.argv[1] in FILE_ONLY_COMMANDS
    settings_module = "config.base_settings" if is_file_only else "config.settings"
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", settings_module)
    execute_from_command_line(sys.argv)


if __name__ == "__main__":
    main()
