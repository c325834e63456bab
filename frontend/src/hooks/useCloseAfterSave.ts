import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** `markSaved` closes the screen after the render in which `isSaved` disables its discard dialog. */
export function useCloseAfterSave(): { isSaved: boolean; markSaved: () => void } {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return { isSaved, markSaved: () => setIsSaved(true) };
}
