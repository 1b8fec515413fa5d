export interface LinkingService {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
