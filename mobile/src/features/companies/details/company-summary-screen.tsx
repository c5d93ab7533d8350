import { formatIban } from '@fleetbook/domain/companies/iban';
import type { ReactNode } from 'react';

import { useCompany } from '../../../sync/use-session';
import { Avatar } from '../../../ui/avatar';
import { Card } from '../../../ui/card';
import { formatTimeZone } from '../../../ui/format/date-formatter';
import { KeyValueRow } from '../../../ui/key-value-row';
import { Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { COMPANY_TYPE_LABELS } from '../company-labels';
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS, getOptionLabel } from './region-options';

export function CompanySummaryScreen(): ReactNode {
  const { name, type, taxId, address, iban, currency, timeZone } = useCompany();

  return (
    <StackScreen title="Company and billing">
      <ScrollContent>
        <Card>
          <ListRow leading={<Avatar name={name} />} title={name} subtitle={COMPANY_TYPE_LABELS[type]} />
          <Divider />
          <KeyValueRow label="Tax ID" value={taxId} />
          <KeyValueRow label="Street" value={address.street} />
          <KeyValueRow label="Town" value={`${address.postalCode} ${address.city}`} />
          <KeyValueRow label="Country" value={getOptionLabel(COUNTRY_OPTIONS, address.country)} />
        </Card>
        <Card>
          {type === 'carrier' && (
            <KeyValueRow label="IBAN" value={iban === null ? 'Not added' : formatIban(iban)} />
          )}
          <KeyValueRow label="Currency" value={getOptionLabel(CURRENCY_OPTIONS, currency)} />
          <KeyValueRow label="Time zone" value={formatTimeZone(timeZone)} />
        </Card>
        <Notice tone="info" text="Only an admin can change these details." />
      </ScrollContent>
    </StackScreen>
  );
}
