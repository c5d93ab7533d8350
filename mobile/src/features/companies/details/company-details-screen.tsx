import { type CompanyUpdate, companyUpdateSchema } from '@fleetbook/domain/companies/companies.schemas';
import { formatIban } from '@fleetbook/domain/companies/iban';
import { hasPermission } from '@fleetbook/domain/companies/permissions';
import type { ReactNode } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { describeError } from '../../../sync/describe-error';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { useCompany, useMember } from '../../../sync/use-session';
import { useAppForm } from '../../../ui/form/use-app-form';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { useToast } from '../../../ui/toast';
import { useUpdateCompany } from '../companies.queries';
import { CompanyFields } from './company-fields';
import { type CompanyFormValues, convertToCompanyInput } from './company-form-values';
import { CompanySummaryScreen } from './company-summary-screen';

export function CompanyDetailsScreen(): ReactNode {
  return hasPermission(useMember(), 'company.manage') ? <EditCompanyScreen /> : <CompanySummaryScreen />;
}

function EditCompanyScreen(): ReactNode {
  const { dialogs } = useDependencies();
  const company = useCompany();
  const { displayName } = useMember();
  const updateCompany = useUpdateCompany(company.id);
  const toast = useToast();
  const offlineReason = useOfflineReason('save');

  async function saveCompany(update: CompanyUpdate): Promise<void> {
    const isIbanChanged = company.iban !== null && update.iban !== company.iban;
    if (isIbanChanged) {
      const isConfirmed = await dialogs.confirm({
        title: update.iban ? 'Change the IBAN?' : 'Remove the IBAN?',
        message: `New invoices will show ${update.iban ? formatIban(update.iban) : 'no bank account'}. Sent invoices stay as they are. Every admin gets an email about this change.`,
        confirmLabel: update.iban ? 'Change IBAN' : 'Remove IBAN',
      });
      if (!isConfirmed) throw new SaveCancelledError();
    }
    await updateCompany.mutateAsync(update);
    toast.showSuccess('Details saved');
    navigateBack();
  }

  const form = useAppForm<CompanyFormValues, CompanyUpdate>({
    defaultValues: { ...company, displayName, iban: formatIban(company.iban ?? '') },
    schema: companyUpdateSchema,
    toInput: convertToCompanyInput,
    describeError: (error) => (error instanceof SaveCancelledError ? undefined : describeError(error)),
    onSubmit: saveCompany,
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title="Company and billing"
        footer={<form.SubmitButton label="Save details" disabledReason={offlineReason} />}
      >
        <CompanyFields form={form} />
      </FormScreen>
    </form.AppForm>
  );
}

/** Ends a submission without a message, and without marking the edits as saved. */
class SaveCancelledError extends Error {}
