import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSignInPrompt } from '../components/account/useSignInPrompt';
import { CelebrationScreen } from '../screens/Celebration/CelebrationScreen';
import { CertificateScreen } from '../screens/Certificate/CertificateScreen';
import { ChallengeScreen } from '../screens/Challenge/ChallengeScreen';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { TryItScreen } from '../screens/Editor/TryItScreen';
import { ExerciseScreen } from '../screens/Exercise/ExerciseScreen';
import { JourneyScreen } from '../screens/Journey/JourneyScreen';
import { LessonScreen } from '../screens/Lesson/LessonScreen';
import { PathScreen } from '../screens/Path/PathScreen';
import { PremiumScreen } from '../screens/Premium/PremiumScreen';
import { QuizScreen } from '../screens/Quiz/QuizScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { LicensesScreen } from '../screens/Settings/LicensesScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SnippetsScreen } from '../screens/Snippets/SnippetsScreen';
import { UnitScreen } from '../screens/Unit/UnitScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { useLearnerStore } from '../state/learnerStore';
import type { StackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs() {
  useSignInPrompt();
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Path" component={PathScreen} />
      <Tab.Screen name="Editor" component={EditorScreen} />
      <Tab.Screen name="Journey" component={JourneyScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const hasStarted = useLearnerStore(state => state.hasStarted);
  return (
    // The full-screen back gesture, the default since iOS 26, conflicts with horizontal scrolling.
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        animationTypeForReplace: 'push',
      }}
    >
      {hasStarted ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Unit" component={UnitScreen} />
          <Stack.Screen name="Lesson" component={LessonScreen} />
          <Stack.Screen name="Exercise" component={ExerciseScreen} />
          <Stack.Screen name="Quiz" component={QuizScreen} />
          <Stack.Screen name="Challenge" component={ChallengeScreen} />
          <Stack.Screen
            name="Celebration"
            component={CelebrationScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="TryIt" component={TryItScreen} />
          <Stack.Screen name="Snippets" component={SnippetsScreen} />
          <Stack.Screen name="Certificate" component={CertificateScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen
            name="Premium"
            component={PremiumScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        navigationKey={hasStarted ? 'learner' : 'visitor'}
      />
    </Stack.Navigator>
  );
}
