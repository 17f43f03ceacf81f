import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { RenameSheet } from '../../../components/common/RenameSheet';
import { findFreeName } from '../../../domain/names';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useToast } from '../../../hooks/useToast';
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
          namespace={NAMESPACES_BY_TABLE[table]}
          title={t('archive.rename.title')}
          message={t('archive.rename.message', { name: record.name })}
          label={t('archive.rename.label')}
          confirmLabel={t('archive.rename.confirm')}
          initialName={findFreeName(record.name, takenNameKeys)}
          takenNameKeys={takenNameKeys}
          onClose={() => setTakenNameKeys(null)}
          onSubmit={mutate}
        />
      )}
    </>
  );
}
