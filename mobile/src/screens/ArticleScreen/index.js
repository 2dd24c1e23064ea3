import { findArticle } from '@stowhood/domain/articles/index';
import { ArticleRow } from '../../components/account/ArticleRow';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { useStyles } from './ArticleScreen.styles';
import { ArticleHeader } from './components/ArticleHeader';
import { ArticleSection } from './components/ArticleSection';

export function ArticleScreen({ navigation, route }) {
  const styles = useStyles();
  const article = findArticle(route.params.slug);
  if (!article) {
    return (
      <Screen title="Help">
        <EmptyState
          icon="document-text-outline"
          title="We couldn’t find that page"
          message="The link may be out of date."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={article.title} contentStyle={styles.content}>
      <ArticleHeader article={article} />
      {article.sections.map((section) => (
        <ArticleSection key={section.heading} section={section} />
      ))}
      {article.relatedSlugs.length > 0 && (
        <ListGroup title="Read next">
          {article.relatedSlugs.map((slug) => (
            <ArticleRow key={slug} slug={slug} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
