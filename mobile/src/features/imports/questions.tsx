import type { ImportQuestion } from '@fleetbook/domain/imports/imports.schemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';

import { ErrorNotice } from '../../sync/components/error-notice';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RadioGroup, RadioRow } from '../../ui/radio-row';
import { Sheet } from '../../ui/screen/sheet';
import { Section } from '../../ui/section';
import { useAnswerQuestion } from './imports.queries';

interface QuestionListProps {
  questions: ImportQuestion[];
  onOpen: (question: ImportQuestion) => void;
}

/** One row for each ambiguity. It opens the options, also to change an answer. */
export function QuestionList({ questions, onOpen }: QuestionListProps): ReactElement {
  return (
    <Section title="Questions about this file">
      {questions.map((question) => {
        const chosenOption = question.options.find(({ value }) => value === question.answer);
        return (
          <ListRow
            key={question.id}
            leading={
              <Icon
                icon={chosenOption ? CircleCheck : CircleQuestionMark}
                tone={chosenOption ? 'success' : 'warning'}
              />
            }
            title={question.title}
            subtitle={chosenOption?.label ?? 'Needs your answer'}
            subtitleTone={chosenOption ? 'secondary' : 'warning'}
            onPress={() => onOpen(question)}
          />
        );
      })}
    </Section>
  );
}

interface QuestionSheetProps {
  importId: string;
  question: ImportQuestion;
  onClose: () => void;
}

export function QuestionSheet({ importId, question, onClose }: QuestionSheetProps): ReactElement {
  const answer = useAnswerQuestion(importId);
  const offlineReason = useOfflineReason('answer');
  const selectedValue = answer.isPending ? answer.variables.answer : question.answer;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={question.title}
      subtitle={offlineReason ?? 'Your answer applies to the whole file.'}
    >
      <ErrorNotice error={answer.error} />
      <RadioGroup label={question.title}>
        {question.options.map(({ value, label }) => (
          <RadioRow
            key={value}
            title={label}
            isSelected={value === selectedValue}
            isDisabled={answer.isPending || offlineReason !== undefined}
            onSelect={() => answer.mutate({ questionId: question.id, answer: value }, { onSuccess: onClose })}
          />
        ))}
      </RadioGroup>
    </Sheet>
  );
}
