import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { parseCoordinates } from '../../domain/geometry/coordinates';
import { ActionButton } from '../common/ActionButton';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';

function CoordinatesForm({ onClose, onSubmit }) {
  const { t } = useTranslation('map');
  const form = useFormik({
    initialValues: { coordinates: '' },
    validate: ({ coordinates }) => (parseCoordinates(coordinates) ? {} : { coordinates: t('coordinates.invalid') }),
    onSubmit: ({ coordinates }) => {
      onClose();
      onSubmit(parseCoordinates(coordinates));
    },
  });

  return (
    <>
      <FormTextField
        form={form}
        name="coordinates"
        label={t('coordinates.label')}
        hint={t('coordinates.hint')}
        placeholder="-19.6012, 147.4015"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <ActionButton label={t('coordinates.submit')} onPress={form.submitForm} />
    </>
  );
}

/** Asks for a position. On success it calls `onClose`, and then `onSubmit` with `{ lat, lng }`. */
export function GoToCoordinatesSheet({ isVisible, onClose, onSubmit }) {
  const { t } = useTranslation('map');
  return (
    <Sheet isVisible={isVisible} title={t('coordinates.title')} onClose={onClose}>
      <CoordinatesForm onClose={onClose} onSubmit={onSubmit} />
    </Sheet>
  );
}
