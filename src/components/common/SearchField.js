import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

// Each word becomes an SQL condition, and SQLite limits the depth of an expression.
const MAX_QUERY_LENGTH = 200;

/** `background` is a key of PALETTE. */
export function SearchField({ label, value, onChangeText, background = 'card', style, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="textMuted" />}
      trailing={
        value !== '' && <IconButton icon="close" label={t('actions.clearSearch')} onPress={() => onChangeText('')} />
      }
      style={[styles.box, { backgroundColor: PALETTE[background] }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACE.md },
});
