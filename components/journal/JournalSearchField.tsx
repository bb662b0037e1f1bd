import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { translate } from '@/i18n/translate';

interface JournalSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function JournalSearchField({ query, onChange }: JournalSearchFieldProps): ReactElement {
  return (
    <View className="mx-4 mb-3 justify-center">
      <Input
        role="searchbox"
        aria-label={translate('journal.searchLabel')}
        placeholder={translate('journal.searchLabel')}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="pl-11 pr-11"
        onChangeText={onChange}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" size={22} />
      </View>
      {query !== '' && (
        <View className="absolute right-0.5">
          <IconButton
            variant="plain"
            icon="close"
            label={translate('journal.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
