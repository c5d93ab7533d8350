import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '../empty-state';
import { filterByText } from '../format/filter-by-text';
import { RadioRow } from '../radio-row';
import { Sheet } from '../screen/sheet';
import { SearchField } from '../search-field';
import { spacing } from '../tokens';
import { useFieldContext } from './form-context';
import { PickerField, type PickerOptions } from './picker-field';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface SelectOption {
  value: string;
  label: string;
  description?: string;
}

function getSearchText({ label, description = '' }: SelectOption): string {
  return `${label} ${description}`;
}

/** Chooses one option in a sheet. A long list is searchable and starts with the current choice. */
export function SelectField({
  options,
  ...pickerProps
}: PickerOptions & { options: readonly SelectOption[] }): ReactElement {
  const field = useFieldContext<string>();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  const selectedOption = options.find((option) => option.value === field.state.value);
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const orderedOptions =
    isSearchable && selectedOption
      ? [selectedOption, ...options.filter((option) => option !== selectedOption)]
      : options;

  return (
    <>
      <PickerField
        icon={ChevronDown}
        valueText={selectedOption?.label}
        onPress={() => {
          setQuery('');
          setIsOpen(true);
        }}
        {...pickerProps}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={pickerProps.label}
        toolbar={isSearchable && <SearchField label="Search" value={query} onChangeText={setQuery} />}
        isFullHeight={isSearchable}
        isScrollable={false}
      >
        <FlatList
          role="radiogroup"
          aria-label={`${pickerProps.label} options`}
          data={query === '' ? orderedOptions : filterByText(orderedOptions, query, getSearchText)}
          keyExtractor={(option) => option.value}
          initialNumToRender={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: spacing.xl }}
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="search"
              title="No matches"
              text="Check the spelling or try a shorter word."
            />
          }
          renderItem={({ item: option }) => (
            <RadioRow
              title={option.label}
              subtitle={option.description}
              isSelected={option === selectedOption}
              onSelect={() => {
                field.handleChange(option.value);
                setIsOpen(false);
              }}
            />
          )}
        />
      </Sheet>
    </>
  );
}
