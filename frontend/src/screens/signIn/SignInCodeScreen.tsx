import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@dishvane/core';
import type { StackScreenProps } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import { Button, Notice, Text, TextField } from '@/components/base';
import { Screen, ScreenHeader, ScreenTitle } from '@/components/layout';
import type { SignInStackParamList } from '@/navigation/types';
import { useStyles, type Theme } from '@/theme';

import { useCodeForm } from './useCodeForm';

export function SignInCodeScreen({
  navigation,
  route,
}: StackScreenProps<SignInStackParamList, 'SignInCode'>) {
  const styles = useStyles(createStyles);
  const { email } = route.params;
  const { code, state, changeCode, submitCode, resendCode } = useCodeForm(email);
  return (
    <Screen
      header={<ScreenHeader onBack={() => navigation.goBack()} />}
      footer={
        <Button label="Sign in" loading={state.status === 'verifying'} onPress={submitCode} />
      }
      contentStyle={styles.content}
    >
      <ScreenTitle
        title="Check your email"
        description={
          <>
            We sent a code to <Text variant="button">{email}</Text>.
          </>
        }
      />
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        hint={`It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you can't find it, look in your spam folder.`}
        error={state.status === 'failed' ? state.error : null}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      />
      {state.status === 'resent' && (
        <Notice role="alert" tone="success" message="A new code is on its way." />
      )}
      <Button
        label="Resend code"
        variant="text"
        size="small"
        icon="refresh"
        loading={state.status === 'resending'}
        onPress={resendCode}
      />
    </Screen>
  );
}

const createStyles = ({ spacing, typography }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.xl },
    code: {
      fontSize: typography.display.fontSize,
      fontWeight: '600',
      fontVariant: ['tabular-nums'],
      letterSpacing: spacing.sm,
      textAlign: 'center',
    },
  });
