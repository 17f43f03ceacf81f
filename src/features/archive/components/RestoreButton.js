import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { FormTextField } from '../../../components/common/FormTextField';
import { Sheet } from '../../../components/common/Sheet';
import { findFreeName } from '../../../domain/names';
import { collectErrors } from '../../../domain/validation/collectErrors';
import { validateUniqueName } from '../../../domain/validation/text';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useToast } from '../../../hooks/useToast';
import { translateErrors } from '../../../i18n/translateErrors';
import { listTakenNameKeys, restoreRecord } from '../../../services/database/archivableRecords';
import { isConflictError } from '../../../services/database/ConflictError';
import { NAMESPACES_BY_TABLE } from '../namespaces';

/** Restores an archived zone or pump, and asks for another name when an active one has taken its own. */
export function RestoreButton({ table, record, ...buttonProps }) {
  const { t } = useTranslation(NAMESPACES_BY_TABLE[table]);
  const database = useDatabase();
  const { showSuccess } = useToast();
  const [takenNameKeys, setTakenNameKeys] = useState(null);

  const { mutate, isPending } = useDatabaseMutation(
    (transaction, name) => restoreRecord(transaction, table, { id: record.id, name }),
    {
      isExpectedError: isConflictError,
      async onError(error) {
        if (isConflictError(error)) {
          setTakenNameKeys(await listTakenNameKeys(database, table));
        }
      },
      onSuccess: ({ name }) => showSuccess(t('archive.restored', { name })),
    },
  );

  return (
    <>
      <ActionButton
        variant="outline"
        label={t('archive.restore')}
        aria-label={t('archive.restoreNamed', { name: record.name })}
        disabled={isPending}
        onPress={() => mutate(record.name)}
        {...buttonProps}
      />
      {takenNameKeys && (
        <RenameSheet
          table={table}
          name={record.name}
          takenNameKeys={takenNameKeys}
          onClose={() => setTakenNameKeys(null)}
          onSubmit={mutate}
        />
      )}
    </>
  );
}

function RenameSheet({ table, name, takenNameKeys, onClose, onSubmit }) {
  const { t } = useTranslation(NAMESPACES_BY_TABLE[table]);
  const form = useFormik({
    initialValues: { name: findFreeName(name, takenNameKeys) },
    validate: (values) => translateErrors(collectErrors({ name: validateUniqueName(values.name, takenNameKeys) }), t),
    onSubmit(values) {
      onClose();
      onSubmit(values.name);
    },
  });

  return (
    <Sheet isVisible title={t('archive.rename.title')} onClose={onClose}>
      <AppText color="textMuted">{t('archive.rename.message', { name })}</AppText>
      <FormTextField
        form={form}
        name="name"
        label={t('archive.rename.label')}
        isValidatedWhileTyping
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <ActionButton label={t('archive.rename.confirm')} onPress={form.submitForm} />
    </Sheet>
  );
}
