import { useState } from 'react';

import { ConfirmDialog, type IconName } from '@/components/base';
import { getErrorMessage } from '@/services/api/errorMessages';

import { SettingsRow } from './SettingsRow';

interface ConfirmedActionRowProps {
  icon: IconName;
  label: string;
  message: string;
  confirmLabel: string;
  destructive: boolean;
  /** Ends the session, which unmounts this row. A rejection is shown in the dialog. */
  onConfirm: () => Promise<void>;
}

export function ConfirmedActionRow({
  icon,
  label,
  onConfirm,
  ...dialogProps
}: ConfirmedActionRowProps) {
  const [dialog, setDialog] = useState<{ loading?: boolean; error?: string } | null>(null);

  function runAction() {
    setDialog({ loading: true });
    onConfirm().catch((error: unknown) => setDialog({ error: getErrorMessage(error) }));
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        destructive={dialogProps.destructive}
        onPress={() => setDialog({})}
      />
      <ConfirmDialog
        visible={dialog !== null}
        title={`${label}?`}
        onConfirm={runAction}
        onCancel={() => setDialog(null)}
        {...dialogProps}
        {...dialog}
      />
    </>
  );
}
