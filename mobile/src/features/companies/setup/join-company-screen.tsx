import { INVITE_CODE_LENGTH, memberInputSchema } from '@fleetbook/domain/companies/companies.schemas';
import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { describeError } from '../../../sync/describe-error';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Card } from '../../../ui/card';
import { submitForm } from '../../../ui/form/submit-button';
import { useAppForm } from '../../../ui/form/use-app-form';
import { Column } from '../../../ui/layout';
import { FormScreen } from '../../../ui/screen/form-screen';
import { Heading, Text } from '../../../ui/text';
import { fontFamilies, spacing } from '../../../ui/tokens';
import { useJoinCompany } from '../companies.queries';
import { formatTypedInviteCode } from '../members/invite-message';

const CODE_STYLE = {
  minHeight: 60,
  fontFamily: fontFamilies.bold,
  fontSize: 24,
  letterSpacing: 3,
  textAlign: 'center',
} as const;

export function JoinCompanyScreen(): ReactNode {
  const joinCompany = useJoinCompany();
  const offlineReason = useOfflineReason('join');
  const nameInputRef = useRef<TextInput>(null);
  const form = useAppForm({
    defaultValues: { inviteCode: '', displayName: '' },
    schema: memberInputSchema,
    describeError,
    onSubmit: (input) => joinCompany.mutateAsync(input),
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen footer={<form.SubmitButton label="Join company" disabledReason={offlineReason} />}>
        <Column gap="sm" style={{ padding: spacing.xs }}>
          <Heading variant="title">Join your company</Heading>
          <Text tone="secondary">
            Enter the {INVITE_CODE_LENGTH}-character code from your office, or paste the whole invitation.
          </Text>
        </Column>
        <Card>
          <form.AppField name="inviteCode">
            {(field) => (
              <field.TextField
                label="Invite code"
                autoFocus
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                transformText={formatTypedInviteCode}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => nameInputRef.current?.focus()}
                style={CODE_STYLE}
              />
            )}
          </form.AppField>
          <form.AppField name="displayName">
            {(field) => (
              <field.TextField
                ref={nameInputRef}
                label="Your name"
                autoComplete="name"
                autoCapitalize="words"
                enterKeyHint="done"
                onSubmitEditing={() => submitForm(form)}
              />
            )}
          </form.AppField>
        </Card>
      </FormScreen>
    </form.AppForm>
  );
}
