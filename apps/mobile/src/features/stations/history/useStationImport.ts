import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../../api/getErrorMessage';
import { useApiClient } from '../../../api/useApiClient';
import {
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_MEGABYTES,
  type PickedDocument,
} from '../../../services/DocumentService';
import { useServices } from '../../../services/useServices';
import { useRequestSync } from '../../../sync/useRequestSync';
import type { ImportOptions, StationImport } from '../types';

const UPLOAD_TIMEOUT_MS = 15 * 60_000;
const POLL_INTERVAL_MS = 1000;

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'uploading' | 'reading'; fileName: string; progress: number }
  | { phase: 'error'; fileName: string; message: string; retryRequest?: () => unknown }
  | { phase: 'finished'; fileName: string; result: StationImport };

interface Upload {
  file: PickedDocument;
  options: ImportOptions;
}

interface StationImportControls {
  state: ImportState;
  pickFile: () => Promise<void>;
  /** Sends the same file again with the answer to an ambiguity. */
  resendFile: (options: ImportOptions) => void;
}

/** Uploads a history file and polls the server's progress in reading it. */
export function useStationImport(stationId: string): StationImportControls {
  const { documents } = useServices();
  const apiClient = useApiClient();
  const requestSync = useRequestSync();
  const [file, setFile] = useState<PickedDocument | null>(null);
  const [uploadProgress, setUploadProgress] = useState(0);
  const path = `/stations/${stationId}/imports`;

  async function uploadFile(upload: Upload): Promise<string> {
    const formData = new FormData();
    for (const [name, value] of Object.entries(upload.options)) formData.append(name, value);
    upload.file.appendToFormData(formData, 'file');
    setUploadProgress(0);
    const { data } = await apiClient.postForm<StationImport>(path, formData, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
    });
    return data.id;
  }

  const uploadMutation = useMutation({ mutationFn: uploadFile });
  const importId = uploadMutation.data;
  const importQuery = useQuery({
    queryKey: ['stationImport', path, importId],
    queryFn: importId
      ? async () => (await apiClient.get<StationImport>(`${path}/${importId}`)).data
      : skipToken,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
  const result = importQuery.data;

  const hasSucceeded = result?.status === 'succeeded';
  useEffect(() => {
    if (hasSucceeded) void requestSync();
  }, [hasSucceeded, requestSync]);

  async function pickFile(): Promise<void> {
    const pickedFile = await documents.pickCsvDocument();
    if (!pickedFile) return;
    setFile(pickedFile);
    if (pickedFile.sizeBytes <= MAX_DOCUMENT_BYTES) uploadMutation.mutate({ file: pickedFile, options: {} });
  }

  function resendFile(options: ImportOptions): void {
    if (file) uploadMutation.mutate({ file, options: { ...uploadMutation.variables?.options, ...options } });
  }

  function getState(): ImportState {
    if (!file) return { phase: 'idle' };
    const fileName = file.name;
    if (file.sizeBytes > MAX_DOCUMENT_BYTES) {
      return {
        phase: 'error',
        fileName,
        message: `The file is larger than ${MAX_DOCUMENT_MEGABYTES} MB. Split it into several files.`,
      };
    }
    const error = uploadMutation.error ?? importQuery.error;
    if (error) {
      const retryRequest = (): unknown => (importId ? importQuery.refetch() : resendFile({}));
      return { phase: 'error', fileName, message: getErrorMessage(error), retryRequest };
    }
    if (!importId) return { phase: 'uploading', fileName, progress: uploadProgress };
    if (result && result.status !== 'pending') return { phase: 'finished', fileName, result };
    return { phase: 'reading', fileName, progress: result?.progress ?? 0 };
  }

  return { state: getState(), pickFile, resendFile };
}
