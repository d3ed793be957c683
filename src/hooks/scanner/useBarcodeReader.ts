import { DUPLICATE_WINDOW_MS } from '../../constants';
import { scanLicense } from '../../redux';
import { useDuplicateFilter } from './useDuplicateFilter';
import { useStoreDispatch } from '../app/useStore';

export function useBarcodeReader(isReading: boolean) {
  const dispatch = useStoreDispatch();
  const { scanUnlessDuplicate, ...filter } = useDuplicateFilter(
    DUPLICATE_WINDOW_MS,
    isReading,
  );

  function handleBarcode(payload: string) {
    scanUnlessDuplicate(payload, () => dispatch(scanLicense(payload)));
  }

  return { ...filter, handleBarcode };
}
