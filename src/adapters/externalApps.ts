import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

/** Hands a link, a text or a file to another app. */
export interface ExternalApps {
  /** Opens the app that handles `url`. Rejects when none is installed. */
  openUrl(url: string): Promise<unknown>;
  /** Opens a web page in the in-app browser. */
  openWebPage(url: string): Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<unknown>;
  /** Resolves to false when the user dismisses the share sheet, which only iOS reports. */
  shareText(message: string): Promise<boolean>;
  shareFile(uri: string, mimeType: string): Promise<unknown>;
}

export const deviceExternalApps: ExternalApps = {
  openUrl: openURL,
  openWebPage: openBrowserAsync,
  openSystemSettings: openSettings,
  shareText: async (message) => (await Share.share({ message })).action === Share.sharedAction,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
