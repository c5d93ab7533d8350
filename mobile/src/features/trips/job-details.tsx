import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { IconText } from '../../ui/icon';
import { Column, Divider, SplitRow } from '../../ui/layout';
import { Plate } from '../../ui/plate';
import { Text } from '../../ui/text';
import { formatLoad } from '../deliveries/delivery-labels';
import { DeliveryRoute } from '../deliveries/delivery-route';
import { TemperatureLine } from '../deliveries/temperature-line';
import { getCurrentStopKind, type Job } from './job';

/** The load, and what the driver needs at the current stop. */
export function CargoCard({ job }: { job: Job }): ReactElement {
  const formatter = useFormatter();
  const { notes, contactName, contactPhone } = job[getCurrentStopKind(job)];
  const contact = [contactName, contactPhone].filter(Boolean).join(' · ');

  return (
    <Card variant="muted">
      <Column gap="xs">
        <Text variant="bodyMedium">{`${formatLoad(job, formatter)} · ${job.cargo}`}</Text>
        <TemperatureLine delivery={job} />
        {notes ? <IconText icon={MessageSquareText} text={notes} /> : null}
        {contact !== '' && <IconText icon={User} text={contact} />}
      </Column>
    </Card>
  );
}

/** Both stops, and the references that a gate asks for. */
export function RouteCard({ job }: { job: Job }): ReactElement {
  const references = [job.shipperName, job.reference, job.orderNumber && `Order ${job.orderNumber}`];

  return (
    <Card variant="muted">
      <DeliveryRoute delivery={job} hasStreets />
      <Divider />
      <SplitRow>
        <Text variant="caption" tone="secondary">
          {references.filter(Boolean).join(' · ')}
        </Text>
        {job.booking && <Plate plate={job.booking.truck.plate} />}
      </SplitRow>
    </Card>
  );
}
