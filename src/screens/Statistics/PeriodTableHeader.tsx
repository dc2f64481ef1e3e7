import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { radius } from '../../styles/spacing';
import { tableStyles } from './tableStyles';

const TITLE_PROPS = { variant: 'secondary', color: 'primaryDark' } as const;

interface PeriodTableHeaderProps {
  year: number;
  isCompact: boolean;
}

/** Hidden from screen readers, because each row's label names its year and its values. */
export function PeriodTableHeader({
  year,
  isCompact,
}: PeriodTableHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={[tableStyles.row, tableStyles.columns, styles.header]}>
        <AppText variant="bodyStrong" color="primaryDark" style={layout.fill}>
          {year}
        </AppText>
        {!isCompact && (
          <>
            <AppText {...TITLE_PROPS} style={tableStyles.startColumn}>
              {t('statistics.start')}
            </AppText>
            <AppText {...TITLE_PROPS} style={tableStyles.endColumn}>
              {t('statistics.end')}
            </AppText>
          </>
        )}
        <View style={!isCompact && tableStyles.advanceColumn}>
          <AppText {...TITLE_PROPS}>{t('statistics.advance')}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers the rows that scroll behind the rounded corners while the header is sticky.
  backdrop: { backgroundColor: colors.background },
  header: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.tintDark,
  },
});
