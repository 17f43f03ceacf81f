import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listZoneDrafts } from '../../../services/database/zoneDraftRepository';

/** Offers to continue the latest unsaved work in Zone Editor. Without any, it renders nothing. */
export function DraftNotice({ style }) {
  const { t } = useTranslation('zoneEditor');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: drafts, isFetching } = useDatabaseQuery({
    queryKey: ['zoneDrafts'],
    tables: ['draft'],
    queryFn: listZoneDrafts,
    enabled: isFocused,
  });
  // Until the refetch ends, `drafts` still holds one that the editor has just saved or discarded.
  if (!isFocused || isFetching || !drafts?.length) {
    return null;
  }

  const [{ zoneId, values }] = drafts;
  const name = values.name.trim();
  return (
    <Notice
      icon="vector-polyline-edit"
      message={name ? t('draft.named', { name }) : t('draft.unnamed')}
      action={{ label: t('draft.continue'), onPress: () => navigation.navigate('ZoneEditor', { zoneId }) }}
      style={style}
    />
  );
}
