import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect, Text } from 'react-native-svg';
import type { InsurerStatus } from '../../../domain/referral';
import { LOGO_VIEW_BOX_SIZE, LogoShape } from '../../components/common/Logo';
import { STATUS_APPEARANCE } from '../../components/referral/statusAppearance';
import { colors, tones } from '../../styles/colors';
import { iconSize, radius, spacing } from '../../styles/spacing';
import { fontFamilies } from '../../styles/typography';
import { CARD_CONTENT_WIDTH, CARD_PADDING } from './cardSize';
import { CardText } from './CardText';
import { estimateTextWidth } from './textLayout';

const HEADER_HEIGHT = 28;
const CHIP_FONT_SIZE = 15;
const CHIP_TEXT_X = spacing.sm + iconSize.small + spacing.xs;

interface CardHeaderProps {
  status: InsurerStatus;
}

/** The logo, the app's name and the status chip. */
export function CardHeader({ status }: CardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { icon: StatusIcon, tone } = STATUS_APPEARANCE[status];
  const { foreground, background } = tones[tone];
  const statusName = t(`status.${status}`);
  const textWidth = estimateTextWidth(statusName, CHIP_FONT_SIZE);
  const chipWidth = CHIP_TEXT_X + textWidth + spacing.sm;
  const chipX = CARD_CONTENT_WIDTH - chipWidth;

  return (
    <G transform={`translate(${CARD_PADDING} ${CARD_PADDING})`}>
      <G transform={`scale(${HEADER_HEIGHT / LOGO_VIEW_BOX_SIZE})`}>
        <LogoShape dropColor="surface" waveColor="primaryDark" />
      </G>
      <Text
        x={HEADER_HEIGHT + spacing.xs}
        y={22}
        fontFamily={fontFamilies.semiBold}
        fontSize={20}
        fill={colors.textOnDark}
      >
        {t('common.appName')}
      </Text>
      <G transform={`translate(${chipX} 0)`}>
        <Rect
          width={chipWidth}
          height={HEADER_HEIGHT}
          rx={radius.chip}
          fill={colors[background]}
        />
        <G
          transform={`translate(${spacing.sm} ${(HEADER_HEIGHT - iconSize.small) / 2})`}
        >
          <StatusIcon size={iconSize.small} color={colors[foreground]} />
        </G>
        <CardText
          text={statusName}
          centerX={CHIP_TEXT_X + textWidth / 2}
          centerY={HEADER_HEIGHT / 2}
          maxFontSize={CHIP_FONT_SIZE}
          weight="semiBold"
          color={foreground}
        />
      </G>
    </G>
  );
}
