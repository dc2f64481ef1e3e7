import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TextLink } from '../../components/common/TextLink';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { unblockUser } from '../../redux/slices/blockedUsersSlice';
import { layout } from '../../styles/layout';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const blockedUsers = useAppSelector(state => state.blockedUsers.items);

  return (
    <Screen header={<Header title={t('blockedUsers.title')} />}>
      {blockedUsers.length === 0 ? (
        <EmptyState
          icon={Users}
          title={t('blockedUsers.emptyTitle')}
          message={t('blockedUsers.emptyMessage')}
        />
      ) : (
        <ScrollContent>
          <AppText color="textSecondary">
            {t('blockedUsers.explanation')}
          </AppText>
          {blockedUsers.map(({ userId, nickname }) => (
            <Card key={userId} style={layout.row}>
              <Avatar name={nickname} />
              <View style={[layout.fill, layout.spreadRow]}>
                <AppText variant="bodyStrong" style={layout.shrink}>
                  {nickname}
                </AppText>
                <TextLink
                  label={t('blockedUsers.unblock')}
                  onPress={() => dispatch(unblockUser(userId))}
                />
              </View>
            </Card>
          ))}
        </ScrollContent>
      )}
    </Screen>
  );
}
