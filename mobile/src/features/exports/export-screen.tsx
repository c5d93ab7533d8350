import {
  exportQuerySchema,
  type ExportResource,
  getExportFileName,
} from '@fleetbook/domain/exports/exports.schemas';
import { useStore } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useApiClient } from '../../sync/sync-provider';
import { useOfflineReason } from '../../sync/use-is-offline';
import { useCompany } from '../../sync/use-session';
import { useShareFile } from '../../sync/use-share-file';
import { Card } from '../../ui/card';
import { FilterChips } from '../../ui/chips';
import { FieldRow } from '../../ui/form/field-frame';
import { useAppForm } from '../../ui/form/use-app-form';
import { toCalendarDate } from '../../ui/format/wall-clock';
import { Column } from '../../ui/layout';
import { FormScreen } from '../../ui/screen/form-screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Heading, Text } from '../../ui/text';
import { getExportUrl } from './exports.api';
import { listPeriods } from './periods';
import { useLocalSeparator } from './use-local-separator';

const WORDING_BY_RESOURCE = {
  deliveries: { heading: 'Pickup date', text: 'One row each, with its stops, load, status and price.' },
  invoices: {
    heading: 'Issue date',
    text: 'One row each, with its dates, tax, total and status. Drafts are left out.',
  },
};

const SEPARATOR_OPTIONS = [
  { value: 'comma', label: 'Commas' },
  { value: 'semicolon', label: 'Semicolons' },
];

export function ExportScreen(): ReactElement {
  const params = useLocalSearchParams<{ resource?: string }>();
  const resource: ExportResource = params.resource === 'invoices' ? 'invoices' : 'deliveries';
  const company = useCompany();
  const periods = listPeriods(toCalendarDate(useDependencies().clock.now(), company.timeZone));
  const client = useApiClient();
  const shareCsv = useShareFile('text/csv');
  const offlineReason = useOfflineReason('export');

  const form = useAppForm({
    defaultValues: { from: periods[0].from, to: periods[0].to, separator: useLocalSeparator() },
    schema: exportQuerySchema,
    describeError: () => ({ title: 'The file could not be downloaded', message: 'Try again in a moment.' }),
    onSubmit: (query) =>
      shareCsv.mutateAsync({
        url: getExportUrl(client, resource, query),
        fileName: getExportFileName(resource, query),
      }),
  });
  const selectedLabel = useStore(
    form.store,
    ({ values }) => periods.find(({ from, to }) => from === values.from && to === values.to)?.label,
  );

  function selectPeriod(label: string): void {
    const { from, to } = periods.find((period) => period.label === label) ?? periods[0];
    form.setFieldValue('from', from);
    form.setFieldValue('to', to);
  }

  const { heading, text } = WORDING_BY_RESOURCE[resource];
  return (
    <form.AppForm>
      <FormScreen
        title="Export"
        footer={<form.SubmitButton label="Share CSV file" icon={Share} disabledReason={offlineReason} />}
      >
        <Card>
          <SegmentedControl
            label="What to export"
            options={[
              { value: 'deliveries', label: company.type === 'carrier' ? 'Jobs' : 'Deliveries' },
              { value: 'invoices', label: 'Invoices' },
            ]}
            value={resource}
            onChange={(value) => router.setParams({ resource: value })}
          />
          <Text variant="caption" tone="secondary">
            {text}
          </Text>
        </Card>
        <Card>
          <Column gap="none">
            <Heading variant="label" tone="secondary">
              {heading}
            </Heading>
            <FilterChips
              label="Period"
              options={periods.map(({ label }) => ({ value: label, label }))}
              value={selectedLabel}
              onChange={selectPeriod}
            />
          </Column>
          <FieldRow>
            <form.AppField name="from">{(field) => <field.DateField label="First day" />}</form.AppField>
            <form.AppField name="to">{(field) => <field.DateField label="Last day" />}</form.AppField>
          </FieldRow>
        </Card>
        <Card>
          <form.AppField name="separator">
            {(field) => (
              <field.ChipsField
                label="Separate columns with"
                options={SEPARATOR_OPTIONS}
                hint="Choose semicolons if your spreadsheet writes 1,50 for one and a half."
              />
            )}
          </form.AppField>
        </Card>
      </FormScreen>
    </form.AppForm>
  );
}
