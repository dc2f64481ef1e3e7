import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRoomId } from '../../../domain/chat';
import type { Referral } from '../../../domain/referral';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { iconSize, spacing } from '../../styles/spacing';

const TILE_ICONS = {
  Chat: MessagesSquare,
  Reviews: Star,
  Statistics: ChartLine,
  Share: Share2,
};

interface ActionTileProps {
  routeName: keyof typeof TILE_ICONS;
  referralId: string;
}

function ActionTile({ routeName, referralId }: ActionTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      style={styles.tile}
      onPress={() => navigation.navigate(routeName, { referralId })}
    >
      <Icon icon={TILE_ICONS[routeName]} size={iconSize.large} />
      <AppText variant="secondaryStrong" color="primaryDark">
        {t(`referralDetail.tiles.${routeName}`)}
      </AppText>
    </Card>
  );
}

interface ActionTilesProps {
  referral: Referral;
}

/** The tiles wrap in pairs, so that a narrow screen shows two rows of two. */
export function ActionTiles({ referral }: ActionTilesProps): ReactNode {
  return (
    <View style={styles.row}>
      {referral.facilityId !== null && (
        <View style={[styles.row, styles.pair]}>
          {getRoomId(referral) !== null && (
            <ActionTile routeName="Chat" referralId={referral.id} />
          )}
          <ActionTile routeName="Reviews" referralId={referral.id} />
        </View>
      )}
      <View style={[styles.row, styles.pair]}>
        <ActionTile routeName="Statistics" referralId={referral.id} />
        <ActionTile routeName="Share" referralId={referral.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexGrow: 1, flexShrink: 1 },
  tile: {
    flexGrow: 1,
    minWidth: 82,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
