import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getArticleSprite } from './getArticleSprite';

export function ArticleRow({ article }: { article: Schemas['Article'] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={article.title}
      sprite={getArticleSprite(article.id)}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    />
  );
}
