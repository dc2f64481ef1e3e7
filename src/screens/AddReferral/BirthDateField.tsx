import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { addDays, type CalendarDate } from '../../../domain/calendarDate';
import { MIN_BIRTH_DATE } from '../../../domain/referralInput';
import { AppText } from '../../components/common/AppText';
import { FormField, inputStyles } from '../../components/common/FormField';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { layout } from '../../styles/layout';
import { toLocalDate, toLocalNoon } from '../../utils/localDate';

// Close to most users' year of birth, to keep the scrolling short.
const INITIAL_PICKER_DATE: CalendarDate = '1955-01-01';

interface BirthDateFieldProps {
  /** Empty until the user picks a date. */
  value: CalendarDate;
  today: CalendarDate;
  errorMessage?: string;
  isEditable: boolean;
  onChange(date: CalendarDate): void;
}

export function BirthDateField({
  value,
  today,
  errorMessage,
  isEditable,
  onChange,
}: BirthDateFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const formatter = useFormatter();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t('referral.birthDate');
  const valueText = value
    ? formatter.formatLongDate(value)
    : t('referralForm.birthDatePlaceholder');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function handleConfirm(date: Date): void {
    setIsPickerVisible(false);
    onChange(toLocalDate(date));
  }

  return (
    <FormField label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        disabled={!isEditable}
        onPress={openPicker}
        style={[
          inputStyles.box,
          layout.row,
          errorMessage !== undefined && inputStyles.invalid,
        ]}
      >
        <AppText color={value ? 'text' : 'textSecondary'} style={layout.fill}>
          {valueText}
        </AppText>
        <Icon icon={Calendar} />
      </Touchable>
      <DatePicker
        isVisible={isPickerVisible}
        title={label}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        languageCode={i18n.language}
        initialDate={toLocalNoon(value || INITIAL_PICKER_DATE)}
        minimumDate={toLocalNoon(MIN_BIRTH_DATE)}
        maximumDate={toLocalNoon(addDays(today, -1))}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerVisible(false)}
      />
    </FormField>
  );
}
