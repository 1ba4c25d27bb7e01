import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildVehicle } from '../../dev/builders';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const CAPTURED_URI = 'file:///cache/capture.jpg';
const mockCamera = { permission: { granted: true, canAskAgain: true }, takePicture: jest.fn() };

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function CameraView({ ref, onCameraReady, enableTorch }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockCamera.takePicture }));
    useEffect(onCameraReady, [onCameraReady]);
    return <View testID="camera" enableTorch={enableTorch} />;
  }
  return { CameraView, useCameraPermissions: () => [mockCamera.permission, jest.fn(), jest.fn()] };
});

async function openCamera(permission = { granted: true, canAskAgain: true }) {
  const app = await renderApp({ url: '/diagnose', vehicles: [buildVehicle()], hasConsent: true });
  mockCamera.permission = permission;
  mockCamera.takePicture.mockImplementation(async () => {
    app.services.photoSource.temporaryUris.add(CAPTURED_URI);
    return { uri: CAPTURED_URI };
  });
  await press('Camera');
  return app;
}

test('an accepted photo replaces the original capture in the draft', async () => {
  const { services } = await openCamera();
  await press('Take photo');
  await press('Use photo');

  expect(screen.getByLabelText('Get diagnosis')).toBeEnabled();
  expect(services.photoSource.temporaryUris).not.toContain(CAPTURED_URI);
});

test('Retake deletes the capture and shows the camera again', async () => {
  const { services } = await openCamera();
  await press('Take photo');
  await press('Retake');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
  expect(services.photoSource.temporaryUris.size).toBe(0);
});

test('the flashlight button turns the torch on', async () => {
  await openCamera();
  await press('Turn flashlight on');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('a failed capture offers the library', async () => {
  await openCamera();
  mockCamera.takePicture.mockRejectedValue(new Error('Simulated capture failure'));
  await press('Take photo');
  await press('Choose from library');

  expect(screen.getByLabelText('Get diagnosis')).toBeEnabled();
});

test('a permanent refusal links to the system settings', async () => {
  await openCamera({ granted: false, canAskAgain: false });
  await press('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
