import { useNavigation } from '@react-navigation/native';
import { findArticle } from '@stowhood/domain/articles/index';
import { ListRow } from '../ui/ListRow';

/** A ListRow that opens the article `slug`. Other props go to the row. */
export function ArticleRow({ slug, ...rowProps }) {
  const navigation = useNavigation();
  const { icon, title } = findArticle(slug);
  return (
    <ListRow
      icon={icon}
      title={title}
      onPress={() => navigation.push('Article', { slug })}
      {...rowProps}
    />
  );
}
