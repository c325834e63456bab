import { useState } from 'react';

import { Button } from '@/components/base';
import { Screen, ScreenHeader } from '@/components/layout';
import { useScanSummaries } from '@/store';

import { HistoryList } from './HistoryList';

export function HistoryScreen() {
  const summaries = useScanSummaries();
  const [isEditing, setIsEditing] = useState(false);
  const editButton = (
    <Button
      label={isEditing ? 'Done' : 'Edit'}
      variant="text"
      size="small"
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="History" trailing={summaries.length > 0 && editButton} />}
    >
      <HistoryList summaries={summaries} isEditing={isEditing} />
    </Screen>
  );
}
