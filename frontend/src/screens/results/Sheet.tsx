import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Slot, SlotContext } from '@/components/layout/Slot';
import { useStyles, type Theme } from '@/theme';

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

interface SheetFrameProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
}

const SheetFrame = memo(function SheetFrame({ label, onClose }: SheetFrameProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      topInset={insets.top}
      backdropComponent={Backdrop}
      // The defaults expose the sheet, its handle and its background as sliders without a value.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      handleComponent={null}
      backgroundComponent={null}
      onClose={onClose}
    >
      <BottomSheetScrollView
        style={styles.sheet}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View role="dialog" aria-modal aria-label={label} style={styles.content}>
          <View style={styles.handle} />
          <Slot />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

/** A bottom sheet that opens when it mounts. `children` close it through `useBottomSheet`. */
export function Sheet({ children, ...frameProps }: SheetFrameProps & { children: ReactNode }) {
  return (
    <SlotContext value={children}>
      <SheetFrame {...frameProps} />
    </SlotContext>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
  });
