import { profileUpdateSchema } from '@fleetbook/domain/companies/companies.schemas';
import type { ReactNode } from 'react';

import { describeError } from '../../../sync/describe-error';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { useMember, useProfile } from '../../../sync/use-session';
import { Card } from '../../../ui/card';
import { submitForm } from '../../../ui/form/submit-button';
import { useAppForm } from '../../../ui/form/use-app-form';
import { ListRow } from '../../../ui/list-row';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { Section } from '../../../ui/section';
import { useToast } from '../../../ui/toast';
import { useUpdateProfile } from '../account.queries';
import { describeRole, ROLE_DESCRIPTIONS } from '../company-labels';

export function ProfileScreen(): ReactNode {
  const { email } = useProfile();
  const member = useMember();
  const updateProfile = useUpdateProfile();
  const toast = useToast();
  const offlineReason = useOfflineReason('save');
  const form = useAppForm({
    defaultValues: { displayName: member.displayName },
    schema: profileUpdateSchema,
    describeError,
    onSubmit: async (update) => {
      await updateProfile.mutateAsync(update);
      toast.showSuccess('Name saved');
      navigateBack();
    },
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title="Profile"
        footer={<form.SubmitButton label="Save name" disabledReason={offlineReason} />}
      >
        <Card>
          <form.AppField name="displayName">
            {(field) => (
              <field.TextField
                label="Your name"
                autoComplete="name"
                autoCapitalize="words"
                enterKeyHint="done"
                onSubmitEditing={() => submitForm(form)}
              />
            )}
          </form.AppField>
        </Card>
        <Section>
          <ListRow title={email} subtitle="Sign-in codes and notifications go here" />
          <ListRow title={describeRole(member)} subtitle={ROLE_DESCRIPTIONS[member.role]} />
        </Section>
      </FormScreen>
    </form.AppForm>
  );
}
