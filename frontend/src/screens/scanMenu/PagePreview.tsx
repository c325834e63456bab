import { Image, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/base';
import { FullScreenModal, Screen, ScreenHeader } from '@/components/layout';
import { usePageStore } from '@/store';
import { useStyles, type Theme } from '@/theme';

/** One page at full size, with buttons that reorder it without a drag. */
export function PagePreview({ uri, onClose }: { uri: string; onClose: () => void }) {
  const styles = useStyles(createStyles);
  const { pageUris, movePage, removePage } = usePageStore((state) => state);
  const index = pageUris.indexOf(uri);
  const title = `Page ${index + 1} of ${pageUris.length}`;
  const header = (
    <ScreenHeader
      title={title}
      onClose={onClose}
      trailing={
        <IconButton icon="trash-outline" label="Remove this page" onPress={() => removePage(uri)} />
      }
    />
  );
  const footer = pageUris.length > 1 && (
    <View style={styles.actions}>
      <Button
        label="Move earlier"
        variant="secondary"
        disabled={index === 0}
        onPress={() => movePage(uri, index - 1)}
        style={styles.fill}
      />
      <Button
        label="Move later"
        variant="secondary"
        disabled={index === pageUris.length - 1}
        onPress={() => movePage(uri, index + 1)}
        style={styles.fill}
      />
    </View>
  );
  return (
    <FullScreenModal label="Page preview" onClose={onClose}>
      <Screen header={header} footer={footer} scrollable={false}>
        <Image source={{ uri }} aria-label={title} resizeMode="contain" style={styles.fill} />
      </Screen>
    </FullScreenModal>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ fill: { flex: 1 }, actions: { flexDirection: 'row', gap: spacing.sm } });
