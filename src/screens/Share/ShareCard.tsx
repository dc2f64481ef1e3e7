import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { STATUS_APPEARANCE } from '../../components/referral/statusAppearance';
import { colors } from '../../styles/colors';
import type { CardContent } from './cardContent';
import { CardHeader } from './CardHeader';
import { CARD_CENTER_X, CARD_HEIGHT, CARD_WIDTH } from './cardSize';
import { CardText } from './CardText';
import { QueueFigures } from './QueueFigures';

const BANNER_PATH = `M0 0H${CARD_WIDTH}V270Q${CARD_CENTER_X} 238 0 270z`;
const STATUS_ICON_SIZE = 52;

const HEADLINE_LAYOUTS = {
  queue: { value: { centerY: 166, maxFontSize: 80 }, captionY: 220 },
  summary: { value: { centerY: 166, maxFontSize: 36 }, captionY: 204 },
};

interface ShareCardProps {
  content: CardContent;
}

/** The position or the stay dates, or else the icon of the status. */
function Headline({ content }: ShareCardProps): ReactNode {
  const { kind, headline } = content.body;
  if (headline === null) {
    const StatusIcon = STATUS_APPEARANCE[content.status].icon;
    const iconOffset = -STATUS_ICON_SIZE / 2;
    return (
      <G transform={`translate(${CARD_CENTER_X} 182)`}>
        <Circle r={50} fill={colors.primaryDarker} />
        <G transform={`translate(${iconOffset} ${iconOffset})`}>
          <StatusIcon size={STATUS_ICON_SIZE} color={colors.textOnDark} />
        </G>
      </G>
    );
  }
  const { value, captionY } = HEADLINE_LAYOUTS[kind];
  return (
    <>
      <CardText
        {...value}
        text={headline.value}
        weight="bold"
        color="textOnDark"
      />
      <CardText
        text={headline.caption}
        centerY={captionY}
        maxFontSize={18}
        color="textOnDark"
      />
    </>
  );
}

/** Fills its parent, which must have the card's aspect ratio. */
export function ShareCard({ content }: ShareCardProps): ReactNode {
  const { label, status, body, footnote } = content;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
      // Layout rounds the parent to whole pixels; the default would leave a transparent edge.
      preserveAspectRatio="none"
    >
      <Rect width={CARD_WIDTH} height={CARD_HEIGHT} fill={colors.surface} />
      <Path d={BANNER_PATH} fill={colors.primaryDark} />
      <CardHeader status={status} />
      <CardText
        text={label}
        centerY={94}
        height={46}
        maxFontSize={28}
        weight="bold"
        color="textOnDark"
      />
      <Headline content={content} />
      {body.kind === 'queue' ? (
        <QueueFigures body={body} />
      ) : (
        <CardText
          text={body.summary}
          centerY={footnote === null ? 330 : 320}
          height={76}
          maxFontSize={22}
          weight="semiBold"
          color="text"
        />
      )}
      {footnote !== null && (
        <CardText
          text={footnote}
          centerY={376}
          maxFontSize={14}
          color="textSecondary"
        />
      )}
    </Svg>
  );
}
