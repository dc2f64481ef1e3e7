import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/common/BottomSheet';
import { OptionRow } from '../../components/common/OptionRow';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { setLanguage } from '../../redux/slices/settingsSlice';
import {
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
} from '../../translations/languages';

export function LanguageSheet(): ReactNode {
  const { t, i18n } = useTranslation();
  const { closeOverlay } = useOverlay();
  const dispatch = useAppDispatch();

  function selectLanguage(language: Language): void {
    dispatch(setLanguage(language));
    closeOverlay();
  }

  return (
    <BottomSheet title={t('settings.language')}>
      <View role="radiogroup">
        {LANGUAGES.map(language => (
          <OptionRow
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            isChecked={language === i18n.language}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
