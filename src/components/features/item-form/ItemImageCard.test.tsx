import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../../test/fakeServices';
import { fillField, pressButton } from '../../../../test/formActions';
import {
  CREATE_ITEM_ROUTE,
  fillNewItemForm,
  openExistingItemForm,
  UPDATE_ITEM_ROUTE,
} from '../../../../test/itemForm';
import { buildUploadFile } from '../../../../test/managerFactories';

const UPLOAD_ROUTE = 'PUT /staff/items/{id}/photo';
const PICKED_PHOTO = {
  status: 'picked',
  file: buildUploadFile('photo.jpg'),
  previewUri: 'file:///photo.jpg',
};

async function takePhoto(services: FakeServices, result: object = PICKED_PHOTO) {
  services.files.pickPhoto.mockResolvedValue(result);
  await pressButton('Add a photo');
  await pressButton('Take a photo');
}

async function saveNewItemWithFailedUpload() {
  const { server, services } = await fillNewItemForm();
  server.stubError(UPLOAD_ROUTE);
  await takePhoto(services);
  await pressButton('Save item');
  server.stubResponse(UPLOAD_ROUTE, {});
  return server;
}

it('sends only the photo when no field changed', async () => {
  const { server, services } = await openExistingItemForm();
  server.stubResponse(UPLOAD_ROUTE, {});

  await takePhoto(services);
  await pressButton('Save changes');

  expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(server.listRequests(UPDATE_ITEM_ROUTE)).toEqual([]);
});

it('keeps the photo and says that the item is saved when the upload fails', async () => {
  await saveNewItemWithFailedUpload();

  expect(screen.getByText(/The item is saved, but its photo isn't/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('retries a failed upload without creating the item again', async () => {
  const server = await saveNewItemWithFailedUpload();

  await pressButton('Save item');

  expect(server.listRequests(CREATE_ITEM_ROUTE)).toHaveLength(1);
  expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
});

it('sends an edit made after a failed upload as an update', async () => {
  const server = await saveNewItemWithFailedUpload();

  await fillField('Price', '2');
  await pressButton('Save item');

  expect(server.listRequests(UPDATE_ITEM_ROUTE)[0].body).toEqual({ priceCents: 200 });
});

it('deletes a removed photo on save', async () => {
  const { server } = await openExistingItemForm({ photoId: 'photo' });
  server.stubResponse('DELETE /staff/items/{id}/photo', {});

  await pressButton('Remove photo');
  await pressButton('Save changes');

  expect(server.listRequests('DELETE /staff/items/{id}/photo')).toHaveLength(1);
});

it('counts a picked photo as an unsaved change', async () => {
  const { services } = await openExistingItemForm();
  await takePhoto(services);

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('offers the system settings when camera permission is denied', async () => {
  const { services } = await openExistingItemForm();
  await takePhoto(services, { status: 'permission_denied' });

  await pressButton('Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

it('reports a photo that the phone cannot open', async () => {
  const { services } = await openExistingItemForm();
  services.files.pickPhoto.mockRejectedValue(new Error('Decoding failed'));

  await pressButton('Add a photo');
  await pressButton('Choose from your photos');

  expect(screen.getByText("That photo couldn't be opened. Try another one.")).toBeOnTheScreen();
});
