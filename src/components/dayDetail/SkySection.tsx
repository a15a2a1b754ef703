import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoonDrawing } from '@/components/almanac/MoonDrawing';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { getMoon, getSunTimes } from '@/domain/almanac';
import { getHomeCoordinates } from '@/domain/profile';
import type { IsoDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { formatJapanTime } from '@/locales/formats';
import { selectHome } from '@/store/profileSlice';
import { SPACING } from '@/theme';

import { MercuryRow } from './MercuryRow';
import { ProfilePrompt } from './ProfilePrompt';
import { SunArc } from './SunArc';
import { TermButton } from './TermButton';
import { ValueRow } from './ValueRow';
import { VoidRow } from './VoidRow';

export function SkySection({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { categories, moonPhases } = useAlmanacTerms();
  const { formatMunicipality } = useFormats();
  const home = useAppSelector(selectHome);
  const moon = getMoon(date);
  const moonAge = moon.ageDays.toFixed(1);
  const title = home
    ? t('dayDetail.sky.titleAtHome', { municipality: formatMunicipality(home.municipality) })
    : t('dayDetail.sky.title');

  return (
    <Section title={title}>
      <ListCard>
        {home === null && <ProfilePrompt field="postalCode" />}
        <View style={styles.drawings}>
          {home && <SunArc {...getSunTimes(date, getHomeCoordinates(home))} />}
          <TermButton
            topic={{ kind: 'moonAge' }}
            labelParts={[categories.moonAge.label, moonAge]}
            style={styles.moon}
          >
            <MoonDrawing phaseDeg={moon.phaseDeg} size={64} />
            <AppText variant="bodyBold" maxScale={1.3} style={styles.moonAge}>
              {moonAge}
            </AppText>
            <AppText variant="small" color="textMuted" maxScale={1.3}>
              {categories.moonAge.label}
            </AppText>
          </TermButton>
        </View>
        <ValueRow
          topic={{ kind: 'moonPhase' }}
          category="moonPhase"
          value={moonPhases[moon.phase]}
          detail={moon.phaseInstant ? formatJapanTime(moon.phaseInstant) : undefined}
        />
        <VoidRow date={date} />
        <MercuryRow date={date} />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  drawings: {
    paddingVertical: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    gap: SPACING.gap,
  },
  moon: { paddingBottom: 3, alignItems: 'center' },
  moonAge: { marginTop: SPACING.tight },
});
