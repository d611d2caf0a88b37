import type { NavigatorScreenParams } from '@react-navigation/native';

export interface ServerParams {
  serverId: string;
}

export interface SessionParams extends ServerParams {
  sessionId: string;
}

export interface NoteParams extends ServerParams {
  noteId: string;
}

export type TabParamList = {
  SessionList: undefined;
  Notes: undefined;
  Usage: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  ServerSetup: undefined;
  AddServer: { pairingLink?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `scheduleId`, the form edits that schedule. */
  Launch: { serverId?: string; scheduleId?: string; isScheduled?: boolean } | undefined;
  RepoSettings: ServerParams & { repo: string };
  Schedules: undefined;
  SessionSearch: undefined;
  /** `requestId` selects the pending permission request or question to show first. */
  Session: SessionParams & { requestId?: string };
  Result: SessionParams;
  Terminal: ServerParams & { sessionId?: string };
  Note: NoteParams;
  ServerSettings: ServerParams;
  EditServer: ServerParams;
  PairedDevices: ServerParams;
  AllowRules: ServerParams;
  ModelPrices: ServerParams;
};

declare global {
  // React Navigation types `useNavigation` through this global namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
