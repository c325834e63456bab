import { MAX_NOTE_LENGTH, orderFieldsSchema, type OrderFields } from '@dishvane/core';
import { useFormik } from 'formik';
import { useState } from 'react';

import { Button, Text, TextField } from '@/components/base';
import { DiscardChangesDialog, Screen, ScreenHeader } from '@/components/layout';
import { getFieldErrors } from '@/forms/getFieldErrors';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import type { MainScreenProps } from '@/navigation/types';
import { useSavedStore } from '@/store';

const EMPTY_FIELDS: OrderFields = { dishName: '', restaurantName: '', note: '' };

/** Sending only the changed fields keeps another phone's changes to the rest. */
function getChangedFields(fields: OrderFields, initialFields: OrderFields): Partial<OrderFields> {
  const changedNames = orderFieldsSchema
    .keyof()
    .options.filter((name) => fields[name] !== initialFields[name]);
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}

export function OrderFormScreen({ navigation, route }: MainScreenProps<'OrderForm'>) {
  const orderId = route.params?.orderId;
  const order = useSavedStore((state) => (orderId ? state.orders[orderId] : undefined));
  const addOrder = useSavedStore((state) => state.addOrder);
  const updateOrder = useSavedStore((state) => state.updateOrder);
  const [initialValues] = useState(() => (order ? orderFieldsSchema.parse(order) : EMPTY_FIELDS));
  const { isSaved, markSaved } = useCloseAfterSave();
  const form = useFormik({
    initialValues,
    validate: (values) => getFieldErrors(orderFieldsSchema, values),
    onSubmit(values) {
      // An order that another phone removed while the form was open is added again.
      if (order) updateOrder(order.id, getChangedFields(values, initialValues));
      else addOrder(values, null);
      markSaved();
    },
  });

  function getFieldProps(name: keyof OrderFields) {
    const value = form.values[name];
    const showsError = form.submitCount > 0 || value.trim() !== '';
    return {
      value,
      onChangeText: form.handleChange(name),
      error: showsError ? form.errors[name] : null,
    };
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={orderId ? 'Edit order' : 'Add order'}
          onBack={() => navigation.goBack()}
        />
      }
      footer={<Button label="Save" loading={form.isSubmitting} onPress={form.handleSubmit} />}
    >
      {/* The name of a scanned dish is fixed, because its score and allergens describe that dish. */}
      {order?.snapshot ? (
        <Text role="heading" variant="heading">
          {order.dishName}
        </Text>
      ) : (
        <TextField label="Dish" autoFocus={!orderId} {...getFieldProps('dishName')} />
      )}
      <TextField label="Restaurant" autoCapitalize="words" {...getFieldProps('restaurantName')} />
      <TextField
        label="Note"
        placeholder="Dressing on the side, no croutons"
        multiline
        hint={`${form.values.note.length} of ${MAX_NOTE_LENGTH} characters`}
        {...getFieldProps('note')}
      />
      <DiscardChangesDialog hasChanges={form.dirty && !isSaved} />
    </Screen>
  );
}
