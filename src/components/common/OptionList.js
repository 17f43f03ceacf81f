import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { matchesSearch } from '../../domain/names';
import { AppText } from './AppText';
import { CheckRow } from './CheckRow';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

/** Lists `options` (`{ value, label, description, leading }`) as radio buttons or checkboxes, with search if many. */
export function OptionList({ role, options, selectedValues, onPressOption }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, description }) =>
    matchesSearch(`${label} ${description ?? ''}`, query),
  );

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('actions.search')} background="canvas" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        style={styles.list}
        renderItem={({ item }) => (
          <CheckRow
            role={role}
            leading={item.leading}
            label={item.label}
            description={item.description}
            isChecked={selectedValues.includes(item.value)}
            onPress={() => onPressOption(item.value)}
          />
        )}
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={styles.empty}>
            {t('noMatches')}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  empty: { padding: SPACE.xxl },
});
