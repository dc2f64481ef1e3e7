import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { IconRow, type IconRowProps } from './IconRow';
import { Touchable } from './Touchable';

interface NavigationRowProps extends Omit<IconRowProps, 'accessory'> {
  onPress(): void;
}

export function NavigationRow({
  onPress,
  ...rowProps
}: NavigationRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <IconRow
        {...rowProps}
        accessory={<Icon icon={ChevronRight} color="textSecondary" />}
      />
    </Touchable>
  );
}
