import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Sprite } from '../../components/Sprite';
import { SPACING } from '../../constants/spacing';
import type { ScreenProps } from '../../navigation/routes';
import { getArticleSprite } from './getArticleSprite';
import { MarkdownText } from './MarkdownText';
import { useArticleLibrary } from './useArticleLibrary';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactNode {
  const libraryQuery = useArticleLibrary();
  const article = libraryQuery.data?.articles.find(({ id }) => id === route.params.articleId);

  return (
    <Screen title="Field guide">
      {article ? (
        <ScrollContent>
          <View style={styles.heading}>
            <Sprite name={getArticleSprite(article.id)} size={64} />
            <View style={styles.headingText}>
              <AppText role="heading" variant="header" color="primary">
                {article.title}
              </AppText>
              <AppText variant="caption">{article.topic}</AppText>
            </View>
          </View>
          <Card>
            <MarkdownText markdown={article.body} />
          </Card>
          <AppText variant="caption" align="center">
            The product label and local rules always come first.
          </AppText>
        </ScrollContent>
      ) : (
        <QueryFallback query={libraryQuery} subject="article" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xs },
  headingText: { flex: 1, gap: SPACING.xxs },
});
