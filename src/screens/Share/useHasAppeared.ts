import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../routes/routes';

const TRANSITION_START_TIMEOUT_MS = 700;

/** True once the screen's opening transition has ended, or when none starts within the timeout. */
export function useHasAppeared(): boolean {
  const navigation = useNavigation<ScreenProps<'Share'>['navigation']>();
  const [hasAppeared, setHasAppeared] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(
      () => setHasAppeared(true),
      TRANSITION_START_TIMEOUT_MS,
    );
    const removeStartListener = navigation.addListener('transitionStart', () =>
      clearTimeout(timerId),
    );
    const removeEndListener = navigation.addListener('transitionEnd', event => {
      if (!event.data.closing) {
        setHasAppeared(true);
      }
    });
    return () => {
      clearTimeout(timerId);
      removeStartListener();
      removeEndListener();
    };
  }, [navigation]);

  return hasAppeared;
}
