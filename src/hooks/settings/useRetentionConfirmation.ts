import { useState } from 'react';
import { Keyboard } from 'react-native';
import { previewRetentionChange, type RecordCounts } from '../../redux';
import { useStoreDispatch } from '../app/useStore';

/** Delays `onSave` until `confirmSave` if the requested retention would delete records. */
export function useRetentionConfirmation(onSave: () => void) {
  const dispatch = useStoreDispatch();
  const [expiringCounts, setExpiringCounts] = useState<RecordCounts | null>(
    null,
  );

  function requestSave(retentionDays: number | null) {
    Keyboard.dismiss();
    const counts = dispatch(previewRetentionChange(retentionDays));
    setExpiringCounts(counts);
    if (counts === null) {
      onSave();
    }
  }

  function confirmSave() {
    setExpiringCounts(null);
    onSave();
  }

  return {
    /** Null unless a confirmation is pending. */
    expiringCounts,
    requestSave,
    confirmSave,
    cancelSave: () => setExpiringCounts(null),
  };
}
