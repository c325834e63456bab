import { formatList, type Scan } from '@dishvane/core';
import { resolveProfile } from '@dishvane/food-analysis/profile';
import { openBrowserAsync } from 'expo-web-browser';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text, type IconName } from '@/components/base';
import { useScanGuard } from '@/hooks/useScanGuard';
import { useScanStore } from '@/store';
import { useStyles, useTheme, type Theme, type Tone } from '@/theme';

/** A longer menu notice is collapsed, so that the first pick stays on the first screen. */
const MAX_EXPANDED_NOTICE_LENGTH = 120;

interface NoticeLineProps {
  icon: IconName;
  tone: Tone;
  text: string;
  lineCount?: number;
  action?: { label: string; onPress: () => void };
}

function NoticeLine({ icon, tone, text, lineCount, action }: NoticeLineProps) {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().tones[tone].softFill;
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="caption" numberOfLines={lineCount} style={styles.noticeText}>
        {text}
      </Text>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

function MenuNotice({ text }: { text: string }) {
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_EXPANDED_NOTICE_LENGTH);
  return (
    <NoticeLine
      icon="document-text-outline"
      tone="warning"
      text={`The menu says: “${text}”`}
      {...(isCollapsed && {
        lineCount: 2,
        action: { label: 'Read all', onPress: () => setIsCollapsed(false) },
      })}
    />
  );
}

/** Returns the restrictions that can only be matched as typed, on a menu that is not in English. */
function listUntranslatedRestrictions({ language, scoredProfile }: Scan): string[] {
  if (language === 'en') return [];
  return resolveProfile({ ...scoredProfile, likes: [], dislikes: [] }).restrictionTerms.flatMap(
    ({ literals }) => literals.map((literal) => `“${literal}”`)
  );
}

interface ScanNoticesProps {
  scan: Scan;
  canUpdateScores: boolean;
}

export const ScanNotices = memo(function ScanNotices({ scan, canUpdateScores }: ScanNoticesProps) {
  const styles = useStyles(createStyles);
  const updateScores = useScanStore((state) => state.updateScores);
  const { isOffline, openScanScreen } = useScanGuard();
  const { hardToReadPages, notices, url } = scan;
  const untranslatedRestrictions = listUntranslatedRestrictions(scan);
  const pageNames = `${hardToReadPages.length > 1 ? 'pages' : 'page'} ${formatList(hardToReadPages.map(String))}`;
  return (
    <View style={styles.container}>
      <View style={styles.disclaimer}>
        <Icon name="information-circle-outline" size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.disclaimerText}>
          Nutrition is an estimate. Allergens: Confirm with staff.
        </Text>
      </View>
      {canUpdateScores && (
        <NoticeLine
          icon="refresh"
          tone="primary"
          text="Your profile has changed since this scan. Updating is free."
          action={{ label: 'Update scores', onPress: () => updateScores(scan.id) }}
        />
      )}
      {hardToReadPages.length > 0 && (
        <NoticeLine
          icon="eye-off-outline"
          tone="warning"
          text={`Part of ${pageNames} was hard to read, so dishes may be missing.`}
          action={
            isOffline ? undefined : { label: 'Retake', onPress: () => openScanScreen('ScanMenu') }
          }
        />
      )}
      {untranslatedRestrictions.length > 0 && (
        <NoticeLine
          icon="language"
          tone="warning"
          text={`We can only look for ${formatList(untranslatedRestrictions)} as you typed it, and this menu isn't in English. Ask the staff.`}
        />
      )}
      {notices.length > 0 && <MenuNotice text={notices.join(' ')} />}
      {url !== null && (
        <NoticeLine
          icon="link"
          tone="neutral"
          text={url}
          lineCount={1}
          action={{ label: 'Open menu', onPress: () => void openBrowserAsync(url) }}
        />
      )}
    </View>
  );
});

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    disclaimer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    disclaimerText: { flex: 1 },
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.button,
    },
    noticeText: { flex: 1, margin: spacing.sm },
  });
