import {
  type Import,
  type ImportQuestion,
  type ImportRowState,
  isEncodingUnconfirmed,
} from '@fleetbook/domain/imports/imports.schemas';
import { type ReactElement, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { ErrorNotice } from '../../sync/components/error-notice';
import { QueryFallback } from '../../sync/components/query-fallback';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { FilterChips } from '../../ui/chips';
import { useFormatter } from '../../ui/format/use-formatter';
import { PagedList } from '../../ui/paged-list';
import { StackScreen } from '../../ui/screen/stack-screen';
import { CardListSkeleton } from '../../ui/skeleton';
import { FileCard } from './file-card';
import { ImportRowCard } from './import-row-card';
import { useConfirmImport, useImportRows } from './imports.queries';
import { QuestionList, QuestionSheet } from './questions';
import { APPEARANCE_BY_STATE } from './row-states';

export const PREVIEW_TITLE = 'Import preview';

const FILTER_STATES = ['problem', 'ready', 'duplicate'] as const;

export function ImportPreview({ deliveryImport }: { deliveryImport: Import }): ReactElement {
  const { id, questions, rowCount, rowCountByState } = deliveryImport;
  const [chosenFilter, setChosenFilter] = useState<ImportRowState | 'all'>('all');
  // The list's header mounts again when the rows arrive, so the sheet and its state are outside it.
  const [openQuestion, setOpenQuestion] = useState<ImportQuestion | null>(null);
  const states = FILTER_STATES.filter((state) => rowCountByState[state] > 0);
  // An answer can empty the chosen filter.
  const state = states.find((candidate) => candidate === chosenFilter);
  const rows = useImportRows(deliveryImport, state);

  const toolbar = states.length > 1 && (
    <FilterChips
      label="Rows"
      options={[
        { value: 'all', label: 'All', count: rowCount },
        ...states.map((value) => ({
          value,
          label: APPEARANCE_BY_STATE[value].label,
          count: rowCountByState[value],
        })),
      ]}
      value={state ?? 'all'}
      onChange={setChosenFilter}
    />
  );
  const header = (
    <>
      <FileCard deliveryImport={deliveryImport} />
      {questions.length > 0 && <QuestionList questions={questions} onOpen={setOpenQuestion} />}
    </>
  );

  return (
    <StackScreen
      title={PREVIEW_TITLE}
      toolbar={toolbar}
      footer={<ConfirmButton deliveryImport={deliveryImport} />}
    >
      <PagedList
        // Another filter starts at the top.
        key={state}
        items={rows.data ?? []}
        getKey={(row) => String(row.rowNumber)}
        renderItem={(row) => <ImportRowCard row={row} />}
        header={header}
        empty={<QueryFallback query={rows} subject="the rows" skeleton={<CardListSkeleton />} isCompact />}
        estimatedItemHeight={240}
        hasMore={rows.hasNextPage}
        isLoadingMore={rows.isFetchingNextPage}
        onLoadMore={rows.fetchNextPage}
      />
      {openQuestion && (
        <QuestionSheet importId={id} question={openQuestion} onClose={() => setOpenQuestion(null)} />
      )}
    </StackScreen>
  );
}

function ConfirmButton({ deliveryImport }: { deliveryImport: Import }): ReactElement {
  const { ready, problem } = deliveryImport.rowCountByState;
  const { dialogs } = useDependencies();
  const { formatCount } = useFormatter();
  const confirmImport = useConfirmImport();
  const offlineReason = useOfflineReason('create the drafts');
  const label = ready === 0 ? 'Create drafts' : `Create ${formatCount(ready, 'draft')}`;

  async function createDrafts(): Promise<void> {
    const question = {
      title: `Leave out ${formatCount(problem, 'row')}?`,
      message:
        'You can correct the file and import it again. Rows that are imported now are not added twice.',
      confirmLabel: label,
    };
    if (problem === 0 || (await dialogs.confirm(question))) confirmImport.mutate(deliveryImport.id);
  }

  return (
    <>
      <ErrorNotice error={confirmImport.error} />
      <Button
        label={label}
        onPress={() => void createDrafts()}
        isLoading={confirmImport.isPending}
        disabledReason={getBlockingReason(deliveryImport) ?? offlineReason}
      />
    </>
  );
}

function getBlockingReason(deliveryImport: Import): string | undefined {
  const { questions, rowCountByState } = deliveryImport;
  if (isEncodingUnconfirmed(deliveryImport)) return 'Choose the right spelling first.';
  if (rowCountByState.ready > 0) return undefined;
  if (rowCountByState.problem === 0) return 'Every row has been imported already.';
  return questions.some(({ answer }) => answer === null)
    ? 'Answer the questions first.'
    : 'Correct the file, then go back and choose it again.';
}
