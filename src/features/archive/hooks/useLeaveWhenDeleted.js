import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes a record's screen once the record has been deleted, by a screen above it or by another device. */
export function useLeaveWhenDeleted(isDeleted) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );
}
