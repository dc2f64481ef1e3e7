import {
  type RouteProp,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import type { ReferralEntry } from '../redux/slices/deviceCopySlice';
import type { ReferralParams } from './routes';

export type ReferralScreenProps = Pick<
  ReferralEntry,
  'referral' | 'readings' | 'change'
>;

/** Passes the route's referral to `ReferralScreen`, and returns to the list once it is deleted. */
export function withReferral(
  ReferralScreen: ComponentType<ReferralScreenProps>,
): ComponentType {
  return function ReferralRoute(): ReactNode {
    const navigation = useNavigation();
    const { referralId } =
      useRoute<RouteProp<Record<string, ReferralParams>>>().params;
    const entry = useAppSelector(state => state.deviceCopy.entries[referralId]);
    const isDeleted = entry === undefined;

    useEffect(() => {
      if (isDeleted) {
        navigation.dispatch(StackActions.popTo('ReferralList'));
      }
    }, [isDeleted, navigation]);

    return (
      entry && (
        <ReferralScreen
          key={referralId}
          referral={entry.referral}
          readings={entry.readings}
          change={entry.change}
        />
      )
    );
  };
}
