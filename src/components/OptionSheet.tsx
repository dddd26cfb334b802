import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/theme';
import { searchItems } from '@/utils';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetControlProps } from './Sheet';
import type { Option } from './Tabs';
import { Text } from './Text';

export interface SheetOption<Value extends string> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
  /** The right column of the row. */
  detail?: ReactNode;
  disabled?: boolean;
}

interface OptionSheetProps<Value extends string> extends SheetControlProps {
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  value?: Value;
  /** The sheet calls `onClose` after this. */
  onSelect: (value: Value) => void;
  /** Makes the sheet a full-height virtualized list with a search field. */
  searchPlaceholder?: string;
  /** Shown in place of a searchable list that has no options. */
  empty?: ReactNode;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  searchPlaceholder,
  empty,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const renderOption = (option: SheetOption<Value>) => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      value={option.detail}
      disabled={option.disabled}
      trailing={option.value === value && <Icon icon={Check} tone="brand" />}
      onPress={() => {
        onSelect(option.value);
        sheetProps.onClose();
      }}
    />
  );

  return (
    <Sheet list={searchPlaceholder !== undefined} {...sheetProps}>
      {searchPlaceholder === undefined ? (
        options.map(renderOption)
      ) : (
        <SearchableOptions
          options={options}
          placeholder={searchPlaceholder}
          empty={empty}
          renderOption={renderOption}
        />
      )}
      {footer}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value extends string> {
  options: readonly SheetOption<Value>[];
  placeholder: string;
  empty: ReactNode;
  renderOption: (option: SheetOption<Value>) => React.JSX.Element;
}

function SearchableOptions<Value extends string>({
  options,
  placeholder,
  empty,
  renderOption,
}: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchItems(options, query, (option) => [option.label, option.value]);

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={placeholder}
        className="px-gutter pb-2"
      />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: SheetOption<Value>) => option.value}
        renderItem={({ item }: { item: SheetOption<Value> }) => renderOption(item)}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          options.length === 0 ? (
            <View>{empty}</View>
          ) : (
            <Text tone="muted" className="py-10 text-center">
              {t('components.noMatches', { query: query.trim() })}
            </Text>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: sizes.gutter } });
