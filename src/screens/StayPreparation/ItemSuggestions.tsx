import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasItemName } from '../../../domain/packingList';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { iconSize, radius, spacing } from '../../styles/spacing';

interface ItemSuggestionsProps {
  itemNames: string[];
  onAdd(name: string): void;
}

/** Offers the common items that are not in `itemNames`. */
export function ItemSuggestions({
  itemNames,
  onAdd,
}: ItemSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const suggestedNames = Object.values(
    t('stayPreparation.packing.suggestions', { returnObjects: true }),
  ).filter(name => !hasItemName(itemNames, name));
  if (suggestedNames.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="secondaryStrong" color="textSecondary">
        {t('stayPreparation.packing.suggestionsTitle')}
      </AppText>
      <View style={styles.suggestions}>
        {suggestedNames.map(name => (
          <Touchable
            key={name}
            aria-label={t('stayPreparation.packing.addSuggestion', { name })}
            onPress={() => onAdd(name)}
            style={[layout.compactRow, styles.suggestion]}
          >
            <Icon icon={Plus} size={iconSize.small} />
            <AppText
              variant="secondaryStrong"
              color="primaryDark"
              style={layout.shrink}
            >
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.tintDark,
    borderRadius: radius.control,
  },
});
