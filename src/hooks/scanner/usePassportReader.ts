import { useCallback } from 'react';
import { TEXT_CAPTURE_TIMEOUT_MS } from '../../constants';
import { scanPassport } from '../../redux';
import { createPassportCapture } from '../../screening';
import { toLocalDate } from '../../services';
import { useDevices } from '../app/useDevices';
import { useDuplicateFilter } from './useDuplicateFilter';
import { useStoreDispatch } from '../app/useStore';
import { useTextCapture } from './useTextCapture';

export function usePassportReader(isReading: boolean) {
  const dispatch = useStoreDispatch();
  const { clock } = useDevices();
  // One sighting of a passport can take a whole capture, so that is its window.
  const { scanUnlessDuplicate, ...filter } = useDuplicateFilter(
    TEXT_CAPTURE_TIMEOUT_MS,
    isReading,
  );
  const createCapture = useCallback(
    () => createPassportCapture(toLocalDate(clock.getTime())),
    [clock],
  );

  const capture = useTextCapture(isReading ? createCapture : null, passport => {
    const { dob, expiry, flags } = passport.reading;
    const key = [passport.documentNumber, dob, expiry, flags.length].join();
    scanUnlessDuplicate(key, () => dispatch(scanPassport(passport)));
  });

  return { ...filter, ...capture };
}
