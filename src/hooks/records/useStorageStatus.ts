import { useEffect } from 'react';
import {
  selectIncidents,
  selectScanCount,
  selectStorageStatus,
} from '../../redux';
import { useSettings } from '../settings/useSettings';
import { useStoreSelector } from '../app/useStore';
import { useTemporaryFlag } from '../time/useTemporaryFlag';

const TOAST_DURATION_MS = 4000;

export function useStorageStatus() {
  return useStoreSelector(selectStorageStatus);
}

/** True briefly when a save fails, and after each change while saves keep failing. */
export function useIsSaveFailureRecent(): boolean {
  const { hasSaveFailed } = useStorageStatus();
  const scanCount = useStoreSelector(selectScanCount);
  const incidents = useStoreSelector(selectIncidents);
  const settings = useSettings();
  const [isRecent, reportFailure] = useTemporaryFlag(TOAST_DURATION_MS);

  useEffect(() => {
    if (hasSaveFailed) {
      reportFailure();
    }
  }, [hasSaveFailed, reportFailure, scanCount, incidents, settings]);

  return hasSaveFailed && isRecent;
}
