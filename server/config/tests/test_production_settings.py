import re
import secrets
import shutil
import subprocess
import sys

import pytest

from config.environment import BASE_DIR
from dev.processes import LOOPBACK_HOST, build_production_environment, find_free_port

NON_PRODUCTION_PATTERNS = (".*", "__pycache__", "benchmarks", "conftest.py", "dev", "tests")
GENERATED_DIRECTORIES = ("media", "staticfiles")


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    ignore = shutil.ignore_patterns(*NON_PRODUCTION_PATTERNS, *GENERATED_DIRECTORIES)
    return shutil.copytree(BASE_DIR, tmp_path_factory.mktemp("release") / "server", ignore=ignore)


@pytest.fixture
def production_environment(tmp_path):
    """The variables of a deployment whose Redis port is closed."""
    redis_url = f"redis://{LOOPBACK_HOST}:{find_free_port()}"
    return build_production_environment(redis_url=redis_url, data_directory=tmp_path)


@pytest.fixture
def run_command(release_directory, production_environment):
    def run_manage_script(*arguments):
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=release_directory,
            env=production_environment,
            capture_output=True,
            text=True,
        )

    del production_environment["DJANGO_SETTINGS_MODULE"]
    return run_manage_script


def test_deployment_checks_pass_without_the_dev_directory(run_command, production_environment):
    production_environment["SECRET_KEY"] = secrets.token_urlsafe(50)

    result = run_command("check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "EMAIL_URL"]
)
def test_missing_variable_is_named(run_command, production_environment, name):
    del production_environment[name]

    result = run_command("check")

    assert result.returncode != 0
    assert f"Set the {name} environment variable" in result.stderr


def test_bucket_name_selects_s3_storage(run_command, production_environment):
    production_environment.update(
        S3_BUCKET_NAME="onglai",
        S3_ACCESS_KEY_ID="access-key",
        S3_SECRET_ACCESS_KEY="secret-key",
        S3_CUSTOM_DOMAIN="images.example.com",
    )
    script = "from django.core.files.storage import default_storage as s; print(s.url('a.webp'))"

    result = run_command("shell", "--no-imports", "--command", script)

    assert result.stdout.strip() == "https://images.example.com/a.webp"


def test_no_production_module_imports_development_code(release_directory):
    pattern = re.compile(r"^\s*(from|import) (dev|benchmarks|\w+\.tests)\b", re.MULTILINE)

    paths = [path for path in release_directory.rglob("*.py") if pattern.search(path.read_text())]

    assert paths == []
