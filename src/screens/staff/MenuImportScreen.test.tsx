import { screen } from '@testing-library/react-native';

import type { ControllableServer } from '../../../test/ControllableServer';
import { pressButton, pressControl } from '../../../test/formActions';
import { buildImportResult, buildImportRow, buildUploadFile } from '../../../test/managerFactories';
import { renderApp } from '../../../test/renderApp';

const IMPORT_ROUTE = 'POST /staff/menu/import';
const MIXED_RESULT = buildImportResult({
  added: [buildImportRow({ name: 'Iced Tea' })],
  changed: [
    buildImportRow({ changes: [{ field: 'Price', oldValue: '$3.50', newValue: '$3.75' }] }),
  ],
  skipped: [{ rowNumber: 9, name: 'Minestrone', reason: 'It has no price.' }],
});

async function previewFile(result = MIXED_RESULT) {
  const app = await renderApp({ route: 'MenuImport', role: 'manager' });
  app.server.stubResponse(IMPORT_ROUTE, result);
  app.services.files.pickMenuFile.mockResolvedValue(buildUploadFile('menu.csv'));
  await pressButton('Choose a file');
  return app;
}

function listDryRunFlags(server: ControllableServer) {
  return server.listRequests(IMPORT_ROUTE).map(({ query }) => query.dryRun);
}

it('previews with a dry run only', async () => {
  const { server } = await previewFile();

  expect(screen.getByText('Iced Tea')).toBeOnTheScreen();
  expect(listDryRunFlags(server)).toEqual([true]);
});

it.each([
  ['Changed 1', 'Price: $3.50 → $3.75'],
  ['Skipped 1', 'It has no price.'],
  ['Unchanged 0', 'No row matches the menu as it is.'],
])('the tab %j shows %j', async (tabName, expectedText) => {
  await previewFile();

  await pressControl('tab', tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('applies the import on confirmation', async () => {
  const { server } = await previewFile();

  await pressButton('Import 2 items');

  expect(listDryRunFlags(server)).toEqual([true, false]);
  expect(screen.getByText('1 item added, 1 item changed and 1 row skipped.')).toBeOnTheScreen();
});

it('disables Import for a file that changes nothing', async () => {
  await previewFile(buildImportResult({ unchanged: [buildImportRow()] }));

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('allows a retry when the import fails', async () => {
  const { server } = await previewFile();
  server.stubError(IMPORT_ROUTE);

  await pressButton('Import 2 items');

  expect(screen.getByText(/The cafeteria system is busy/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeEnabled();
});

it('keeps the preview when the file picker is cancelled', async () => {
  const { services } = await previewFile();
  services.files.pickMenuFile.mockResolvedValue(null);

  await pressButton(/Choose another file/);

  expect(screen.getByText('Iced Tea')).toBeOnTheScreen();
});

it('replaces the preview with the cause when another file is rejected', async () => {
  const { server } = await previewFile();
  const message = 'The file has no Price column.';
  server.stubResponse(
    IMPORT_ROUTE,
    { code: 'invalid_menu_file', message, missingColumns: ['price'] },
    422,
  );

  await pressButton(/Choose another file/);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Import 2 items')).not.toBeOnTheScreen();
});
