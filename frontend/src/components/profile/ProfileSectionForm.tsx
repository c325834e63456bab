import { StyleSheet, View } from 'react-native';

import { ScreenTitle } from '@/components/layout';
import type { ProfileSectionId } from '@/forms/profileForm';
import { useStyles, type Theme } from '@/theme';

import { PROFILE_SECTIONS } from './profileSections';

/** The question and the fields of one section. Requires the form of `useProfileForm` in context. */
export function ProfileSectionForm({ sectionId }: { sectionId: ProfileSectionId }) {
  const styles = useStyles(createStyles);
  const { question, description, fields } = PROFILE_SECTIONS[sectionId];
  return (
    <View style={styles.form}>
      <ScreenTitle title={question} description={description} />
      {fields}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) => StyleSheet.create({ form: { gap: spacing.xl } });
