import { type ReactElement, useState } from 'react';

import { filterByText } from '../../../ui/format/filter-by-text';
import { Column } from '../../../ui/layout';
import { RadioGroup } from '../../../ui/radio-row';
import { SearchField } from '../../../ui/search-field';
import { Text } from '../../../ui/text';

const MIN_SEARCHABLE_OPTION_COUNT = 8;
const MAX_LISTED_OPTION_COUNT = 40;

export function isSearchable(options: unknown[]): boolean {
  return options.length >= MIN_SEARCHABLE_OPTION_COUNT;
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
  const matches = filterByText(options, searchText, getSearchText);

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
        <RadioGroup label={label}>{matches.slice(0, MAX_LISTED_OPTION_COUNT).map(renderOption)}</RadioGroup>
      )}
      {matches.length > MAX_LISTED_OPTION_COUNT && (
        <Text
          variant="caption"
          tone="secondary"
        >{`Search to see ${matches.length - MAX_LISTED_OPTION_COUNT} more.`}</Text>
      )}
    </Column>
  );
}
