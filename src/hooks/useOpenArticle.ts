import { useNavigation } from '@react-navigation/native';

import type { ArticleOccurrence } from '@/domain/articles';
import { getDateParts } from '@/domain/time';

/** Opens an article for the year of its occurrence. */
export function useOpenArticle() {
  const navigation = useNavigation();
  return ({ articleId, date }: ArticleOccurrence) =>
    navigation.navigate('Article', { articleId, year: String(getDateParts(date).year) });
}
