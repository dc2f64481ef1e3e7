import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { UserIdContext } from '../contexts/UserIdContext';
import { useAppSelector } from '../hooks/useAppStore';
import { useSync } from '../hooks/useSync';
import { selectUserId } from '../redux/selectors';
import { AccountClosedScreen } from '../screens/AccountClosed/AccountClosedScreen';
import { AddReferralScreen } from '../screens/AddReferral/AddReferralScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsersScreen';
import { ChatScreen } from '../screens/Chat/ChatScreen';
import { EditLabelScreen } from '../screens/EditLabel/EditLabelScreen';
import { EditReviewScreen } from '../screens/EditReview/EditReviewScreen';
import { MyReviewsScreen } from '../screens/MyReviews/MyReviewsScreen';
import { NicknameScreen } from '../screens/Nickname/NicknameScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ReferralDetailScreen } from '../screens/ReferralDetail/ReferralDetailScreen';
import { ReferralListScreen } from '../screens/ReferralList/ReferralListScreen';
import { ReviewsScreen } from '../screens/Reviews/ReviewsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShareScreen } from '../screens/Share/ShareScreen';
import { StatisticsScreen } from '../screens/Statistics/StatisticsScreen';
import { StayPreparationScreen } from '../screens/StayPreparation/StayPreparationScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { WriteReviewScreen } from '../screens/WriteReview/WriteReviewScreen';
import { colors } from '../styles/colors';
import type { RouteParams } from './routes';
import { withReferral } from './withReferral';

const Stack = createNativeStackNavigator<RouteParams>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="ReferralList" component={ReferralListScreen} />
    <Stack.Screen name="AddReferral" component={AddReferralScreen} />
    <Stack.Screen
      name="ReferralDetail"
      component={withReferral(ReferralDetailScreen)}
    />
    <Stack.Screen name="EditLabel" component={withReferral(EditLabelScreen)} />
    <Stack.Screen
      name="Statistics"
      component={withReferral(StatisticsScreen)}
    />
    <Stack.Screen name="Share" component={withReferral(ShareScreen)} />
    <Stack.Screen
      name="StayPreparation"
      component={withReferral(StayPreparationScreen)}
    />
    <Stack.Screen name="Chat" component={withReferral(ChatScreen)} />
    <Stack.Screen name="Reviews" component={withReferral(ReviewsScreen)} />
    <Stack.Screen
      name="WriteReview"
      component={withReferral(WriteReviewScreen)}
    />
    <Stack.Screen name="EditReview" component={EditReviewScreen} />
    <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Nickname" component={NicknameScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </>
);

export function RootNavigator(): ReactNode {
  const { splashScreen } = useServices();
  const userId = useAppSelector(selectUserId);
  const isActive = useAppSelector(
    state => state.session.accountStatus === 'active',
  );
  useSync();

  return (
    <UserIdContext value={userId}>
      <NavigationContainer theme={THEME} onReady={() => splashScreen.hide()}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {userId === null && (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
          )}
          {userId !== null && isActive && ACCOUNT_SCREENS}
          {userId !== null && !isActive && (
            <Stack.Screen
              name="AccountClosed"
              component={AccountClosedScreen}
            />
          )}
          {/* The key closes this screen together with the group that it was opened from. */}
          <Stack.Screen
            name="Privacy"
            component={PrivacyScreen}
            navigationKey={`${userId}/${isActive}`}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </UserIdContext>
  );
}
