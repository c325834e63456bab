import { EmptyState, Text } from '@/components/base';
import { useSyncStore } from '@/store';

/** Says that the account's data is not all on this phone yet. `isCompact` fits above a list. */
export function DownloadState({ isCompact = false }: { isCompact?: boolean }) {
  const isOnline = useSyncStore((state) => state.isOnline);
  const text = isOnline ? 'Downloading from your account…' : 'Go online to finish downloading.';
  return isCompact ? (
    <Text variant="bodySmall" color="textSecondary" align="center">
      {text}
    </Text>
  ) : (
    <EmptyState icon={isOnline ? 'cloud-download-outline' : 'cloud-offline-outline'} title={text} />
  );
}
