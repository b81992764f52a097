import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const TAB_NAMES = ['dashboard', 'sessions', 'trends', 'records', 'settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export type RootStackParams = {
  Tabs: { tab: TabName };
  Day: { date: string };
  SessionDetail: { sessionId: string };
  ShareCard: { sessionId: string };
  Language: undefined;
  Counting: undefined;
  Privacy: undefined;
  Report: { sessionId: string | null };
};

export type ScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, RouteName>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
