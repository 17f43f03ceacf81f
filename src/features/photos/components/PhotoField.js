import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { Field } from '../../../components/common/Field';
import { SPACE } from '../../../constants/metrics';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { PhotoPreview } from './PhotoPreview';

/** Chooses an event's photo. `onChange` receives its id or `null`; saving an event with that id queues the upload. */
export function PhotoField({ photoId, onChange }) {
  const { t } = useTranslation('photos');
  const { pickPhoto, isPicking, error } = usePhotoPicker(onChange);

  return (
    <Field hint={photoId ? undefined : t('hint')} error={error && t(`errors.${error.code}`, error)}>
      {photoId ? (
        <>
          <PhotoPreview photoId={photoId} />
          <View style={styles.actions}>
            <ActionButton variant="link" label={t('replace')} isBusy={isPicking} onPress={pickPhoto} />
            <ActionButton variant="dangerLink" label={t('remove')} onPress={() => onChange(null)} />
          </View>
        </>
      ) : (
        <ActionButton variant="outline" icon="image-plus" label={t('choose')} isBusy={isPicking} onPress={pickPhoto} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
});
