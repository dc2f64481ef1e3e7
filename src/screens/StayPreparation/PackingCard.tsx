import CircleCheck from 'lucide-react-native/icons/circle-check';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { ProportionBar } from '../../components/common/ProportionBar';
import { useOverlay } from '../../contexts/OverlayContext';
import { layout } from '../../styles/layout';
import { AddItemSheet } from './AddItemSheet';
import { ItemSuggestions } from './ItemSuggestions';
import { PackingItemRow } from './PackingItemRow';
import { usePackingList } from './usePackingList';

interface PackingCardProps {
  referralId: string;
}

export function PackingCard({ referralId }: PackingCardProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const { items, toggleItem, addItem, removeItem } = usePackingList(referralId);
  const itemNames = items.map(item => item.name);
  const itemCount = items.length;
  const packedCount = items.filter(item => item.isPacked).length;

  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="heading">
          {t('stayPreparation.packing.title')}
        </AppText>
        <View style={layout.shrink}>
          {packedCount === itemCount ? (
            <Chip
              tone="success"
              icon={CircleCheck}
              label={t('stayPreparation.packing.complete')}
            />
          ) : (
            <Chip
              tone="brand"
              icon={Luggage}
              label={t('stayPreparation.packing.progress', {
                packedCount,
                itemCount,
              })}
            />
          )}
        </View>
      </View>
      <ProportionBar proportion={packedCount / itemCount} />
      <View>
        {items.map(item => (
          <PackingItemRow
            key={item.id}
            item={item}
            onToggle={() => toggleItem(item.id)}
            onRemove={() => removeItem(item.id)}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('stayPreparation.packing.add')}
        onPress={() =>
          openOverlay(<AddItemSheet itemNames={itemNames} onAdd={addItem} />)
        }
      />
      <ItemSuggestions itemNames={itemNames} onAdd={addItem} />
    </Card>
  );
}
