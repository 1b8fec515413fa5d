import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/spacing';
import { ArticleRow } from './ArticleRow';
import { useArticleLibrary } from './useArticleLibrary';

export function SourceList({ articleIds }: { articleIds: readonly string[] }): ReactNode {
  const libraryArticles = useArticleLibrary().data?.articles ?? [];
  const articles = articleIds.flatMap((id) => libraryArticles.filter((article) => article.id === id));
  if (articles.length === 0) return null;

  return (
    <Card style={styles.card}>
      <AppText variant="captionStrong" color="secondary">
        Sources
      </AppText>
      {articles.map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingRight: SPACING.sm },
});
