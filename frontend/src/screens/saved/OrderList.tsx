import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { EmptyState, IconButton } from '@/components/base';
import { SyncedSectionList } from '@/components/sync/SyncedSectionList';
import { useSavedStore } from '@/store';

import { groupByRestaurant } from './groupByRestaurant';
import { SavedCard } from './SavedCard';

export function OrderList() {
  const navigation = useNavigation();
  const orders = useSavedStore((state) => state.orders);
  const removeOrder = useSavedStore((state) => state.removeOrder);
  const sections = useMemo(
    () => groupByRestaurant(Object.values(orders), ({ createdAt }) => createdAt),
    [orders]
  );
  return (
    <SyncedSectionList
      sections={sections}
      renderItem={({ item }) => (
        <SavedCard
          title={item.dishName}
          snapshot={item.snapshot}
          footerText={item.note || 'No note yet'}
        >
          <IconButton
            icon="create-outline"
            color="primary"
            label={`Edit ${item.dishName}`}
            onPress={() => navigation.navigate('OrderForm', { orderId: item.id })}
          />
          <IconButton
            icon="trash-outline"
            size={22}
            color="textSecondary"
            label={`Remove ${item.dishName} from My Orders`}
            onPress={() => removeOrder(item.id)}
          />
        </SavedCard>
      )}
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title="No orders yet"
          message="Keep the orders you can count on. Add one from any dish, or tap Add order."
        />
      }
    />
  );
}
