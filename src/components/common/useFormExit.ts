import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/** For a form screen: asks before unsaved input is lost, and goes back once it is saved. */
export function useFormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): void {
  const navigation = useNavigation();

  useDiscardConfirmation(isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
