import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import Hint from './Hint';
import OptionRow from './OptionRow';
import SearchField from './SearchField';
import Sheet from './Sheet';
import { joinDetails, matchesSearch } from '../utils/text';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

/** `options` is an array of `{value, label, description?}`. A long one gets a search field. */
export default function PickerSheet({ title, options, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  // FlashList fills its parent, whereas a short list sizes the sheet.
  const OptionList = isSearchable ? FlashList : FlatList;
  return (
    <Sheet title={title} isFullHeight={isSearchable} onClose={onClose}>
      {isSearchable && <SearchField value={query} onChangeText={setQuery} />}
      <OptionList
        data={options.filter(({ label, description }) =>
          matchesSearch(joinDetails(label, description), query),
        )}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Hint centered>{t('common.noResults')}</Hint>}
        renderItem={({ item }) => (
          <OptionRow
            title={item.label}
            subtitle={item.description}
            isSelected={item.value === value}
            onPress={() => {
              onClose();
              onSelect(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}
