import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import {
  ADVANCE_APPEARANCE,
  ARROW_SIZE,
} from '../../components/referral/AdvanceValue';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import type { ChangeFigure, QueueBody } from './cardContent';
import { CardText } from './CardText';
import { estimateTextWidth } from './textLayout';

const CHANGE_COLUMN = { centerX: 88, width: 136 };
const ESTIMATE_COLUMN = { centerX: 254, width: 172 };
const ARROW_WIDTH = ARROW_SIZE + spacing.xs;

const VALUE_PROPS = {
  centerY: 305,
  height: 40,
  maxFontSize: 22,
  weight: 'semiBold',
} as const;
const CAPTION_PROPS = {
  centerY: 337,
  maxFontSize: 15,
  color: 'textSecondary',
} as const;

interface ChangeValueProps {
  change: ChangeFigure;
}

function ChangeValue({ change }: ChangeValueProps): ReactNode {
  const { direction, value } = change;
  if (direction === null) {
    return (
      <CardText {...VALUE_PROPS} {...CHANGE_COLUMN} text={value} color="text" />
    );
  }
  const { color, arrowPath } = ADVANCE_APPEARANCE[direction];
  const textWidth = estimateTextWidth(value, VALUE_PROPS.maxFontSize);
  const arrowX = CHANGE_COLUMN.centerX - (ARROW_WIDTH + textWidth) / 2;
  const arrowY = VALUE_PROPS.centerY - ARROW_SIZE / 2;
  return (
    <>
      <Path
        d={arrowPath}
        transform={`translate(${arrowX} ${arrowY})`}
        fill={colors[color]}
      />
      <CardText
        {...VALUE_PROPS}
        text={value}
        centerX={CHANGE_COLUMN.centerX + ARROW_WIDTH / 2}
        width={CHANGE_COLUMN.width - ARROW_WIDTH}
        color={color}
      />
    </>
  );
}

interface QueueFiguresProps {
  body: QueueBody;
}

/** The change and the estimate side by side, or the estimate alone across the card. */
export function QueueFigures({ body }: QueueFiguresProps): ReactNode {
  const { change, estimate } = body;
  const estimateColumn = change === null ? {} : ESTIMATE_COLUMN;
  return (
    <>
      {change !== null && (
        <>
          <ChangeValue change={change} />
          <CardText
            {...CAPTION_PROPS}
            {...CHANGE_COLUMN}
            text={change.caption}
          />
        </>
      )}
      <CardText
        {...VALUE_PROPS}
        {...estimateColumn}
        text={estimate.value}
        color="text"
      />
      <CardText
        {...CAPTION_PROPS}
        {...estimateColumn}
        text={estimate.caption}
      />
    </>
  );
}
