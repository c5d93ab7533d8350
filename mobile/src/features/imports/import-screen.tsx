import type { Import } from '@fleetbook/domain/imports/imports.schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '../../sync/components/query-screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/format/use-formatter';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { CardListSkeleton } from '../../ui/skeleton';
import { useAnnouncement } from '../../ui/use-announcement';
import { FileCard } from './file-card';
import { ImportPreview, PREVIEW_TITLE } from './import-preview';
import { useImport } from './imports.queries';

export function ImportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <QueryScreen
      query={useImport(id)}
      title={PREVIEW_TITLE}
      subject="this import"
      skeleton={<CardListSkeleton />}
    >
      {(deliveryImport) => <ImportStep deliveryImport={deliveryImport} />}
    </QueryScreen>
  );
}

function ImportStep({ deliveryImport }: { deliveryImport: Import }): ReactElement {
  const { createdCount, rowCountByState } = deliveryImport;
  if (createdCount !== null)
    return <ImportResult createdCount={createdCount} rowCountByState={rowCountByState} />;
  if (rowCountByState.unchecked === 0) return <ImportPreview deliveryImport={deliveryImport} />;

  return (
    <StackScreen title={PREVIEW_TITLE}>
      <ScrollContent>
        <FileCard deliveryImport={deliveryImport} />
        <CardListSkeleton />
      </ScrollContent>
    </StackScreen>
  );
}

interface ImportResultProps {
  createdCount: number;
  rowCountByState: Import['rowCountByState'];
}

function ImportResult({
  createdCount,
  rowCountByState: { problem, duplicate },
}: ImportResultProps): ReactElement {
  const { formatCount } = useFormatter();
  const title = `${formatCount(createdCount, 'draft')} created`;
  const sentences = [
    duplicate > 0 && `${formatCount(duplicate, 'row')} had been imported before.`,
    problem > 0
      ? `${formatCount(problem, 'row was', 'rows were')} left out. Correct the file and import it again: only new rows are added.`
      : 'Open a draft to find a truck for it.',
  ];
  useAnnouncement(title);

  return (
    <StackScreen
      title="Import deliveries"
      footer={<Button label="See drafts" onPress={() => router.dismissTo('/deliveries?group=draft')} />}
    >
      <ScrollContent>
        <EmptyState illustration="truck" title={title} text={sentences.filter(Boolean).join(' ')} />
      </ScrollContent>
    </StackScreen>
  );
}
