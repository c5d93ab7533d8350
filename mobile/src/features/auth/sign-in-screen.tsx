import { signInCodeInputSchema } from '@fleetbook/domain/auth/auth.schemas';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useSessionState } from '../../sync/use-session';
import { Button } from '../../ui/button';
import { LogoMark } from '../../ui/illustrations/logo-mark';
import { Input } from '../../ui/input';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { FormScreen } from '../../ui/screen/form-screen';
import { Heading, Text } from '../../ui/text';
import { SignInArtwork } from './sign-in-artwork';
import { SignInErrorNotice } from './sign-in-error-notice';

export function SignInScreen(): ReactNode {
  const { authService } = useDependencies();
  const hasExpired = useSessionState((state) => state.hasExpired);
  const [email, setEmail] = useState('');
  const requestCode = useMutation({
    mutationFn: () => authService.requestCode(signInCodeInputSchema.parse({ email }).email),
    onSuccess: () => router.push({ pathname: '/sign-in/code', params: { email } }),
  });

  return (
    <FormScreen
      hasBackButton={false}
      footer={
        <Button label="Email me a code" isLoading={requestCode.isPending} onPress={requestCode.mutate} />
      }
    >
      <Row gap="md">
        <LogoMark size={40} />
        <Text variant="heading">Fleetbook</Text>
      </Row>
      <SignInArtwork />
      <Column gap="sm">
        <Heading variant="title">Book a truck. Follow it to the door.</Heading>
        <Text tone="secondary">Sign in or create an account with your email. No password needed.</Text>
      </Column>
      {hasExpired && <Notice tone="info" title="You were signed out" text="Sign in again to continue." />}
      <Input label="Email" value={email} onChangeText={setEmail} />
      <SignInErrorNotice error={requestCode.error} />
    </FormScreen>
  );
}
