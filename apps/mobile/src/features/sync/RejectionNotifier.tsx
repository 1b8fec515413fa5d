import { useEffect, useEffectEvent, useRef } from 'react';

import { useSnackbar } from '../../components/useSnackbar';
import { useFormatters } from '../../formatting/useFormatters';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Rejection } from '../../sync/rejections';
import { useRejections } from '../../sync/useRejections';
import { describeRecord } from './describeRecord';
import { getRejectionTitle } from './getRejectionTitle';

/** Shows a message when the server rejects a change, except on the screen that lists the rejections. */
export function RejectionNotifier(): null {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const showSnackbar = useSnackbar();
  const rejections = useRejections().data;
  const announcedSequenceRef = useRef<number | null>(null);

  const announceRejection = useEffectEvent(({ entity, data, kind, message }: Rejection) => {
    if (navigationRef.getCurrentRoute()?.name === 'SyncStatus') return;
    const title = getRejectionTitle(kind, describeRecord(entity, data, formatters).subject);
    showSnackbar(`${title}. ${message}`, {
      label: 'Details',
      onPress: () => navigation.navigate('SyncStatus'),
    });
  });

  useEffect(() => {
    if (!rejections) return;
    const [latest] = rejections;
    const latestSequence = latest?.sequence ?? 0;
    // The rejections of the first read were announced before the app last closed.
    const announcedSequence = announcedSequenceRef.current ?? latestSequence;
    if (latest && latestSequence > announcedSequence) announceRejection(latest);
    announcedSequenceRef.current = Math.max(announcedSequence, latestSequence);
  }, [rejections]);

  return null;
}
