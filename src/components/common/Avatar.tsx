import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius } from '../../styles/spacing';
import { AppText } from './AppText';

export const AVATAR_SIZE = 48;

interface AvatarProps {
  name: string;
}

export function Avatar({ name }: AvatarProps): ReactNode {
  const initial = Array.from(name)[0]?.toUpperCase();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="button" color="primaryDark" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
});
