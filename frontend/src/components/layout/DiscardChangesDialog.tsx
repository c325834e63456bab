import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/base';

const FORM_TEXT = {
  title: 'Discard your changes?',
  message: "You haven't saved them yet.",
  cancelLabel: 'Keep editing',
};

interface DiscardChangesDialogProps {
  hasChanges: boolean;
  text?: typeof FORM_TEXT;
}

/** While `hasChanges` is true, asks before any button or gesture closes the current screen. */
export function DiscardChangesDialog({ hasChanges, text = FORM_TEXT }: DiscardChangesDialogProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      {...text}
      confirmLabel="Discard"
      destructive
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
