import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeSearchText } from '../../text/searchText';
import AppText from './AppText';
import type { Option } from './option';
import OptionList from './OptionList';
import SearchField from './SearchField';
import Sheet from './Sheet';

/** A shorter list fits on one screen and needs no search field. */
const MIN_SEARCHABLE_OPTION_COUNT = 8;

function matchesLabel(option: Option<unknown>, query: string): boolean {
  return normalizeSearchText(option.label).includes(normalizeSearchText(query));
}

interface PickerSheetProps<Value> {
  /** The heading, and the accessible name of the list. */
  title: string;
  /** Explains the effect of the choice. */
  description?: string;
  /** A long list gets a search field. */
  options: Option<Value>[];
  /** Undefined selects nothing. */
  value: Value | undefined;
  /** Called before `onClose`. */
  onSelect: (value: Value) => void;
  /** Called on a dismissal, and after a selection. */
  onClose: () => void;
  /** Defaults to a search of the labels. */
  matchesQuery?: (option: Option<Value>, query: string) => boolean;
}

export default function PickerSheet<Value>({
  title,
  description,
  options,
  value,
  onSelect,
  onClose,
  matchesQuery = matchesLabel,
}: PickerSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchField = options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
    <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
  );
  return (
    <Sheet title={title} toolbar={searchField} onClose={onClose}>
      {description !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
      <OptionList
        label={title}
        options={options.filter((option) => query.trim() === '' || matchesQuery(option, query))}
        value={value}
        onSelect={(selectedValue) => {
          onSelect(selectedValue);
          onClose();
        }}
      />
    </Sheet>
  );
}
