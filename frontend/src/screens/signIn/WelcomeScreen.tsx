import { codeRequestSchema } from '@dishvane/core';
import type { StackScreenProps } from '@react-navigation/stack';
import { useFormik } from 'formik';

import { BrandLogo, Button, TextField } from '@/components/base';
import { Screen, ScreenHeader, ScreenTitle } from '@/components/layout';
import { getFieldErrors } from '@/forms/getFieldErrors';
import type { SignInStackParamList } from '@/navigation/types';
import { getErrorMessage } from '@/services/api/errorMessages';
import { useAuthStore } from '@/store';
import { useTheme } from '@/theme';

import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen({ navigation }: StackScreenProps<SignInStackParamList, 'Welcome'>) {
  const { spacing } = useTheme();
  const requestCode = useAuthStore((state) => state.requestCode);
  const form = useFormik({
    initialValues: { email: '' },
    validate: (values) => getFieldErrors(codeRequestSchema, values),
    onSubmit: async (values, { setFieldError }) => {
      const { email } = codeRequestSchema.parse(values);
      try {
        await requestCode(email);
        navigation.navigate('SignInCode', { email });
      } catch (error) {
        setFieldError('email', getErrorMessage(error));
      }
    },
  });

  return (
    <Screen
      header={
        <ScreenHeader>
          <BrandLogo />
        </ScreenHeader>
      }
      footer={
        <>
          <TextField
            label="Email"
            placeholder="name@example.com"
            hint="Sign in or join. No password needed."
            error={form.touched.email ? form.errors.email : null}
            value={form.values.email}
            onChangeText={form.handleChange('email')}
            onSubmitEditing={() => form.isSubmitting || form.handleSubmit()}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button label="Email me a code" loading={form.isSubmitting} onPress={form.handleSubmit} />
        </>
      }
      contentStyle={{ gap: spacing.xl, paddingBottom: spacing.sm }}
    >
      <ScreenTitle
        title="Know what to order"
        description="Scan a menu, at home or abroad, and see which dishes suit your diet, goals and allergies."
      />
      <WelcomeIllustration />
    </Screen>
  );
}
