import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

/** Keys rows by index, so that a search or filter updates the mounted rows and replaces none. */
export function getRecycledRowKey(_item: unknown, index: number): string {
  return String(index);
}

interface RecycledRowProps {
  itemId: string;
  /** Updates the row in a background render. Until then, screen readers skip its previous item. */
  isDeferred: boolean;
  children: ReactNode;
}

export function RecycledRow(props: RecycledRowProps) {
  const deferredProps = useDeferredValue(props);
  const { itemId, children } = props.isDeferred ? deferredProps : props;
  return (
    <View collapsable={false} aria-hidden={itemId !== props.itemId}>
      {children}
    </View>
  );
}
