import { useState, type ReactNode } from 'react';

import { AppButton } from '../../components/AppButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { ViewRef } from '../../services/SharingService';
import { useServices } from '../../services/useServices';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import type { Report } from './buildReport';
import { buildSprayRegisterCsv } from './buildSprayRegisterCsv';
import type { ReportText } from './describeReport';
import { buildReportHtml } from './pdf/buildReportHtml';

interface ShareReportButtonProps {
  report: Report;
  text: ReportText;
  captureRef: ViewRef;
}

export function ShareReportButton({ report, text, captureRef }: ShareReportButtonProps): ReactNode {
  const { sharing } = useServices();
  const showError = useErrorSnackbar();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const baseName = `${text.title} ${report.range.from} to ${report.range.to}`;

  function trackSharing(sharingPromise: Promise<void>): void {
    setIsSharing(true);
    sharingPromise.catch(showError).finally(() => setIsSharing(false));
  }

  function sharePdf(): void {
    trackSharing(
      sharing.sharePdf({ html: buildReportHtml(report, text), fileName: `Report ${baseName}.pdf` }),
    );
  }

  function shareImage(): void {
    trackSharing(sharing.shareViewImage({ viewRef: captureRef, fileName: `Report ${baseName}.png` }));
  }

  function shareSprayRegister(): void {
    const csvText = buildSprayRegisterCsv(report.farm, report.treatments);
    trackSharing(sharing.shareCsv({ text: csvText, fileName: `Spray register ${baseName}.csv` }));
  }

  const menuItems: MenuItem[] = [
    {
      title: 'PDF',
      subtitle: 'The full report, ready to print',
      glyph: 'file-document-outline',
      onPress: sharePdf,
    },
    {
      title: 'Image',
      subtitle: 'A picture to send in a message',
      glyph: 'image-outline',
      onPress: shareImage,
    },
    {
      title: 'Spray register',
      subtitle: 'CSV with the fields of EU Regulation 2023/564',
      glyph: 'table',
      onPress: shareSprayRegister,
    },
  ];

  return (
    <>
      <AppButton
        label="Share report"
        glyph="share-variant"
        isLoading={isSharing}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title="Share as"
        items={menuItems}
        onDismiss={() => setIsMenuVisible(false)}
      />
    </>
  );
}
