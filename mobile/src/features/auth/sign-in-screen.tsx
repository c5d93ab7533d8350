import { signInCodeInputSchema } from '@fleetbook/domain/auth/auth.schemas';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useSessionState } from '../../sync/use-session';
import { submitForm } from '../../ui/form/submit-button';
import { useAppForm } from '../../ui/form/use-app-form';
import { LogoMark } from '../../ui/illustrations/logo-mark';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { FormScreen } from '../../ui/screen/form-screen';
import { Heading, Text } from '../../ui/text';
import { SignInArtwork } from './sign-in-artwork';
import { SignInErrorNotice } from './sign-in-error-notice';

export function SignInScreen(): ReactNode {
  const { authService } = useDependencies();
  const hasExpired = useSessionState((state) => state.hasExpired);
  const requestCode = useMutation({
    mutationFn: (email: string) => authService.requestCode(email),
    onSuccess: (_result, email) => router.push({ pathname: '/sign-in/code', params: { email } }),
  });
  const form = useAppForm({
    defaultValues: { email: '' },
    schema: signInCodeInputSchema,
    onSubmit: ({ email }) => requestCode.mutateAsync(email),
    describeError: () => undefined,
  });

  return (
    <form.AppForm>
      <FormScreen
        hasBackButton={false}
        footer={
          <>
            <SignInErrorNotice error={requestCode.error} />
            <form.SubmitButton label={requestCode.isError ? 'Retry' : 'Email me a code'} />
          </>
        }
      >
        <Column gap="xl" style={{ flexGrow: 1 }}>
          <Row gap="md">
            <LogoMark size={40} />
            <Text variant="heading">Fleetbook</Text>
          </Row>
          <SignInArtwork />
          <Column gap="sm">
            <Heading variant="title">{'Book a truck.\nFollow it to the door.'}</Heading>
            <Text tone="secondary">Sign in or create an account with your email. No password needed.</Text>
          </Column>
          {hasExpired && <Notice tone="info" title="You were signed out" text="Sign in again to continue." />}
          <form.AppField name="email" listeners={{ onChange: requestCode.reset }}>
            {(field) => (
              <field.TextField
                label="Email"
                placeholder="name@company.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={() => submitForm(form)}
              />
            )}
          </form.AppField>
        </Column>
      </FormScreen>
    </form.AppForm>
  );
}
