import { formatList, LANGUAGE_NAMES, NO_MENU_MESSAGE } from '@dishvane/core';

import { Button, EmptyState, Text, useAnnouncement } from '@/components/base';
import type { AnalysisFailure } from '@/store';

const PHOTO_HINT = 'Fill the frame with one page, hold still and use the torch in dim light.';
const LANGUAGE_NOTE = `We read ${formatList(Object.values(LANGUAGE_NAMES))}.`;
const NO_CHARGE_NOTE = "This didn't count as a scan.";

interface AnalysisErrorProps {
  failure: AnalysisFailure;
  onRetry: () => void;
  /** Opens the camera with no pages. */
  onTakePhotos: () => void;
  onEditLink: () => void;
}

function Footnote({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

export function AnalysisError({
  failure: { code, message },
  onRetry,
  onTakePhotos,
  onEditLink,
}: AnalysisErrorProps) {
  useAnnouncement(message);
  switch (code) {
    case 'no_menu_detected':
    case 'invalid_image':
      return (
        <EmptyState
          icon="scan-outline"
          title={NO_MENU_MESSAGE}
          message={code === 'invalid_image' ? message : PHOTO_HINT}
        >
          <Button label="Retake photos" icon="camera" onPress={onTakePhotos} />
          <Footnote text={`${NO_CHARGE_NOTE} ${LANGUAGE_NOTE}`} />
        </EmptyState>
      );
    case 'link_unreadable':
      return (
        <EmptyState icon="unlink-outline" title="We couldn't read that link" message={message}>
          <Button label="Use a photo or screenshot" icon="camera" onPress={onTakePhotos} />
          <Button label="Edit the link" variant="secondary" onPress={onEditLink} />
          <Footnote text={NO_CHARGE_NOTE} />
        </EmptyState>
      );
    default:
      return (
        <EmptyState
          icon={code === 'timeout' ? 'time-outline' : 'cloud-offline-outline'}
          title="The analysis didn't finish"
          message={message}
        >
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </EmptyState>
      );
  }
}
