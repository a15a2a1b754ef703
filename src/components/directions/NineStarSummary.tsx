import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';
import type { DirectionSelection } from '@/hooks/useDirectionSelection';
import { useFormats } from '@/hooks/useFormats';

/** Names the lucky directions, which differ from the selected ones after a tap on the dial or a preset. */
export function NineStarSummary({ selection }: { selection: DirectionSelection }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { formatDirections } = useDirectionFormats();
  const { purpose, date, luckyIndexes } = selection;

  return (
    <View>
      <AppText variant="caption" color="textMuted">
        {t('personalDirections.plan', {
          purpose: t(`personalDirections.purposes.${purpose}`),
          date: formatDate(date),
        })}
      </AppText>
      <AppText variant="bodyBold">
        {luckyIndexes.length > 0
          ? t('personalDirections.luckyDirections', {
              directions: formatDirections('nineStar', luckyIndexes),
            })
          : t('personalDirections.noLuckyDirection')}
      </AppText>
    </View>
  );
}
