import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinRoomRequestSchema } from '../../../domain/callableApi';
import { getRoomId } from '../../../domain/chat';
import type { Referral } from '../../../domain/referral';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/common/FormScreen';
import { NicknameField } from '../../components/community/NicknameField';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { selectNickname } from '../../redux/selectors';
import { setNicknameIfEmpty } from '../../redux/slices/settingsSlice';
import { syncDeviceCopy } from '../../redux/thunks/syncThunks';
import { joinRoom } from '../../services/api/chatApi';
import { ConnectionNotice } from './ConnectionNotice';
import { RoomRules } from './RoomRules';
import { useRoomHeading } from './useRoomHeading';

interface JoinFormProps {
  referral: Referral;
  isDisconnected: boolean;
}

/** The nickname prompt. The membership listener replaces it with the room. */
export function JoinForm({
  referral,
  isDisconnected,
}: JoinFormProps): ReactNode {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const heading = useRoomHeading(referral);
  const nickname = useAppSelector(selectNickname);
  const form = useSchemaForm({
    schema: joinRoomRequestSchema,
    initialValues: { referralId: referral.id, nickname },
    async onSubmit(request) {
      const joinedRoomId = await joinRoom(firebase, request);
      dispatch(setNicknameIfEmpty(request.nickname));
      // The ids differ when the stay has changed since the last sync.
      if (joinedRoomId !== getRoomId(referral)) {
        await dispatch(syncDeviceCopy());
      }
    },
  });

  return (
    <FormScreen {...heading} form={form} submitLabel={t('chat.join.submit')}>
      {isDisconnected && <ConnectionNotice />}
      <Card>
        <AppText role="heading" variant="heading">
          {t('chat.join.title')}
        </AppText>
        <NicknameField
          value={form.values.nickname}
          errorMessage={form.getErrorMessage('nickname')}
          onChangeText={text => form.setValue('nickname', text)}
        />
        <AppText variant="secondary" color="textSecondary">
          {t('chat.join.hint')}
        </AppText>
      </Card>
      <Card>
        <RoomRules subtitle={t('chat.join.consent')} />
      </Card>
    </FormScreen>
  );
}
