import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ title = 'This did not load', message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      sprite="vineSenescence"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
