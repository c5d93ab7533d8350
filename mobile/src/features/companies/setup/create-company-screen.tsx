import { currencySchema } from '@fleetbook/domain/common/money';
import { type CompanyInput, companyInputSchema } from '@fleetbook/domain/companies/companies.schemas';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import type { Localization } from '../../../ports/localization';
import { describeError } from '../../../sync/describe-error';
import { useClientId } from '../../../sync/use-client-id';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Card } from '../../../ui/card';
import { useAppForm } from '../../../ui/form/use-app-form';
import { IconBadge } from '../../../ui/icon';
import { RadioGroup, RadioRow } from '../../../ui/radio-row';
import { FormScreen } from '../../../ui/screen/form-screen';
import { SectionTitle } from '../../../ui/section';
import { useCreateCompany } from '../companies.queries';
import { COMPANY_TYPE_LABELS } from '../company-labels';
import { CompanyFields } from '../details/company-fields';
import { type CompanyFormValues, convertToCompanyInput } from '../details/company-form-values';

const TYPE_OPTIONS = [
  { type: 'shipper', icon: Package, description: 'We book trucks for our cargo' },
  { type: 'carrier', icon: Truck, description: 'We have trucks and drivers' },
] as const;

function createDefaultValues({ country, currency, timeZone }: Localization): CompanyFormValues {
  return {
    type: '',
    displayName: '',
    name: '',
    taxId: '',
    address: { street: '', postalCode: '', city: '', country: country ?? '' },
    currency: currencySchema.safeParse(currency).data ?? '',
    timeZone,
    iban: '',
  };
}

export function CreateCompanyScreen(): ReactNode {
  const { localization } = useDependencies();
  const { id } = useClientId();
  const createCompany = useCreateCompany();
  const offlineReason = useOfflineReason('create a company');
  const form = useAppForm<CompanyFormValues, CompanyInput>({
    defaultValues: createDefaultValues(localization),
    schema: companyInputSchema,
    // The IBAN field is hidden for a shipper, so text left in it must not block the form.
    toInput: (values) => convertToCompanyInput(values.type === 'carrier' ? values : { ...values, iban: '' }),
    describeError,
    onSubmit: (input) => createCompany.mutateAsync({ ...input, id }),
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title="New company"
        footer={<form.SubmitButton label="Create company" disabledReason={offlineReason} />}
      >
        <Card>
          <form.AppField name="type">
            {(field) => (
              <field.CustomField label="What does your company do?" hint="This cannot be changed later">
                <RadioGroup label="Company type">
                  {TYPE_OPTIONS.map(({ type, icon, description }) => (
                    <RadioRow
                      key={type}
                      leading={
                        <IconBadge icon={icon} tone={field.state.value === type ? 'accent' : 'neutral'} />
                      }
                      title={COMPANY_TYPE_LABELS[type]}
                      subtitle={description}
                      isSelected={field.state.value === type}
                      onSelect={() => field.handleChange(type)}
                    />
                  ))}
                </RadioGroup>
              </field.CustomField>
            )}
          </form.AppField>
        </Card>
        <CompanyFields form={form} />
        <SectionTitle title="About you" />
        <Card>
          <form.AppField name="displayName">
            {(field) => (
              <field.TextField
                label="Your name"
                hint="You become the admin and can invite others"
                autoComplete="name"
                autoCapitalize="words"
              />
            )}
          </form.AppField>
        </Card>
      </FormScreen>
    </form.AppForm>
  );
}
