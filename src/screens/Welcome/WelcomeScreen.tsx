import { useMutation } from '@tanstack/react-query';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { IconRow } from '../../components/common/IconRow';
import { Screen } from '../../components/common/Screen';
import { TextLink } from '../../components/common/TextLink';
import { useAppDispatch } from '../../hooks/useAppStore';
import { createAccount } from '../../redux/thunks/accountThunks';
import type { ScreenProps } from '../../routes/routes';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { WelcomeBanner } from './WelcomeBanner';

const BENEFITS = [
  { name: 'tracking', icon: ChartLine },
  { name: 'community', icon: MessagesSquare },
  { name: 'privacy', icon: ShieldCheck },
] as const;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signIn = useMutation({ mutationFn: () => dispatch(createAccount()) });

  const footer = (
    <>
      <ErrorNotice error={signIn.error} />
      <Button
        label={signIn.isError ? t('common.tryAgain') : t('welcome.start')}
        isBusy={signIn.isPending}
        onPress={signIn.mutate}
      />
      <View style={styles.disclaimer}>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('welcome.unofficial')}
        </AppText>
        <TextLink
          label={t('welcome.privacyLink')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </>
  );

  return (
    <Screen background="tint" footer={footer}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeBanner />
        <View style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <IconRow
              key={name}
              icon={icon}
              title={t(`welcome.${name}.title`)}
              subtitle={t(`welcome.${name}.subtitle`)}
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  benefits: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  disclaimer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
