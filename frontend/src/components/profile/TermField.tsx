import { capitalize, isSoftDislike } from '@dishvane/core';
import { useField } from 'formik';
import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button, ChipGroup, TextField } from '@/components/base';
import { FieldScrollContext } from '@/components/base/FieldScrollContext';
import {
  createTermListSchema,
  getAllTerms,
  hasTerm,
  removeTerm,
  type TermList,
  type TermListName,
} from '@/forms/termList';
import { useStyles, type Theme } from '@/theme';

import { RemovableChip } from './RemovableChip';
import { TermExplanation } from './TermExplanation';

/** The pause in typing after which the draft is explained. */
const DRAFT_DEBOUNCE_MS = 700;

interface TermFieldProps {
  name: TermListName;
  /** The accessible name of the input. */
  label: string;
  /** Terms that another control already shows. */
  hiddenTerms?: readonly string[];
}

/** Collects foods as free text, and says how each one was understood. */
export function TermField({ name, label, hiddenTerms = [] }: TermFieldProps) {
  const styles = useStyles(createStyles);
  const [{ value: list }, meta, helpers] = useField<TermList>(name);
  const shownTerms = list.terms.filter(
    (term) => !isSoftDislike(term) && !hasTerm(hiddenTerms, term)
  );
  const scrollToField = use(FieldScrollContext);
  const fieldRef = useRef<View>(null);
  const heightRef = useRef(0);
  const [debouncedDraft, setDebouncedDraft] = useState('');
  const explainedDraft = debouncedDraft === list.draft && !meta.error ? debouncedDraft : '';

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedDraft(list.draft), DRAFT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [list.draft]);

  /** The field grows when a term or its explanation appears, which the diner must see. */
  function scrollOnGrowth({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (heightRef.current > 0 && layout.height > heightRef.current + 1)
      scrollToField?.(fieldRef.current);
    heightRef.current = layout.height;
  }

  function addDraft() {
    const { data: terms } = createTermListSchema(name).safeParse(list);
    if (terms) void helpers.setValue({ terms, draft: '' });
  }

  return (
    <View ref={fieldRef} onLayout={scrollOnGrowth} style={styles.field}>
      <TextField
        label={label}
        labelHidden
        placeholder="Add a food…"
        error={meta.error}
        value={list.draft}
        onChangeText={(draft) => void helpers.setValue({ ...list, draft })}
        onSubmitEditing={addDraft}
        enterKeyHint="done"
        trailing={
          list.draft.trim() !== '' && (
            <Button label="Add" variant="text" size="small" onPress={addDraft} />
          )
        }
      />
      {shownTerms.length > 0 && (
        <ChipGroup label={`Added ${name}`}>
          {shownTerms.map((term) => (
            <RemovableChip
              key={term}
              label={capitalize(term)}
              onRemove={() => void helpers.setValue(removeTerm(list, term))}
            />
          ))}
        </ChipGroup>
      )}
      <View aria-live="polite" style={styles.descriptions}>
        {getAllTerms({ terms: shownTerms, draft: explainedDraft }).map((term) => (
          <TermExplanation key={term} term={term} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ field: { gap: spacing.sm }, descriptions: { gap: spacing.xs } });
