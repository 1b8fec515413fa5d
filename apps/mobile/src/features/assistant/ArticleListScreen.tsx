import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ArticleRow } from './ArticleRow';
import { useArticleLibrary } from './useArticleLibrary';

export function ArticleListScreen(): ReactNode {
  const libraryQuery = useArticleLibrary();
  const articles = libraryQuery.data?.articles ?? [];
  const topics = [...new Set(articles.map((article) => article.topic))];

  return (
    <Screen title="Field guide">
      {libraryQuery.isSuccess ? (
        <ScrollContent>
          {topics.map((topic) => (
            <Card key={topic} title={topic}>
              {articles.map(
                (article) => article.topic === topic && <ArticleRow key={article.id} article={article} />,
              )}
            </Card>
          ))}
          {topics.length === 0 && (
            <EmptyState
              sprite="report"
              title="Not downloaded yet"
              message="Go online once. After that, the guide reads offline."
            />
          )}
        </ScrollContent>
      ) : (
        <QueryFallback query={libraryQuery} />
      )}
    </Screen>
  );
}
