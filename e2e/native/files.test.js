import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPhoto } from '../support/createPhoto.js';
import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { nativeDevice } from './support/nativeDevice.js';
import { findButton, openVisitRow, queryButton } from './support/rowForm.js';

const extraFields = [{ name: 'Photos', type: 'file' }];
const photoName = /^Photo \d{4}.*\.jpg$/;
let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const openRow = () => openVisitRow(server, { size: 'phone', extraFields });

async function chooseSource({ app, pressButton }, name) {
  await pressButton('Add to Photos');
  await app.user.press(await screen.findByRole('menuitem', { name }));
}

async function signInAsOwner({ app, owner, pressButton }) {
  app.openUrl('fieldstone:///account');
  await pressButton('Sign out');
  const dialog = within(await screen.findByLabelText('Sign out?'));
  await app.user.press(dialog.getByRole('button', { name: 'Sign out' }));
  await app.signIn(owner);
}

test('a photo taken offline survives a restart, and a second user then opens it', async () => {
  const visits = await openRow();
  const { app, pressButton } = visits;
  nativeDevice.cameraPhoto = await createPhoto();
  app.setAirplaneMode(true);
  await chooseSource(visits, 'Take a photo');
  await pressButton('Take photo');
  await pressButton('Add 1 photo');
  await visits.saveForm();

  await visits.restartOnTable();
  await pressButton('North depot');
  expect(await findButton(photoName)).toHaveAccessibilityValue({ text: 'Waiting to upload' });
  app.setAirplaneMode(false);
  await waitUntil(
    () => screen.queryByRole('button', { name: photoName, value: { text: /load/ } }) === null,
  );

  await signInAsOwner(visits);
  await pressButton(/^Site visits,/);
  await pressButton('North depot');
  await pressButton(photoName);
  await pressButton('Save to photos');

  await screen.findByText('Saved to your photos');
  expect(nativeDevice.exportedFiles).toMatchObject([{ target: 'library' }]);
});

test('a picked file stays in the draft across a restart, and opens in the system viewer', async () => {
  const visits = await openRow();
  nativeDevice.pickedFiles = [
    { name: 'Roof plan.pdf', mime: 'application/pdf', bytes: '%PDF-1.4' },
  ];
  await chooseSource(visits, 'Choose files');
  await findButton('Roof plan.pdf');

  await visits.restartOnTable();
  await visits.pressButton('North depot');
  await visits.pressButton('Roof plan.pdf');

  await waitUntil(() => nativeDevice.exportedFiles.length > 0);
  expect(nativeDevice.exportedFiles).toMatchObject([
    { target: 'viewer', mimeType: 'application/pdf' },
  ]);
});

test('a file over the limit is refused with its size', async () => {
  const visits = await openRow();
  nativeDevice.pickedFiles = [{ name: 'Flight.mp4', bytes: Buffer.alloc(31 * 1024 * 1024) }];

  await chooseSource(visits, 'Choose files');

  expect(await screen.findByText('This file is 31 MB. The limit is 25 MB.')).toBeOnTheScreen();
  expect(queryButton('Save')).toBeNull();
});

test('a denied camera is not available, and offers Settings', async () => {
  const visits = await openRow();
  nativeDevice.deniedPermissions = ['camera'];

  await chooseSource(visits, 'Take a photo');
  await screen.findByText(/^Not available/);
  await visits.pressButton('Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
