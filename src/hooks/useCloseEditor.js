import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards an editor while `hasChanges`, and returns a function that closes it without a question, once, after a save. */
export function useCloseEditor(hasChanges) {
  const navigation = useNavigation();
  const disableGuard = useDiscardGuard(hasChanges);

  return function closeEditor() {
    disableGuard();
    // A double tap saves twice, and the second goBack would close the screen below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
