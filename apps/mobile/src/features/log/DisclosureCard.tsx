import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import type { SpriteName } from '../../constants/art';
import { RADIUS, SPACING } from '../../constants/spacing';

interface DisclosureCardProps {
  sprite: SpriteName;
  title: string;
  summary: string;
  /** Expands the card, so that an invalid field is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function DisclosureCard({
  sprite,
  title,
  summary,
  hasError = false,
  children,
}: DisclosureCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          sprite={sprite}
          title={title}
          subtitle={summary}
          trailing={<Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />}
        />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.tabs },
});
