import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPickedPhoto, PHOTO_BYTES } from '../../../../test/fakes/fakePhotos';
import { buildLogEvent, openEventDetail } from '../../../../test/openLog';
import { openTab, pressButton } from '../../../../test/userActions';
import { MAX_PHOTO_BYTES } from '../../../domain/limits';

async function openPhotoField(event) {
  const app = await openEventDetail(event);
  await pressButton('Edit event');
  await pressButton(/^Meter reading/);
  return app;
}

describe('PhotoField', () => {
  test('a saved event refers to its uploaded photo', async () => {
    const { api } = await openPhotoField();
    await pressButton('Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButton('Save event');
    await waitFor(() => expect(api.getPhotos().get(api.getRecords('irrigationEvent')[0].photoId)).toEqual(PHOTO_BYTES));
  });

  test('a photo that cannot be uploaded counts as unsent', async () => {
    const { api } = await openPhotoField();
    api.dropRequests('/photos');
    await pressButton('Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButton('Save event');
    await waitFor(() => expect(api.getCalls('/photos')).not.toEqual([]));
    await pressButton('Back');
    await openTab('Zones');
    expect(await screen.findByRole('button', { name: '1 to send' })).toBeOnTheScreen();
  });

  test('removes a photo from its event', async () => {
    const { api } = await openPhotoField(buildLogEvent({ photoId: randomUUID() }));
    await pressButton('Remove photo');
    await pressButton('Save event');
    await waitFor(() => expect(api.getRecords('irrigationEvent')).toMatchObject([{ photoId: null }]));
  });

  test('refuses an oversized photo without storing it', async () => {
    const { adapters } = await openPhotoField();
    adapters.photos.pickedPhoto = buildPickedPhoto({ byteCount: MAX_PHOTO_BYTES + 1 });
    await pressButton('Choose a photo');
    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(adapters.photos.listFileNames()).toEqual([]);
  });

  test('shows a message when the file cannot be read', async () => {
    const { adapters } = await openPhotoField();
    adapters.photos.pickedPhoto = buildPickedPhoto({ readBytes: () => Promise.reject(new Error('EIO')) });
    await pressButton('Choose a photo');
    expect(await screen.findByText(/^The photo could not be added/)).toBeOnTheScreen();
  });
});

describe('PhotoPreview', () => {
  test("shows another device's photo once it reaches the server", async () => {
    const photoId = randomUUID();
    const { api } = await openEventDetail(buildLogEvent({ photoId }));
    await screen.findByText(/^The photo has not arrived yet/);
    api.getPhotos().set(photoId, PHOTO_BYTES);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  });
});
