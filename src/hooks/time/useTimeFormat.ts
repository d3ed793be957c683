import moment from 'moment';
import { useMemo } from 'react';
import type { IsoDateTime } from '../../types';
import { useDevices } from '../app/useDevices';

/** Formats instants in the device's time zone and hour format. */
export function useTimeFormat() {
  const { clock } = useDevices();
  return useMemo(() => {
    const timePattern = clock.is24HourFormat() ? 'HH:mm' : 'h:mm A';
    return {
      formatTime: (time: IsoDateTime) =>
        moment(new Date(time)).format(timePattern),
      formatDateTime: (time: IsoDateTime) =>
        moment(new Date(time)).format(`ll, ${timePattern}`),
    };
  }, [clock]);
}
