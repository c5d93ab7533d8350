import { TEMPLATE_FILE_NAME } from '@fleetbook/domain/exports/exports.schemas';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@fleetbook/domain/imports/imports.schemas';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { ErrorNotice } from '../../sync/components/error-notice';
import { hasErrorCode } from '../../sync/error-checks';
import { useApiClient } from '../../sync/sync-provider';
import { useOfflineReason } from '../../sync/use-is-offline';
import { useShareFile } from '../../sync/use-share-file';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { IconBadge } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { Section } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { Heading, Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useLocalSeparator } from '../exports/use-local-separator';
import { getTemplateUrl } from './imports.api';
import { useUploadImport } from './imports.queries';

const MAX_SIZE_TEXT = `${MAX_IMPORT_BYTES / 1_000_000}\u00a0MB`;

const LABEL_BY_STATUS = {
  idle: 'Choose file',
  pending: 'Reading the file',
  error: 'Choose another file',
  success: 'Choose file',
};

export function ChooseFileScreen(): ReactElement {
  const { documentPicker } = useDependencies();
  const formatter = useFormatter();
  const toast = useToast();
  const upload = useUploadImport();
  const offlineReason = useOfflineReason('import a file');

  function chooseFile(): void {
    documentPicker.pickDocument().then(
      (document) =>
        document && upload.mutate(document, { onSuccess: ({ id }) => router.push(`/imports/${id}`) }),
      () => toast.showError('The file could not be opened. Try again.'),
    );
  }

  const footer = (
    <>
      {upload.isError && <UploadError error={upload.error} fileName={upload.variables.name} />}
      <Button
        label={LABEL_BY_STATUS[upload.status]}
        icon={FileUp}
        onPress={chooseFile}
        isLoading={upload.isPending}
        disabledReason={offlineReason}
      />
    </>
  );

  return (
    <StackScreen title="Import deliveries" footer={footer}>
      <ScrollContent>
        <Card>
          <IconBadge icon={FileSpreadsheet} tone="accent" />
          <Column gap="xs">
            <Heading>Turn a spreadsheet into drafts</Heading>
            <Text tone="secondary">
              Choose a CSV or XLSX file with one delivery in each row. You check the rows before any draft is
              created.
            </Text>
          </Column>
        </Card>
        <Section
          title="Each row needs"
          footnote={`Any column order. Up to ${formatter.formatCount(MAX_IMPORT_ROW_COUNT, 'row')} and ${MAX_SIZE_TEXT}.`}
        >
          <ListRow
            icon={MapPin}
            title="Pickup and drop-off town"
            subtitle="Add the country and street if you can"
          />
          <ListRow icon={CalendarClock} title="A date for each stop" subtitle="Times are local to the stop" />
          <ListRow icon={Package} title="The load" subtitle="Cargo, weight, pallets and truck type" />
        </Section>
        <TemplateRow isDisabled={offlineReason !== undefined} />
      </ScrollContent>
    </StackScreen>
  );
}

function TemplateRow({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const toast = useToast();
  const client = useApiClient();
  const shareCsv = useShareFile('text/csv');
  const template = { url: getTemplateUrl(client, useLocalSeparator()), fileName: TEMPLATE_FILE_NAME };

  return (
    <Section>
      <ListRow
        icon={Share}
        title="Share the template"
        subtitle="The columns, with one example row"
        trailing={shareCsv.isPending ? <Spinner label="Downloading" /> : undefined}
        isDisabled={isDisabled || shareCsv.isPending}
        onPress={() =>
          shareCsv.mutate(template, {
            onError: () => toast.showError('The template could not be downloaded. Try again.'),
          })
        }
      />
    </Section>
  );
}

function UploadError({ error, fileName }: { error: Error; fileName: string }): ReactElement {
  const title = `${fileName} cannot be imported`;
  if (hasErrorCode(error, 'invalid-input'))
    return <Notice tone="danger" title={title} text={error.fieldErrors?.file} />;
  if (hasErrorCode(error, 'payload-too-large')) {
    return (
      <Notice
        tone="danger"
        title={title}
        text={`It is larger than ${MAX_SIZE_TEXT}. Split it and import each part.`}
      />
    );
  }
  return <ErrorNotice error={error} />;
}
