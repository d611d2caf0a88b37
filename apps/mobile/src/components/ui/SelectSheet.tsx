import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MIN_SEARCHABLE_OPTION_COUNT = 8;
const MAX_RENDERED_OPTION_COUNT = 60;

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  /** Shown after the label in the field, and below it in the sheet. */
  detail?: string;
  /** Replaces `detail` in the sheet. */
  description?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface SelectSheetProps<Value extends string> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SelectSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const normalizedQuery = query.trim().toLowerCase();
  const matchingOptions = options.filter(({ label, detail, description }) =>
    [label, detail, description].some((text) => text?.toLowerCase().includes(normalizedQuery)),
  );
  const hiddenOptionCount = matchingOptions.length - MAX_RENDERED_OPTION_COUNT;

  return (
    <Sheet
      {...sheetProps}
      onClosed={() => setQuery('')}
      isFullHeight={isSearchable}
      header={isSearchable && <SearchField label={t('search')} value={query} onChangeText={setQuery} />}
    >
      {matchingOptions.length === 0 ? (
        <Text color="textTertiary">{t('noMatches', { query })}</Text>
      ) : (
        <ListGroup>
          {matchingOptions.slice(0, MAX_RENDERED_OPTION_COUNT).map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              isChecked={option.value === value}
              title={option.label}
              subtitle={option.description ?? option.detail}
              leading={option.leading}
              trailing={option.value === value && <Icon icon={Check} color="primary" />}
              disabled={option.disabled}
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
            />
          ))}
        </ListGroup>
      )}
      {hiddenOptionCount > 0 && (
        <Text variant="secondary" color="textTertiary">
          {t('moreOptions', { count: hiddenOptionCount })}
        </Text>
      )}
    </Sheet>
  );
}
