import Share from 'react-native-share';
import type { ShareSheet } from '../AppServices';

export const shareSheet: ShareSheet = {
  async shareImage(imageUri) {
    await Share.open({ url: imageUri, type: 'image/png', failOnCancel: false });
  },
};
