import { type Column, getColumnLetter, getHeader } from '@fleetbook/domain/imports/columns';
import type { ImportProblem, ImportQuestion } from '@fleetbook/domain/imports/imports.schemas';

import type { Layout } from '../file/layout';
import type { TableRow } from '../file/read-table';

const MAX_QUOTED_LENGTH = 60;
const ALTERNATIVES_FORMAT = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export type Question = Omit<ImportQuestion, 'answer'>;

/** A row's cells, and the problems and questions that reading them has raised so far. */
export interface RowReader {
  cells: TableRow['cells'];
  layout: Layout;
  answerByQuestionId: Map<string, string | null>;
  problemByColumn: Map<Column, ImportProblem>;
  /** Includes answered questions, so that a changed answer finds the rows to check again. */
  questions: Question[];
}

export function getText({ cells }: RowReader, column: Column): string | undefined {
  return cells[column]?.toString();
}

export function quoteCell(cell: string | number = ''): string {
  return [...String(cell)].slice(0, MAX_QUOTED_LENGTH).join('');
}

/** A column keeps its first problem, which is the cause of any later one. */
export function addProblem(
  reader: RowReader,
  column: Column,
  message: string,
  isQuestion = false,
): undefined {
  if (reader.problemByColumn.has(column)) return;
  const tableColumn = reader.layout.columns.find((candidate) => candidate.column === column);
  reader.problemByColumn.set(column, {
    header: tableColumn?.header ?? getHeader(column),
    columnLetter: tableColumn ? getColumnLetter(tableColumn.index) : null,
    value: quoteCell(reader.cells[column]),
    message,
    isQuestion,
  });
}

/** Returns the user's answer. Without one, the cell has a problem. */
export function askQuestion(
  reader: RowReader,
  column: Column,
  question: Question,
  message: string,
): string | undefined {
  reader.questions.push(question);
  return reader.answerByQuestionId.get(question.id) ?? addProblem(reader, column, message, true);
}

interface Convention<Value> {
  id: keyof Layout['conventions'];
  invalidMessage: string;
  formatValue: (value: Value) => string;
  getTitle: (text: string) => string;
  nameByReading: Record<string, string>;
}

/** Picks a cell's only value, or else the one that the file's convention or the user's answer selects. */
export function chooseReading<Value>(
  reader: RowReader,
  column: Column,
  readings: [name: string, value: Value][],
  { id, invalidMessage, formatValue, getTitle, nameByReading }: Convention<Value>,
): Value | undefined {
  const values = [...new Set(readings.map(([, value]) => value))];
  if (values.length <= 1) return values[0] ?? addProblem(reader, column, invalidMessage);

  const options = readings.map(([name, value]) => ({
    value: name,
    label: `${formatValue(value)} (${nameByReading[name]})`,
  }));
  const question = { id, title: getTitle(quoteCell(reader.cells[column])), options };
  const message = `Could be ${ALTERNATIVES_FORMAT.format(values.map(formatValue))}`;
  const answer = reader.layout.conventions[id] ?? askQuestion(reader, column, question, message);
  return new Map(readings).get(answer ?? '');
}
