import { MAX_IMAGE_COUNT } from '@dishvane/core';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/base';
import { usePageStore } from '@/store';
import { useStyles, useTheme, type Theme } from '@/theme';

import { PagePreview } from './PagePreview';
import { PageThumbnail, THUMBNAIL_SIZE } from './PageThumbnail';

/** Indexed by the page count. Four thumbnails leave no room for a hint on a small phone. */
const HINTS = [
  `Add up to ${MAX_IMAGE_COUNT} pages`,
  'Tap to check that it is sharp',
  'Drag to reorder',
  'Drag to reorder',
];

export function PageStrip() {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { pageUris, pendingPageCount } = usePageStore((state) => state);
  const [previewUri, setPreviewUri] = useState<string | null>(null);
  const pageCount = pageUris.length + pendingPageCount;
  return (
    <View style={styles.strip}>
      {pageUris.map((uri, index) => (
        <PageThumbnail key={uri} uri={uri} index={index} onPreview={() => setPreviewUri(uri)} />
      ))}
      {pendingPageCount > 0 && (
        <ActivityIndicator
          aria-label="Adding a page"
          color={colors.text}
          style={styles.pendingPage}
        />
      )}
      <Text
        variant="caption"
        color="textSecondary"
        align={pageCount === 0 ? 'center' : undefined}
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        {HINTS[pageCount]}
      </Text>
      {previewUri !== null && pageUris.includes(previewUri) && (
        <PagePreview uri={previewUri} onClose={() => setPreviewUri(null)} />
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      height: THUMBNAIL_SIZE.height + spacing.xl,
      paddingHorizontal: spacing.lg,
    },
    pendingPage: {
      ...THUMBNAIL_SIZE,
      marginTop: spacing.xl,
      marginRight: spacing.xl,
      borderRadius: radii.input,
      backgroundColor: colors.surfaceMuted,
    },
    hint: { flex: 1, marginTop: spacing.xl },
  });
