import { type ReactElement, useState } from 'react';

import { Column } from '../../../ui/layout';
import { RadioGroup } from '../../../ui/radio-row';
import { SearchField } from '../../../ui/search-field';
import { Text } from '../../../ui/text';

const MIN_SEARCHABLE_OPTIONS = 8;
const MAX_LISTED_OPTIONS = 40;

/** Ignores case, accents, spaces and hyphens. Ł has no decomposition in Unicode. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s-]/g, '')
    .replaceAll('ł', 'l');
}

export function isSearchable(options: unknown[]): boolean {
  return options.length >= MIN_SEARCHABLE_OPTIONS;
}

interface OptionListProps<Option> {
  label: string;
  options: Option[];
  getSearchText: (option: Option) => string;
  /** Returns a keyed RadioRow. */
  renderOption: (option: Option) => ReactElement;
}

/** Radio rows, with a search field once they no longer fit on the screen. */
export function OptionList<Option>({
  label,
  options,
  getSearchText,
  renderOption,
}: OptionListProps<Option>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = normalizeText(searchText);
  const matches = options.filter((option) => normalizeText(getSearchText(option)).includes(query));

  return (
    <Column gap="sm">
      {isSearchable(options) && (
        <SearchField
          label={`Search ${label.toLowerCase()}`}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 ? (
        <Text tone="secondary">{`Nothing matches “${searchText.trim()}”.`}</Text>
      ) : (
        <RadioGroup label={label}>{matches.slice(0, MAX_LISTED_OPTIONS).map(renderOption)}</RadioGroup>
      )}
      {matches.length > MAX_LISTED_OPTIONS && (
        <Text
          variant="caption"
          tone="secondary"
        >{`Search to see ${matches.length - MAX_LISTED_OPTIONS} more.`}</Text>
      )}
    </Column>
  );
}
