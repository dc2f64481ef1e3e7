import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isInterrupted } from '../../../domain/checkPolicy';
import type { InsurerStatus } from '../../../domain/referral';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { STATUS_APPEARANCE } from '../../components/referral/statusAppearance';
import { colors, tones } from '../../styles/colors';
import { iconSize, radius, spacing } from '../../styles/spacing';

const CIRCLE_SIZE = 28;

function getSteps(status: InsurerStatus): InsurerStatus[] {
  switch (status) {
    case 'rejected':
      return ['registered', 'medicalReview', status];
    case 'returned':
    case 'completed':
      return ['registered', 'medicalReview', 'queued', status];
    default:
      return ['registered', 'medicalReview', 'queued', 'assigned'];
  }
}

interface StepCircleProps {
  step: InsurerStatus;
  isPassed: boolean;
  isCurrent: boolean;
}

function StepCircle({ step, isPassed, isCurrent }: StepCircleProps): ReactNode {
  if (isInterrupted(step)) {
    const { icon, tone } = STATUS_APPEARANCE[step];
    return (
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[tones[tone].foreground] },
        ]}
      >
        <Icon icon={icon} color="textOnDark" size={iconSize.small} />
      </View>
    );
  }
  if (isPassed || step === 'completed') {
    return (
      <View style={[styles.circle, styles.reached]}>
        <Icon icon={Check} color="textOnDark" size={iconSize.small} />
      </View>
    );
  }
  return (
    <View style={[styles.circle, styles.ring, isCurrent && styles.currentRing]}>
      {isCurrent && <View style={[styles.dot, styles.reached]} />}
    </View>
  );
}

interface ProgressStepsProps {
  status: InsurerStatus;
}

export function ProgressSteps({ status }: ProgressStepsProps): ReactNode {
  const { t } = useTranslation();
  const steps = getSteps(status);
  const currentIndex = steps.indexOf(status);
  const currentColor = isInterrupted(status)
    ? tones[STATUS_APPEARANCE[status].tone].foreground
    : 'primaryDark';
  const summary = t('steps.summary', {
    number: currentIndex + 1,
    total: steps.length,
    name: t(`status.${status}`),
  });

  return (
    <View accessible aria-label={summary} style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.track}>
            <View
              style={[
                styles.line,
                index <= currentIndex && styles.reached,
                index === 0 && styles.invisible,
              ]}
            />
            <StepCircle
              step={step}
              isPassed={index < currentIndex}
              isCurrent={step === status}
            />
            <View
              style={[
                styles.line,
                index < currentIndex && styles.reached,
                index === steps.length - 1 && styles.invisible,
              ]}
            />
          </View>
          <AppText
            variant={step === status ? 'secondaryStrong' : 'secondary'}
            color={step === status ? currentColor : 'textSecondary'}
            align="center"
            style={styles.label}
          >
            {t(`steps.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  step: { flexGrow: 1, minWidth: '22%', gap: 2 },
  track: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.tintDark },
  reached: { backgroundColor: colors.primary },
  invisible: { opacity: 0 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  ring: { borderWidth: 2, borderColor: colors.tintDark },
  currentRing: { borderColor: colors.primary },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radius.round },
  label: { paddingHorizontal: 2 },
});
