import pytest


@pytest.fixture
def import_menu(manager_client):
    async def import_menu(content, *, dry_run=False):
        response = await manager_client.post(
            "/staff/menu/import", params={"dryRun": dry_run}, files={"file": content}
        )
        return response.json()

    return import_menu
