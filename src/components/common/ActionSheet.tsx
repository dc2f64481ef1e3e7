import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useOverlay } from '../../contexts/OverlayContext';
import { BottomSheet } from './BottomSheet';
import { IconRow } from './IconRow';
import { Touchable } from './Touchable';

export interface SheetAction {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
}

/** A menu, shown with `openOverlay`. It closes on a choice, and the action may open another overlay. */
export function ActionSheet({ title, actions }: ActionSheetProps): ReactNode {
  const { closeOverlay } = useOverlay();
  return (
    <BottomSheet title={title}>
      {actions.map(({ onPress, ...rowProps }) => (
        <Touchable
          key={rowProps.title}
          onPress={() => {
            closeOverlay();
            onPress();
          }}
        >
          <IconRow {...rowProps} />
        </Touchable>
      ))}
    </BottomSheet>
  );
}
