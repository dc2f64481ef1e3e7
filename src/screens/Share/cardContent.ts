import type { TFunction } from 'i18next';
import { calculateEstimate } from '../../../domain/estimate';
import { calculatePositionChange } from '../../../domain/positionChange';
import { getPublicLabel } from '../../../domain/publicLabel';
import type { Reading } from '../../../domain/reading';
import type { InsurerStatus, Referral } from '../../../domain/referral';
import { hasStay } from '../../../domain/stay';
import { getActivePosition } from '../../../domain/waiting';
import type { Formatter } from '../../utils/formatter';
import { toLocalDate } from '../../utils/localDate';
import {
  describeAdvance,
  describeChangePeriod,
  describeEstimatedDate,
  getAdvanceDirection,
} from '../../utils/queueDescription';
import {
  describeFacility,
  describeStayDates,
} from '../../utils/stayDescription';

interface CardFigure {
  value: string;
  caption: string;
}

export interface ChangeFigure extends CardFigure {
  /** Null when the position has not changed. */
  direction: 'forward' | 'back' | null;
  accessibilityValue: string;
}

export interface QueueBody {
  kind: 'queue';
  headline: CardFigure;
  change: ChangeFigure | null;
  estimate: CardFigure;
}

interface SummaryBody {
  kind: 'summary';
  /** The stay dates, when they are known. */
  headline: CardFigure | null;
  /** The facility, or else the meaning of the status. */
  summary: string;
}

/** Everything that the card receives. It never holds the referral number or the birth date. */
export interface CardContent {
  label: string;
  status: InsurerStatus;
  body: QueueBody | SummaryBody;
  footnote: string | null;
}

function createChangeFigure(
  readings: Reading[],
  t: TFunction,
  formatter: Formatter,
): ChangeFigure | null {
  const change = calculatePositionChange(readings);
  if (change === null) {
    return null;
  }
  const direction = getAdvanceDirection(change.advance);
  const accessibilityValue = describeAdvance(change.advance, t);
  return {
    direction,
    value:
      direction === null
        ? accessibilityValue
        : t(`advance.${direction}`, { count: Math.abs(change.advance) }),
    accessibilityValue,
    caption: describeChangePeriod(change, t, formatter),
  };
}

function createBody(
  referral: Referral,
  readings: Reading[],
  t: TFunction,
  formatter: Formatter,
): CardContent['body'] {
  const queuePosition = getActivePosition(referral);
  if (queuePosition !== null) {
    return {
      kind: 'queue',
      headline: {
        value: String(queuePosition),
        caption: t('share.positionCaption'),
      },
      change: createChangeFigure(readings, t, formatter),
      estimate: {
        value: describeEstimatedDate(calculateEstimate(readings), t, formatter),
        caption: t('share.estimateCaption'),
      },
    };
  }
  const statusSummary = t(`statusSummary.${referral.status}`);
  if (!hasStay(referral)) {
    return { kind: 'summary', headline: null, summary: statusSummary };
  }
  const dates = describeStayDates(referral, t, formatter);
  return {
    kind: 'summary',
    headline:
      dates === null ? null : { value: dates, caption: t('share.stayCaption') },
    summary: describeFacility(referral) ?? statusSummary,
  };
}

export function createCardContent(
  referral: Referral,
  readings: Reading[],
  t: TFunction,
  formatter: Formatter,
): CardContent {
  const { status, lastCheckedAt } = referral;
  // `completed` is set without a check, so its `lastCheckedAt` can precede the stay.
  const hasCheckDate = lastCheckedAt !== null && status !== 'completed';
  return {
    label: getPublicLabel(referral) ?? t('referral.genericLabel'),
    status,
    body: createBody(referral, readings, t, formatter),
    footnote: hasCheckDate
      ? t('share.checkDate', {
          date: formatter.formatLongDate(toLocalDate(lastCheckedAt)),
        })
      : null,
  };
}

/** Returns the card's text alternative. */
export function describeCardContent(
  { label, status, body, footnote }: CardContent,
  t: TFunction,
): string {
  const { headline } = body;
  const details =
    body.kind === 'queue'
      ? [
          body.change &&
            `${body.change.accessibilityValue} ${body.change.caption}`,
          `${body.estimate.caption}: ${body.estimate.value}`,
        ]
      : [body.summary];
  return [
    label,
    t(`status.${status}`),
    headline && `${headline.caption}: ${headline.value}`,
    ...details,
    footnote,
  ]
    .filter(part => part !== null)
    .join('; ');
}
