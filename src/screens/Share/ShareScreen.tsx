import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import type { ReferralScreenProps } from '../../routes/withReferral';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import { createCardContent, describeCardContent } from './cardContent';
import { CARD_HEIGHT, CARD_WIDTH } from './cardSize';
import { ShareCard } from './ShareCard';
import { useCardSharing } from './useCardSharing';

export function ShareScreen({
  referral,
  readings,
}: ReferralScreenProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { cardRef, isBusy, hasFailed, shareCard } = useCardSharing();
  const content = createCardContent(referral, readings, t, formatter);
  const isLabelHidden = content.label !== referral.label;
  useAnnouncement(hasFailed ? t('share.failed') : undefined);

  const footer = (
    <>
      {hasFailed && (
        <Notice tone="danger" icon={CircleAlert} message={t('share.failed')} />
      )}
      <Button
        icon={Share2}
        label={hasFailed ? t('common.tryAgain') : t('share.action')}
        isBusy={isBusy}
        onPress={shareCard}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('share.title')} />} footer={footer}>
      <ScrollContent>
        <View style={styles.content}>
          {/* The frame rounds the corners, so that the captured view stays an opaque rectangle. */}
          <View
            accessible
            role="img"
            aria-label={describeCardContent(content, t)}
            style={styles.frame}
          >
            <View ref={cardRef} collapsable={false} style={styles.card}>
              <ShareCard content={content} />
            </View>
          </View>
          <Notice
            icon={ShieldCheck}
            message={
              isLabelHidden
                ? t('share.hiddenLabelNote')
                : t('share.privacyNote')
            }
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  frame: {
    overflow: 'hidden',
    borderRadius: radius.dialog,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  card: {
    width: '100%',
    aspectRatio: CARD_WIDTH / CARD_HEIGHT,
    backgroundColor: colors.surface,
  },
});
