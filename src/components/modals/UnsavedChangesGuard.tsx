import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import ConfirmDialog from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before the header, Android's back button or iOS's swipe removes the screen. */
export default function UnsavedChangesGuard({
  hasUnsavedChanges,
  ...dialogTexts
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="review"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
      {...dialogTexts}
    />
  );
}
