import { getAdapter } from 'axios';
import { openDatabaseAsync } from 'expo-sqlite';

import { version as appVersion } from '../../package.json';
import type { Services } from '../../src/services/Services';
import type { SqlDatabase } from '../../src/services/SqlDatabase';
import { createPreviewPhotoService } from './createPreviewPhotoService';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewDocumentService } from './previewDocumentService';
import { previewLocationService } from './previewLocationService';
import { PreviewMapView } from './PreviewMapView';
import { previewNetworkService } from './previewNetworkService';
import { previewNotificationService } from './previewNotificationService';
import { previewSharingService } from './previewSharingService';

async function openPreviewDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('rowrose-preview.db');
  // Page reads from browser storage are far slower than a phone's, so up to 64 MiB stay in memory.
  await database.execAsync('PRAGMA cache_size = -65536');
  return database;
}

export function createPreviewServices({ apiUrl }: { apiUrl: string }): Services {
  return {
    config: { apiUrl, appVersion },
    openDatabase: openPreviewDatabase,
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    network: previewNetworkService,
    httpTransport: { adapter: getAdapter('xhr'), fetchStream: (url, request) => fetch(url, request) },
    location: previewLocationService,
    MapView: PreviewMapView,
    DateTimePicker: PreviewDateTimePicker,
    photos: createPreviewPhotoService(),
    documents: previewDocumentService,
    sharing: previewSharingService,
    notifications: previewNotificationService,
    haptics: { playFeedback: () => undefined },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    linking: {
      openSettings: async () => window.alert('On a phone, this opens the system settings for RowRose.'),
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    },
    ids: { createId: () => crypto.randomUUID() },
    crashReporter: { reportError: (error) => window.reportError(error) },
  };
}
