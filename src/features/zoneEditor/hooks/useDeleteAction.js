import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../../hooks/useDialog';
import { ringDeleted, vertexDeleted } from '../slice/boundaryEditorSlice';
import { selectCommittedAddress } from '../slice/selectors';

/** Returns the Delete button's handler. It deletes the selected vertex, its hole, or with no selection everything. */
export function useDeleteAction() {
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();
  const { chooseOption, confirmAction } = useDialog();
  const address = useSelector(selectCommittedAddress);

  async function confirmBoundaryDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deleteBoundary.title'),
      message: t('deleteBoundary.message'),
      confirmLabel: t('deleteBoundary.confirm'),
      isDestructive: true,
    });
    return isConfirmed ? ringDeleted(0) : null;
  }

  function chooseVertexDeletion() {
    if (address.ringIndex === 0) {
      return vertexDeleted(address);
    }
    return chooseOption({
      title: t('deleteInHole.title'),
      options: [
        { value: vertexDeleted(address), label: t('deleteInHole.vertex'), icon: 'vector-point' },
        { value: ringDeleted(address.ringIndex), label: t('deleteInHole.hole'), icon: 'vector-difference' },
      ],
    });
  }

  return async function deleteSelection() {
    const action = await (address ? chooseVertexDeletion() : confirmBoundaryDeletion());
    if (action) {
      dispatch(action);
    }
  };
}
