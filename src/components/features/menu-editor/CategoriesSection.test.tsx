import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../../test/ControllableServer';
import { buildCategory } from '../../../../test/factories';
import { fillField, pressButton, pressControl } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';

const pizza = buildCategory({ name: 'Pizza' });
const soup = buildCategory({ name: 'Soup' });

function renderCategories() {
  const server = new ControllableServer();
  server.categories = [pizza, soup];
  server.items = [server.findItem('Pepperoni Slice')];
  return renderApp({
    server,
    route: 'MenuEditor',
    params: { section: 'categories' },
    role: 'manager',
  });
}

it('lists a created category without waiting for an event', async () => {
  const { server } = await renderCategories();
  server.stubRoute('POST /staff/categories', ({ body }) => {
    server.categories.push(buildCategory(body));
    return { status: 201, body: server.categories.at(-1) };
  });

  await pressButton('New category');
  await fillField('Name', 'Desserts');
  await pressButton('Illustration, Plate');
  await pressControl('radio', 'Cookie');
  await pressButton('Save category');

  expect(server.categories.at(-1)).toMatchObject({ name: 'Desserts', illustration: 'cookie' });
  expect(screen.getByRole('button', { name: 'Move Desserts up' })).toBeOnTheScreen();
});

it('sends only the changed field', async () => {
  const { server } = await renderCategories();
  server.stubResponse('PATCH /staff/categories/{id}', pizza);

  await pressButton(/^Pizza/);
  await pressControl('switch', 'Show on the menu');
  await pressButton('Save category');

  expect(server.listRequests(`PATCH /staff/categories/${pizza.id}`)[0].body).toEqual({
    active: false,
  });
});

it('keeps a duplicate name in its field with the error', async () => {
  const { server } = await renderCategories();
  server.stubError('PATCH /staff/categories/{id}', 409, { code: 'duplicate_name' });

  await pressButton(/^Pizza/);
  await fillField('Name', 'soup');
  await pressButton('Save category');

  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('soup');
});

it.each(['Cancel', 'Close'])('asks before %s discards typed text', async (buttonName) => {
  await renderCategories();
  await pressButton('New category');
  await fillField('Name', 'Desserts');

  await pressButton(buttonName);
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desserts');
});

it('hides the form from screen readers while a picker covers it', async () => {
  await renderCategories();
  await pressButton('New category');

  await pressButton('Illustration, Plate');

  expect(screen.queryByRole('button', { name: 'Save category' })).not.toBeOnTheScreen();
});

it('shows a new order while it is being saved', async () => {
  const { server } = await renderCategories();
  server.stallRequests('PUT /staff/categories/order');

  await pressButton('Move Soup up');

  expect(server.listRequests('PUT /staff/categories/order')[0].body).toEqual({
    categoryIds: [soup.id, pizza.id],
  });
  expect(screen.getByRole('button', { name: 'Move Soup up' })).toBeDisabled();
});

it('says why a category with items cannot be deleted', async () => {
  await renderCategories();

  await pressButton(/^Pizza/);

  expect(screen.getByRole('button', { name: 'Delete category' })).toBeDisabled();
  expect(screen.getByText('Move or delete its 1 item first.')).toBeOnTheScreen();
});

it('deletes an empty category after confirmation', async () => {
  const { server } = await renderCategories();
  server.stubRoute(`DELETE /staff/categories/${soup.id}`, () => {
    server.categories = [pizza];
    return { status: 204 };
  });

  await pressButton(/^Soup/);
  await pressButton('Delete category');
  await pressButton('Delete');

  expect(screen.queryByText(/Soup/)).not.toBeOnTheScreen();
});
