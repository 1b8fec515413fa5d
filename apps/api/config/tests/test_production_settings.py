import os
import runpy
import secrets
import shutil
import subprocess
import sys
from unittest.mock import patch

import environ
import pytest
from django.core.exceptions import ImproperlyConfigured

from config.base_settings import BASE_DIR

ENVIRONMENT_EXAMPLE_PATH = BASE_DIR.parent.parent / "ops" / "rowrose.env.example"
NON_PRODUCTION_FILES = shutil.ignore_patterns(".*", "__pycache__", "benchmarks", "dev", "media", "tests")


def read_completed_example():
    with patch.dict(os.environ, clear=True):
        environ.Env.read_env(ENVIRONMENT_EXAMPLE_PATH)
        return {**os.environ, "SECRET_KEY": secrets.token_urlsafe(50), "ASSISTANT_MODEL": "model"}


def load_settings(environment):
    with patch.dict(os.environ, environment, clear=True), patch("environ.Env.read_env"):
        runpy.run_path(str(BASE_DIR / "config" / "settings.py"))


def test_completed_example_passes_the_deployment_check_without_development_code(tmp_path):
    release_directory = shutil.copytree(BASE_DIR, tmp_path / "api", ignore=NON_PRODUCTION_FILES)
    command = [sys.executable, "manage.py", "check", "--deploy"]

    result = subprocess.run(
        command, cwd=release_directory, env=read_completed_example(), capture_output=True, text=True
    )

    assert result.stderr + result.stdout == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("variable_name", read_completed_example())
@pytest.mark.parametrize("value", [None, "", " "])
def test_missing_or_empty_required_variable_is_refused(variable_name, value):
    environment = read_completed_example() | {variable_name: value}

    with pytest.raises(ImproperlyConfigured, match=f"environment variables: {variable_name}$"):
        load_settings({name: value for name, value in environment.items() if value is not None})
