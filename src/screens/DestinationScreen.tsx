import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationForm } from '@/components/directions/DestinationForm';
import { BadLinkScreen } from '@/components/faults/BadLinkScreen';
import { Screen } from '@/components/ui/Screen';
import { formatOriginParameter, parseOriginParameter } from '@/domain/direction';
import { findMunicipalityByCode } from '@/services/municipalities';
import type { StackRouteProps } from '@/types/routes';

export function DestinationScreen({ navigation, route }: StackRouteProps<'Destination'>) {
  const { t } = useTranslation();
  const originText = route.params?.origin;
  const origin = useMemo(() => parseOriginParameter(originText, findMunicipalityByCode), [originText]);

  if (!origin) return <BadLinkScreen message={t('personalDirections.destination.badOrigin')} />;
  return (
    <Screen header={{ title: t('personalDirections.destination.title'), leading: 'back' }}>
      <DestinationForm
        origin={origin}
        onOriginChange={(nextOrigin) => navigation.setParams({ origin: formatOriginParameter(nextOrigin) })}
      />
    </Screen>
  );
}
