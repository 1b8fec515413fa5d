import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow } from '../../components/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Switch aria-label={title} value={value} onValueChange={onChange} />}
    />
  );
}
