import { SIGN_IN_CODE_LENGTH } from '@fleetbook/domain/auth/auth.schemas';
import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { hasErrorCode } from '../../sync/error-checks';
import { useSync } from '../../sync/sync-provider';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { navigateBack } from '../../ui/screen/back-button';
import { FormScreen } from '../../ui/screen/form-screen';
import { Spinner } from '../../ui/spinner';
import { Heading, Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { CodeInput } from './code-input';
import { ResendCodeButton } from './resend-code-button';
import { SignInErrorNotice } from './sign-in-error-notice';

export function SignInCodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeEntry email={email} /> : <Redirect href="/sign-in" />;
}

function CodeEntry({ email }: { email: string }): ReactNode {
  const { authService, haptics } = useDependencies();
  const { session } = useSync();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  const signIn = useMutation({
    mutationFn: async (enteredCode: string) =>
      session.begin(await authService.verifyCode(email, enteredCode)),
    onSuccess: () => haptics.play('success'),
    onError: (error) => {
      haptics.play('error');
      if (hasErrorCode(error, 'invalid-sign-in-code')) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => authService.requestCode(email),
    onMutate: signIn.reset,
    onSuccess: () => {
      setCode('');
      setResendCount(resendCount + 1);
    },
  });

  function changeCode(newCode: string): void {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    resend.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(newCode);
    else signIn.reset();
  }

  return (
    <FormScreen>
      <Column gap="xxl" style={{ paddingTop: spacing.md }}>
        <Column gap="sm">
          <Heading variant="title">Check your email</Heading>
          <Text tone="secondary">
            We sent a {SIGN_IN_CODE_LENGTH}-digit code to <Text variant="bodyMedium">{email}</Text>. It works
            for 10 minutes.
          </Text>
        </Column>
        <CodeInput
          code={code}
          onChangeCode={changeCode}
          isInvalid={hasErrorCode(signIn.error, 'invalid-sign-in-code')}
        />
        <SignInErrorNotice error={signIn.error} onRetry={() => signIn.mutate(code)} />
        <SignInErrorNotice error={resend.error} />
        {resend.isSuccess && (
          <Notice tone="success" title="New code sent" text="Use the one in the latest email." />
        )}
        {signIn.isPending ? (
          <Row justify="center">
            <Spinner />
            <Text tone="secondary">Signing you in…</Text>
          </Row>
        ) : null}
        <Column gap="xs">
          <ResendCodeButton key={resendCount} isLoading={resend.isPending} onPress={resend.mutate} />
          <Button variant="text" label="Change email" onPress={navigateBack} />
        </Column>
      </Column>
    </FormScreen>
  );
}
