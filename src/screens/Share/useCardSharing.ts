import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { IMAGE_SIZE } from './cardSize';
import { useHasAppeared } from './useHasAppeared';

interface CardSharing {
  /** Attach to the view that is captured. */
  cardRef: RefObject<View | null>;
  isBusy: boolean;
  hasFailed: boolean;
  shareCard(): void;
}

/** Opens the share sheet with the card once by itself, and again on each `shareCard`. */
export function useCardSharing(): CardSharing {
  const { imageCapture, shareSheet, crashReporter } = useServices();
  const navigation = useNavigation();
  const cardRef = useRef<View>(null);
  const hasAppeared = useHasAppeared();
  const { mutate, isIdle, isPending, isError } = useMutation({
    async mutationFn() {
      const imageUri = await imageCapture.captureView(cardRef, IMAGE_SIZE);
      if (navigation.isFocused()) {
        await shareSheet.shareImage(imageUri);
      }
    },
    onError(error) {
      // Not returned: the mutation would stay pending until the report is delivered.
      crashReporter.reportError(error);
    },
  });

  // iOS must not present the sheet during the push transition.
  useEffect(() => {
    if (hasAppeared) {
      mutate();
    }
  }, [hasAppeared, mutate]);

  return {
    cardRef,
    isBusy: isIdle || isPending,
    hasFailed: isError,
    shareCard: mutate,
  };
}
