import { formatList, type ProfileFields, type Scan } from '@dishvane/core';
import { openBrowserAsync } from 'expo-web-browser';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Icon, Text, type IconName } from '@/components/base';
import { Deferred } from '@/components/layout';
import { useScanGuard } from '@/hooks/useScanGuard';
import { resolveExclusions } from '@/services/offline/resolveExclusions';
import { useScanStore } from '@/store';
import { useStyles, useTheme, type Theme, type Tone } from '@/theme';

/** A longer menu notice is collapsed, so that the first pick stays on the first screen. */
const MAX_EXPANDED_NOTICE_LENGTH = 120;
/** At a font scale of 1. With less room, a notice's button wraps below its text. */
const MIN_TEXT_WIDTH = 160;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={[styles.noticeContent, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Icon name={icon} size={16} tone={tone} />
        <Text variant="caption" numberOfLines={lineCount} style={styles.text}>
          {text}
        </Text>
      </View>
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

/** Names the restrictions that can only be matched as typed. */
function UntranslatedRestrictionsNotice({ profile }: { profile: ProfileFields }) {
  const quotedLiterals = resolveExclusions(profile).restrictionTerms.flatMap(({ literals }) =>
    literals.map((literal) => `“${literal}”`)
  );
  if (quotedLiterals.length === 0) return null;
  return (
    <NoticeLine
      icon="language"
      tone="warning"
      text={`We can only look for ${formatList(quotedLiterals)} as you typed it, and this menu isn't in English. Ask the staff.`}
    />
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
  const pageNames = `${hardToReadPages.length > 1 ? 'pages' : 'page'} ${formatList(hardToReadPages.map(String))}`;
  return (
    <View style={styles.container}>
      <View style={styles.disclaimer}>
        <Icon name="information-circle-outline" size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.text}>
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
            isOffline || scan.source === 'link'
              ? undefined
              : { label: 'Retake', onPress: () => openScanScreen('ScanMenu') }
          }
        />
      )}
      {scan.language !== 'en' && (
        <Deferred>
          <UntranslatedRestrictionsNotice profile={scan.scoredProfile} />
        </Deferred>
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
    text: { flex: 1 },
    notice: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      borderRadius: radii.button,
    },
    noticeContent: {
      flexDirection: 'row',
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
      paddingLeft: spacing.md,
    },
  });
