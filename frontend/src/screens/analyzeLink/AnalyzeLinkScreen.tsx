import { linkUrlSchema } from '@dishvane/core';
import { useFormik } from 'formik';
import { useEffect } from 'react';
import { z } from 'zod';

import { Button, Icon, IconButton, Notice, TextField } from '@/components/base';
import { Screen, ScreenHeader, ScreenTitle } from '@/components/layout';
import { getFieldErrors } from '@/forms/getFieldErrors';
import { useScanGuard } from '@/hooks/useScanGuard';
import type { MainScreenProps } from '@/navigation/types';
import { useAnalysisStore } from '@/store';
import { useTheme } from '@/theme';

const linkFormSchema = z.object({ url: linkUrlSchema });

export function AnalyzeLinkScreen({ navigation, route }: MainScreenProps<'AnalyzeLink'>) {
  const { spacing } = useTheme();
  const { isOffline, guardScan } = useScanGuard();
  const startAnalysis = useAnalysisStore((state) => state.startAnalysis);
  const { values, errors, touched, handleSubmit, setValues, resetForm } = useFormik({
    initialValues: { url: '' },
    validate: (formValues) => getFieldErrors(linkFormSchema, formValues),
    onSubmit: (formValues) =>
      guardScan(() => {
        void startAnalysis({ source: 'link', ...linkFormSchema.parse(formValues) });
        navigation.navigate('Analyzing');
      }),
  });

  // Each share creates a new `route.params`, also while this screen is open.
  useEffect(() => {
    const sharedText = route.params?.url;
    if (sharedText) void setValues({ url: linkUrlSchema.safeParse(sharedText).data ?? sharedText });
  }, [route.params, setValues]);

  return (
    <Screen
      header={<ScreenHeader onBack={() => navigation.goBack()} />}
      footer={<Button label="Analyze" disabled={isOffline} onPress={handleSubmit} />}
      contentStyle={{ gap: spacing.xl }}
    >
      <ScreenTitle
        title="Analyze link"
        description="A restaurant's website, its menu page, a PDF or a picture."
      />
      <TextField
        label="Menu link"
        placeholder="restaurant.com/menu"
        error={touched.url ? errors.url : null}
        value={values.url}
        onChangeText={(url) => void setValues({ url })}
        onSubmitEditing={() => handleSubmit()}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!route.params?.url}
        enterKeyHint="go"
        leading={<Icon name="link" color="textSecondary" />}
        trailing={
          values.url !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear link"
              size={20}
              color="textSecondary"
              onPress={resetForm}
            />
          )
        }
      />
      <Notice
        tone="primary"
        icon="share-outline"
        title="No need to copy"
        message="In your browser or any other app, tap Share and choose Dishvane."
      />
    </Screen>
  );
}
