import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {KindergartenType} from '@naranhi/core/api/kindergarten';

export type TabRoutes = {
  Search: undefined;
  Compare: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddressEntry: undefined;
  /** `name`, `type` and `distanceM` fill the header until the record arrives. */
  Detail: {id: string; name: string; type: KindergartenType; distanceM?: number};
  Browser: {url: string};
  Saved: undefined;
  Feedback: undefined;
  DataCredits: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
