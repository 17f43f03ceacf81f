import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { SelectSheet } from '../../../components/common/SelectSheet';
import { LANGUAGE_NAMES } from '../../../i18n/createI18n';
import { useLanguagePreference } from '../hooks/useLanguagePreference';

export function LanguageRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'language' });
  const { value, save } = useLanguagePreference();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: t('device') },
    ...Object.entries(LANGUAGE_NAMES).map(([code, name]) => ({ value: code, label: name })),
  ];

  return (
    <>
      <ListRow
        icon="translate"
        label={t('title')}
        value={LANGUAGE_NAMES[value] ?? t('device')}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={t('title')}
        options={options}
        value={value}
        onChange={save}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
