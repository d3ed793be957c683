import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  FirstLaunch: undefined;
  Scan: undefined;
  Paywall: undefined;
  History: undefined;
  ScanDetail: { scanId: string };
  Incidents: undefined;
  /** `incidentId` edits an incident; `scanId` links a new one to a scan. */
  IncidentForm: { incidentId?: string; scanId?: string };
  Settings: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
