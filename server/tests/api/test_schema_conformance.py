"""Runs Schemathesis against the OpenAPI file, signed in as a manager."""

import asyncio
import sys
from pathlib import Path

import pytest

from tests.loopback import serve_on_loopback

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
# The last two groups can revoke the manager's token, so each group has its own run.
PATH_FILTERS = {
    "main": "--exclude-path-regex=^/(staff/members|account|auth/signout)",
    "members": "--include-path-regex=^/staff/members",
    "account": "--include-path-regex=^/(account|auth/signout)",
}


@pytest.mark.usefixtures("placeholders")
@pytest.mark.parametrize("path_filter", PATH_FILTERS.values(), ids=PATH_FILTERS)
async def test_generated_requests_get_only_declared_responses(
    app, manager_client, tmp_path, path_filter
):
    async with serve_on_loopback(app) as address:
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            "-m",
            "schemathesis.cli",
            "run",
            OPENAPI_PATH,
            f"--url=http://{address}",
            f"--header=Authorization: {manager_client.headers['Authorization']}",
            path_filter,
            f"--checks={','.join(CHECKS)}",
            "--phases=coverage,fuzzing",
            "--max-examples=10",
            "--seed=1",
            "--generation-with-security-parameters=false",
            "--suppress-health-check=all",
            "--request-timeout=120",
            cwd=tmp_path,
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )
        output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
