import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Divider } from '../../components/common/Divider';
import { Header } from '../../components/common/Header';
import { IconRow } from '../../components/common/IconRow';
import { NavigationRow } from '../../components/common/NavigationRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Touchable } from '../../components/common/Touchable';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectNickname } from '../../redux/selectors';
import { deleteAllData } from '../../redux/thunks/accountThunks';
import type { ScreenProps } from '../../routes/routes';
import { spacing } from '../../styles/spacing';
import {
  getSupportedLanguage,
  LANGUAGE_NAMES,
} from '../../translations/languages';
import { DailyCheckRow } from './DailyCheckRow';
import { LanguageSheet } from './LanguageSheet';
import { NotificationsRow } from './NotificationsRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { t, i18n } = useTranslation();
  const { openOverlay } = useOverlay();
  const dispatch = useAppDispatch();
  const nickname = useAppSelector(selectNickname);

  function confirmDeletion(): void {
    openOverlay(
      <ConfirmDialog
        title={t('deleteAll.title')}
        message={t('deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        progressLabel={t('common.deleting')}
        onConfirm={() => dispatch(deleteAllData())}
      />,
    );
  }

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <Card style={styles.group}>
          <DailyCheckRow />
          <Divider />
          <NotificationsRow />
        </Card>
        <Card style={styles.group}>
          <NavigationRow
            icon={User}
            title={t('nickname.label')}
            subtitle={nickname || t('settings.nicknameNotSet')}
            onPress={() => navigation.navigate('Nickname')}
          />
          <Divider />
          <NavigationRow
            icon={Languages}
            title={t('settings.language')}
            subtitle={LANGUAGE_NAMES[getSupportedLanguage(i18n.language)]}
            onPress={() => openOverlay(<LanguageSheet />)}
          />
          <Divider />
          <NavigationRow
            icon={Star}
            title={t('settings.myReviews')}
            onPress={() => navigation.navigate('MyReviews')}
          />
          <Divider />
          <NavigationRow
            icon={UserX}
            title={t('blockedUsers.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Card>
        <Card style={styles.group}>
          <NavigationRow
            icon={ShieldCheck}
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <Card style={styles.group}>
          <Touchable onPress={confirmDeletion}>
            <IconRow isDestructive icon={Trash} title={t('deleteAll.action')} />
          </Touchable>
        </Card>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('settings.version', { version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.md },
});
