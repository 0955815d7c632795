import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = { Path: undefined; Editor: undefined; Journey: undefined };

/** What finishing an item earned beyond its XP. */
export type Milestone = { type: 'challenge' } | { type: 'unit' } | { type: 'level'; level: number };

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Unit: { unitId: string };
  Lesson: { itemId: string; blockIndex?: number };
  Exercise: { itemId: string };
  Quiz: { itemId: string };
  Challenge: { itemId: string };
  Celebration: { itemId: string; milestones: [Milestone, ...Milestone[]] };
  Search: undefined;
  TryIt: { exampleId: string };
  Snippets: undefined;
  SignIn: undefined;
  Settings: undefined;
  Certificate: undefined;
  Premium: undefined;
  Licenses: undefined;
  Privacy: undefined;
};

export const ITEM_ROUTES = {
  lesson: 'Lesson',
  exercise: 'Exercise',
  quiz: 'Quiz',
  challenge: 'Challenge',
} as const;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
