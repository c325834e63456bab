import { memo } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Card, Icon, IconTile, Text, useAnnouncement } from '@/components/base';
import type { ScanInput, ScanProgress } from '@/services/capture/scanSubmission';
import { useStyles, useTheme, type Theme } from '@/theme';

/** The step that each stage belongs to, and how much of the bar is full when it starts. */
const STAGES: Record<ScanProgress['stage'], { stepIndex: number; fraction: number }> = {
  uploading: { stepIndex: 0, fraction: 0 },
  queued: { stepIndex: 1, fraction: 0.4 },
  reading: { stepIndex: 1, fraction: 0.6 },
  matching: { stepIndex: 2, fraction: 0.9 },
};

/** Of the window's height. Large text shrinks the photo, so that the steps stay in view. */
const PHOTO_HEIGHT_RATIO = 0.26;

function StepMarker({ offset }: { offset: number }) {
  const { colors } = useTheme();
  if (offset === 0) return <ActivityIndicator aria-hidden color={colors.primary} />;
  return offset < 0 ? (
    <Icon name="checkmark-circle" size={24} color="success" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="outline" />
  );
}

export const AnalysisProgress = memo(function AnalysisProgress({
  input,
  progress,
}: {
  input: ScanInput;
  progress: ScanProgress;
}) {
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const photoHeight = (height * PHOTO_HEIGHT_RATIO) / fontScale;
  const { stepIndex, fraction } = STAGES[progress.stage];
  const uploadedFraction = progress.stage === 'uploading' ? progress.uploadedFraction : 0;
  const steps = [
    input.source === 'photo' ? 'Uploading photos' : 'Sending link',
    'Reading menu',
    'Matching your profile',
  ];
  useAnnouncement(steps[stepIndex]);
  return (
    <View style={styles.container}>
      <View style={styles.subject}>
        {input.source === 'photo' ? (
          <Image
            source={{ uri: input.pageUris[0] }}
            style={[styles.photo, { height: photoHeight }]}
          />
        ) : (
          <IconTile icon="link" size={96} />
        )}
      </View>
      <Text role="heading" variant="display" align="center">
        Finding your best dishes
      </Text>
      <Card style={styles.steps}>
        <View style={styles.barContainer}>
          <ProgressBar
            aria-label="Analysis progress"
            progress={fraction + uploadedFraction * STAGES.queued.fraction}
            style={styles.bar}
          />
        </View>
        {steps.map((label, index) => (
          <View key={label} style={styles.step}>
            <View style={styles.marker}>
              <StepMarker offset={index - stepIndex} />
            </View>
            <Text
              variant={index === stepIndex ? 'button' : 'body'}
              color={index > stepIndex ? 'textSecondary' : 'text'}
              style={styles.stepLabel}
            >
              {label}
            </Text>
            {index === 0 && uploadedFraction > 0 && (
              <Text color="textSecondary">{Math.round(uploadedFraction * 100)}%</Text>
            )}
          </View>
        ))}
      </Card>
    </View>
  );
});

const BAR_HEIGHT = 6;

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
    subject: { alignSelf: 'center', borderRadius: radii.sheet, boxShadow: shadows.primary },
    photo: { aspectRatio: 3 / 4, borderRadius: radii.card },
    steps: { gap: spacing.lg, padding: spacing.xl },
    barContainer: { height: BAR_HEIGHT },
    bar: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    marker: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
    stepLabel: { flex: 1 },
  });
