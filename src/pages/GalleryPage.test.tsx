import { beforeEach, expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PanGesture, PinchGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { pressControl, waitUntilSettled } from '../../dev/testing/controls';
import { seedRemotePhoto } from '../../dev/testing/photoBuilders';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

let app: TestApp;
let photoIds: string[];

beforeEach(async () => {
  app = await startTestApp();
  const record = await seedRecord(app.database, (await seedVehicle(app.database)).id);
  photoIds = await Promise.all([1, 2, 3].map(() => seedRemotePhoto(app.account, record.id)));
});

async function openSecondPhoto(): Promise<void> {
  await app.render(`/photos?photoIds=${photoIds.join(',')}&photoId=${photoIds[1]}`);
  const layout = { width: 400, height: 600 };
  fireEvent(screen.getByTestId('gallery'), 'layout', { nativeEvent: { layout } });
  await waitUntilSettled();
}

async function swipeLeft(): Promise<void> {
  const drag = { translationX: -300, numberOfPointers: 1 };
  act(() => fireGestureHandler<PanGesture>(getByGestureTestId('gallery-pan'), [drag, drag, drag]));
  await waitUntilSettled();
}

it('turns the page on a swipe', async () => {
  await openSecondPhoto();
  expect(screen.getByRole('img', { name: 'Photo 2 of 3' })).toBeOnTheScreen();

  await swipeLeft();

  expect(screen.getByRole('img', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});

it('turns the page from a thumbnail', async () => {
  await openSecondPhoto();

  await pressControl('Photo 1 of 3', 'tab');

  expect(screen.getByRole('heading', { name: 'Photo 1 of 3' })).toBeOnTheScreen();
});

it('stays on a zoomed photo when it is dragged', async () => {
  await openSecondPhoto();
  const steps = [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }];
  act(() => fireGestureHandler<PinchGesture>(getByGestureTestId('gallery-pinch'), steps));

  await swipeLeft();

  expect(screen.getByRole('heading', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
});

it('offers a retry after a failed download', async () => {
  app.services.server.setState({ errorCode: 'server_error', pathPrefix: '/photos' });
  await openSecondPhoto();
  expect(screen.getByText('This photo could not be downloaded')).toBeOnTheScreen();

  app.services.server.setState({ errorCode: null });
  await pressControl('Try again');

  expect(screen.getByRole('img', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
});

it('shows Not found for a link without a photo id', async () => {
  await app.render('/photos?photoIds=receipt');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
