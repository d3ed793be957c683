import type { ComponentType } from 'react';
import type { CameraPermission, ViewfinderProps } from '../../types';

export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): void;
  Viewfinder: ComponentType<ViewfinderProps>;
}
