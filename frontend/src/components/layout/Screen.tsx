import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, type Theme } from '@/theme';

import { ScreenScrollView } from './ScreenScrollView';

const MAX_CONTENT_WIDTH = 600;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false where the content is a list: it then fills the screen, without padding. */
  scrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of every screen. It keeps the content clear of the system bars and the keyboard. */
export function Screen({ header, footer, scrollable = true, contentStyle, children }: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.y}
        style={styles.column}
      >
        {header}
        {scrollable ? (
          <ScreenScrollView
            hasFooter={Boolean(footer)}
            contentStyle={[styles.content, hasTabBar && styles.tabContent, contentStyle]}
          >
            {children}
          </ScreenScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
    fill: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    // Clears the raised Scan button.
    tabContent: { paddingBottom: spacing.page },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
