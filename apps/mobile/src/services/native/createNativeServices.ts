import { getAdapter } from 'axios';
import { fetch } from 'expo/fetch';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform } from 'react-native';

import type { Services } from '../Services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createNativeNetworkService } from './createNativeNetworkService';
import { createNativeNotificationService } from './createNativeNotificationService';
import { createSentryCrashReporter } from './createSentryCrashReporter';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeDocumentService } from './nativeDocumentService';
import { nativeHapticsService } from './nativeHapticsService';
import { nativeLocationService } from './nativeLocationService';
import { NativeMapView } from './NativeMapView';
import { nativePhotoService } from './nativePhotoService';
import { nativeSecureStoreService } from './nativeSecureStoreService';
import { nativeSharingService } from './nativeSharingService';
import { readBuildConfig } from './readBuildConfig';

export function createNativeServices(): Services {
  const { apiUrl, appVersion, sentryDsn, easProjectId } = readBuildConfig();

  return {
    crashReporter: createSentryCrashReporter(sentryDsn),
    config: { apiUrl, appVersion },
    openDatabase: () => openDatabaseAsync('rowrose.db'),
    secureStore: nativeSecureStoreService,
    network: createNativeNetworkService(apiUrl),
    // Only the XHR adapter can upload a file part by its URI.
    httpTransport: { adapter: getAdapter('xhr'), fetchStream: fetch },
    location: nativeLocationService,
    MapView: NativeMapView,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    photos: nativePhotoService,
    documents: nativeDocumentService,
    sharing: nativeSharingService,
    notifications: createNativeNotificationService(easProjectId),
    haptics: nativeHapticsService,
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    linking: { openSettings: () => Linking.openSettings(), openUrl: (url) => Linking.openURL(url) },
    ids: { createId: randomUUID },
  };
}
