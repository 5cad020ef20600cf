import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useThemeColors } from '../hooks/useThemeColors';
import AugmentScanScreen from '../screens/AugmentScanScreen';
import ConfirmChampionsScreen from '../screens/ConfirmChampionsScreen';
import EditChampionsScreen from '../screens/EditChampionsScreen';
import EndMatchScreen from '../screens/EndMatchScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import LoadingScanScreen from '../screens/LoadingScanScreen';
import ManualOfferScreen from '../screens/ManualOfferScreen';
import MatchDetailScreen from '../screens/MatchDetailScreen';
import MatchHubScreen from '../screens/MatchHubScreen';
import PickResultScreen from '../screens/PickResultScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { ROUTES } from './routes';
import { withActiveMatch } from './withActiveMatch';
import { withMatch } from './withMatch';

const Stack = createNativeStackNavigator();

const SCREENS = {
  [ROUTES.home]: HomeScreen,
  [ROUTES.loadingScan]: LoadingScanScreen,
  [ROUTES.confirmChampions]: ConfirmChampionsScreen,
  [ROUTES.matchHub]: withActiveMatch(MatchHubScreen),
  [ROUTES.editChampions]: withMatch(EditChampionsScreen),
  [ROUTES.augmentScan]: withMatch(AugmentScanScreen),
  [ROUTES.manualOffer]: withMatch(ManualOfferScreen),
  [ROUTES.pickResult]: withMatch(PickResultScreen),
  [ROUTES.endMatch]: withMatch(EndMatchScreen),
  [ROUTES.history]: HistoryScreen,
  [ROUTES.matchDetail]: withMatch(MatchDetailScreen),
  [ROUTES.settings]: SettingsScreen,
};

const RootNavigator = () => {
  const { background } = useThemeColors();
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack.Navigator initialRouteName={ROUTES.home} screenOptions={{ headerShown: false, title: 'Snappick' }}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
