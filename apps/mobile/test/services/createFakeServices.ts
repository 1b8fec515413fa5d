import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';

import type { HapticFeedback } from '../../src/services/HapticsService';
import type { HttpTransport } from '../../src/services/HttpTransport';
import type { Services } from '../../src/services/Services';
import { createFakeDocumentService } from './createFakeDocumentService';
import { createFakeLocationService } from './createFakeLocationService';
import { createFakeNetworkService } from './createFakeNetworkService';
import { createFakeNotificationService } from './createFakeNotificationService';
import { createFakePhotoService } from './createFakePhotoService';
import { createFakeSecureStoreService } from './createFakeSecureStoreService';
import { createFakeSharingService } from './createFakeSharingService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { openNodeDatabase } from './openNodeDatabase';

const unreachableTransport: HttpTransport = {
  adapter: (config) => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  fetchStream: () => Promise.reject(new TypeError('Network request failed')),
};

function createDefaultFakes() {
  const playedFeedback: HapticFeedback[] = [];
  const copiedTexts: string[] = [];
  const openedUrls: string[] = [];
  const reportedErrors: unknown[] = [];

  return {
    config: { apiUrl: 'https://api.rowrose.test', appVersion: '1.0.0' },
    openDatabase: async () => openNodeDatabase(),
    secureStore: createFakeSecureStoreService(),
    network: createFakeNetworkService(),
    httpTransport: unreachableTransport,
    location: createFakeLocationService(),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    photos: createFakePhotoService(),
    documents: createFakeDocumentService(),
    sharing: createFakeSharingService(),
    notifications: createFakeNotificationService(),
    haptics: {
      playedFeedback,
      playFeedback: (feedback: HapticFeedback) => void playedFeedback.push(feedback),
    },
    clipboard: { copiedTexts, copyText: async (text: string) => void copiedTexts.push(text) },
    linking: {
      openedUrls,
      openSettings: async () => void openedUrls.push('app-settings:'),
      openUrl: async (url: string) => void openedUrls.push(url),
    },
    ids: { createId: (): string => randomUUID() },
    crashReporter: { reportedErrors, reportError: (error: unknown) => void reportedErrors.push(error) },
  };
}

export type FakeServices = ReturnType<typeof createDefaultFakes>;

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultFakes(), ...overrides } satisfies Services;
}
