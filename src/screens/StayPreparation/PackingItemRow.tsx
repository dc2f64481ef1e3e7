import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { IconButton } from '../../components/common/IconButton';
import { OptionRow } from '../../components/common/OptionRow';
import { useOverlay } from '../../contexts/OverlayContext';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import type { PackingItem } from './usePackingList';

interface PackingItemRowProps {
  item: PackingItem;
  onToggle(): void;
  onRemove(): void;
}

export function PackingItemRow({
  item: { name, isCustom, isPacked },
  onToggle,
  onRemove,
}: PackingItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();

  function confirmRemoval(): void {
    openOverlay(
      <ConfirmDialog
        title={t('stayPreparation.packing.removeTitle')}
        message={t('stayPreparation.packing.removeMessage', { name })}
        confirmLabel={t('stayPreparation.packing.remove')}
        onConfirm={onRemove}
      />,
    );
  }

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <OptionRow
          role="checkbox"
          label={name}
          isChecked={isPacked}
          onPress={onToggle}
        />
      </View>
      {isCustom && (
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            label={t('stayPreparation.packing.removeItem', { name })}
            onPress={confirmRemoval}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  removeButton: { marginRight: -spacing.md },
});
