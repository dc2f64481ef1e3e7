import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { REQUIRED_ITEM_IDS } from '../../../domain/packingList';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  addCustomItem,
  removeCustomItem,
  selectStayPlan,
  togglePackedItem,
} from '../../redux/slices/stayPlansSlice';

export interface PackingItem {
  id: string;
  name: string;
  isCustom: boolean;
  isPacked: boolean;
}

interface PackingList {
  items: PackingItem[];
  toggleItem(itemId: string): void;
  addItem(name: string): void;
  removeItem(itemId: string): void;
}

export function usePackingList(referralId: string): PackingList {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(state => selectStayPlan(state, referralId));
  const requiredItems = REQUIRED_ITEM_IDS.map(id => ({
    id,
    name: t(`stayPreparation.packing.requiredItems.${id}`),
    isCustom: false,
  }));
  const customItems = plan.customItems.map(item => ({
    ...item,
    isCustom: true,
  }));

  return {
    items: [...requiredItems, ...customItems].map(item => ({
      ...item,
      isPacked: plan.packedItemIds.includes(item.id),
    })),
    toggleItem: itemId => dispatch(togglePackedItem({ referralId, itemId })),
    addItem: name =>
      dispatch(addCustomItem({ referralId, itemId: nanoid(), name })),
    removeItem: itemId => dispatch(removeCustomItem({ referralId, itemId })),
  };
}
