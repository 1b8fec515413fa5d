import type { ComponentType } from 'react';

import type { AppConfig } from './AppConfig';
import type { ClipboardService } from './ClipboardService';
import type { CrashReporter } from './CrashReporter';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { DocumentService } from './DocumentService';
import type { HapticsService } from './HapticsService';
import type { HttpTransport } from './HttpTransport';
import type { IdService } from './IdService';
import type { LinkingService } from './LinkingService';
import type { LocationService } from './LocationService';
import type { MapViewProps } from './MapViewProps';
import type { NetworkService } from './NetworkService';
import type { NotificationService } from './NotificationService';
import type { PhotoService } from './PhotoService';
import type { SecureStoreService } from './SecureStoreService';
import type { SharingService } from './SharingService';
import type { SqlDatabase } from './SqlDatabase';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  config: AppConfig;
  openDatabase: () => Promise<SqlDatabase>;
  secureStore: SecureStoreService;
  network: NetworkService;
  httpTransport: HttpTransport;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  photos: PhotoService;
  documents: DocumentService;
  sharing: SharingService;
  notifications: NotificationService;
  haptics: HapticsService;
  clipboard: ClipboardService;
  linking: LinkingService;
  ids: IdService;
  crashReporter: CrashReporter;
}
