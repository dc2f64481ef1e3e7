import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ROOM_SIZES,
  ROOM_STANDARDS,
  type RoomType,
} from '../../../domain/stayCost';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { FormField } from '../../components/common/FormField';
import { OptionRow } from '../../components/common/OptionRow';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectStayPlan, setRoomType } from '../../redux/slices/stayPlansSlice';

interface RoomTypeSheetProps {
  referralId: string;
}

export function RoomTypeSheet({ referralId }: RoomTypeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const dispatch = useAppDispatch();
  const { roomType } = useAppSelector(state =>
    selectStayPlan(state, referralId),
  );

  function updateRoomType(fields: Partial<RoomType>): void {
    dispatch(setRoomType({ referralId, roomType: { ...roomType, ...fields } }));
  }

  return (
    <BottomSheet title={t('stayPreparation.room.title')}>
      <FormField label={t('stayPreparation.room.sizeLabel')}>
        <View role="radiogroup">
          {ROOM_SIZES.map(size => (
            <OptionRow
              key={size}
              role="radio"
              label={t(`stayPreparation.room.size.${size}`)}
              isChecked={size === roomType.size}
              onPress={() => updateRoomType({ size })}
            />
          ))}
        </View>
      </FormField>
      <FormField label={t('stayPreparation.room.standardLabel')}>
        <View role="radiogroup">
          {ROOM_STANDARDS.map(standard => (
            <OptionRow
              key={standard}
              role="radio"
              label={t(`stayPreparation.room.standard.${standard}`)}
              isChecked={standard === roomType.standard}
              onPress={() => updateRoomType({ standard })}
            />
          ))}
        </View>
      </FormField>
      <Button label={t('common.done')} onPress={closeOverlay} />
    </BottomSheet>
  );
}
