import { useRoute, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Feature } from '../../data/api';
import type { IconName } from '../components/common';
import type { AccountParams } from './routes/accountRoutes';
import type { AssistantParams } from './routes/assistantRoutes';
import type { DashboardParams, DashboardTabParams } from './routes/dashboardRoutes';
import type { LinkParams } from './routes/linkRoutes';
import type { ProgrammeParams } from './routes/programmeRoutes';
import type { ToolkitParams, ToolkitTabParams } from './routes/toolkitRoutes';

export type TabParamList = DashboardTabParams &
  ToolkitTabParams & { Home: undefined; Links: undefined; Network: undefined };

export type RootStackParamList = AccountParams &
  AssistantParams &
  DashboardParams &
  LinkParams &
  ProgrammeParams &
  ToolkitParams & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    AccountLoading: undefined;
    Onboarding: undefined;
    RiskDisclosure: undefined;
  };

/** A route with `features` exists only while at least one of them is enabled. */
interface Route<Name> {
  name: Name;
  component: ComponentType;
  features?: Feature[];
}

export type StackRoute = Route<keyof RootStackParamList>;
export type TabRoute = Route<keyof TabParamList> & { icon: IconName };

export const filterRoutes = <Item extends Route<string>>(
  routes: Item[],
  enabledFeatures: Feature[],
): Item[] =>
  routes.filter(
    route => route.features?.some(feature => enabledFeatures.includes(feature)) ?? true,
  );

type AllParams = RootStackParamList & TabParamList;

export const useRouteParams = <Name extends keyof AllParams>(): AllParams[Name] =>
  useRoute<RouteProp<AllParams, Name>>().params as AllParams[Name];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
