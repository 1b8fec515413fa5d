import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;

/** Opens the system share sheet. `fileName` includes the extension; unsafe characters are replaced. */
export interface SharingService {
  sharePdf(options: { html: string; fileName: string }): Promise<void>;
  /** Captures the view as a PNG. The view needs `collapsable={false}` and a background colour. */
  shareViewImage(options: { viewRef: ViewRef; fileName: string }): Promise<void>;
  shareCsv(options: { text: string; fileName: string }): Promise<void>;
}
