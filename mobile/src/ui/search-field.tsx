import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';
import { Spinner } from './spinner';
import { spacing } from './tokens';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  isLoading?: boolean;
}

export function SearchField({ isLoading = false, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <Input
      icon={Search}
      placeholder={inputProps.label}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        <>
          {isLoading && <Spinner label="Searching" />}
          {inputProps.value !== '' && (
            <View style={{ marginRight: -spacing.sm }}>
              <IconButton
                icon={X}
                label="Clear search"
                variant="plain"
                onPress={() => inputProps.onChangeText('')}
              />
            </View>
          )}
        </>
      }
      {...inputProps}
    />
  );
}
