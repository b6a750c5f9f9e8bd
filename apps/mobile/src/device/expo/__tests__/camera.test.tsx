import { render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { createRef } from 'react';

import type { PhotoViewfinderHandle } from '../../camera';
import { camera } from '../camera';

afterEach(() => jest.restoreAllMocks());

function reportBarcode(result: { data: string; raw?: string }): jest.Mock {
  const onScan = jest.fn();
  render(<camera.ScanViewfinder isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned(result);
  return onScan;
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is reported as %s', async (response, expectedPermission) => {
  jest
    .spyOn(ExpoCamera, 'getCameraPermissionsAsync')
    .mockResolvedValue(response as PermissionResponse);

  expect(await camera.getPermission()).toBe(expectedPermission);
});

test('a barcode with a raw value reports it instead of the display value', () => {
  expect(reportBarcode({ data: '12', raw: 'TEL:12' })).toHaveBeenCalledWith('TEL:12');
});

test('a barcode without a raw value reports its data', () => {
  expect(reportBarcode({ data: 'P-12' })).toHaveBeenCalledWith('P-12');
});

test('a barcode whose values are the string "null" is not reported', () => {
  expect(reportBarcode({ data: 'null', raw: 'null' })).not.toHaveBeenCalled();
});

test('takePhoto resolves to the URI of the captured file', async () => {
  const picture = { uri: 'file:///cache/1.jpg', width: 4032, height: 3024, format: 'jpg' };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture as never);
  const ref = createRef<PhotoViewfinderHandle>();
  render(
    <camera.PhotoViewfinder ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />,
  );

  expect(await ref.current?.takePhoto()).toBe(picture.uri);
});
