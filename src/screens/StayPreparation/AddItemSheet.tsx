import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { createItemNameSchema } from '../../../domain/packingList';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/TextField';
import { useOverlay } from '../../contexts/OverlayContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface AddItemSheetProps {
  itemNames: string[];
  onAdd(name: string): void;
}

export function AddItemSheet({
  itemNames,
  onAdd,
}: AddItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const form = useSchemaForm({
    schema: z.object({ name: createItemNameSchema(itemNames) }),
    initialValues: { name: '' },
    onSubmit: async ({ name }) => onAdd(name),
    onSuccess: closeOverlay,
  });

  return (
    <BottomSheet title={t('stayPreparation.packing.add')}>
      <TextField
        autoFocus
        label={t('stayPreparation.packing.itemLabel')}
        placeholder={t('stayPreparation.packing.itemPlaceholder')}
        value={form.values.name}
        errorMessage={form.getErrorMessage('name')}
        returnKeyType="done"
        onChangeText={text => form.setValue('name', text)}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('common.add')} onPress={form.submitForm} />
    </BottomSheet>
  );
}
