import type { ComponentType, Ref } from 'react';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PhotoViewfinderHandle {
  /** Resolves to the URI of a temporary image file. */
  takePhoto(): Promise<string>;
}

interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called when the camera cannot start. */
  onError(): void;
}

export interface ScanViewfinderProps extends ViewfinderProps {
  /** Fires repeatedly while a code is in view. */
  onScan(code: string): void;
}

export interface PhotoViewfinderProps extends ViewfinderProps {
  ref: Ref<PhotoViewfinderHandle>;
  onReady(): void;
}

/** A viewfinder fills its parent. Only one may be mounted at a time. */
export interface Camera {
  ScanViewfinder: ComponentType<ScanViewfinderProps>;
  PhotoViewfinder: ComponentType<PhotoViewfinderProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
}
