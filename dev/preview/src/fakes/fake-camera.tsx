import type {
  Camera,
  PhotoViewfinderProps,
  ScanViewfinderProps,
} from '@gaugewalk/mobile/src/device/camera';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { DEMO_TAGS } from '../../../demo/catalogue';
import { getDeviceSetting, setDeviceSetting } from '../simulated-device';
import { getSamplePhoto, renderSampleJpeg, type SamplePhoto } from './sample-photos';

/** A real camera reports a tag once per frame while it is in view. */
const REPORTS_PER_SCAN = 3;
const UNKNOWN_TAG_CODE = 'XX-999';

let captureCount = 0;

function useCameraStart(onError: () => void, onReady?: () => void): void {
  const reportStart = useEffectEvent(() => {
    const fault = getDeviceSetting('cameraFault');
    if (fault === 'start') onError();
    else if (fault !== 'slow_start') onReady?.();
  });
  useEffect(() => reportStart(), []);
}

function FakeScanViewfinder({ isTorchOn, onScan, onError }: ScanViewfinderProps): ReactNode {
  useCameraStart(onError);

  function reportCode(code: string): void {
    for (let index = 0; index < REPORTS_PER_SCAN; index += 1) onScan(code);
  }

  return (
    <div className={`fake-viewfinder ${isTorchOn ? 'fake-viewfinder-lit' : ''}`}>
      <label className="fake-tag">
        Simulated camera
        <select
          aria-label="Tag in view"
          value=""
          onChange={(event) => reportCode(event.target.value)}
        >
          <option value="">Pick a tag…</option>
          {DEMO_TAGS.map(({ tag_code, name }) => (
            <option key={tag_code} value={tag_code}>
              {tag_code} · {name}
            </option>
          ))}
          <option value={UNKNOWN_TAG_CODE}>{UNKNOWN_TAG_CODE} · Unknown tag</option>
        </select>
      </label>
    </div>
  );
}

function FakePhotoViewfinder({
  ref,
  isTorchOn,
  onReady,
  onError,
}: PhotoViewfinderProps): ReactNode {
  const [photo, setPhoto] = useState(() => getSamplePhoto(captureCount));
  useCameraStart(onError, onReady);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (getDeviceSetting('cameraFault') === 'capture') {
        throw new Error('Simulated capture failure: cameraFault is "capture".');
      }
      const jpeg = await renderSampleJpeg(photo);
      setPhoto(advanceToNextPhoto());
      return URL.createObjectURL(jpeg);
    },
  }));

  return (
    <div className={`fake-viewfinder ${isTorchOn ? 'fake-viewfinder-lit' : ''}`}>
      <img alt="" src={photo.imageUrl} />
    </div>
  );
}

function advanceToNextPhoto(): SamplePhoto {
  captureCount += 1;
  return getSamplePhoto(captureCount);
}

export const fakeCamera: Camera = {
  ScanViewfinder: FakeScanViewfinder,
  PhotoViewfinder: FakePhotoViewfinder,
  getPermission: async () => getDeviceSetting('cameraPermission'),
  async requestPermission() {
    const permission = getDeviceSetting('cameraPermission');
    if (permission === 'undetermined' || permission === 'denied') {
      setDeviceSetting('cameraPermission', getDeviceSetting('cameraPromptAnswer'));
    }
    return getDeviceSetting('cameraPermission');
  },
  /** Acts as a user who allows the camera in the system settings and returns to the app. */
  async openSystemSettings() {
    setDeviceSetting('cameraPermission', 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
