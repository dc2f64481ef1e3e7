import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Review } from '../../domain/review';

export interface ReferralParams {
  referralId: string;
}

export type RouteParams = {
  Welcome: undefined;
  AccountClosed: undefined;
  ReferralList: undefined;
  AddReferral: { draftId: string } | undefined;
  ReferralDetail: ReferralParams;
  EditLabel: ReferralParams;
  Statistics: ReferralParams;
  Share: ReferralParams;
  StayPreparation: ReferralParams;
  Chat: ReferralParams;
  Reviews: ReferralParams;
  WriteReview: ReferralParams;
  EditReview: { review: Review };
  MyReviews: undefined;
  Settings: undefined;
  Nickname: undefined;
  BlockedUsers: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
