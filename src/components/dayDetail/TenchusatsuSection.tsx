import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { getTenchusatsuStatus, type TenchusatsuStatus } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { useGlossary } from '@/hooks/useGlossary';
import { selectPerson } from '@/store/profileSlice';
import { SPACING } from '@/theme';

import { ProfilePrompt } from './ProfilePrompt';
import { ValueRow } from './ValueRow';

const SPAN_KEYS = ['isYear', 'isMonth', 'isDay'] as const;

export function TenchusatsuSection({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { branches } = useAlmanacTerms();
  const { formatList } = useFormats();
  const { summary } = useGlossary().categories.tenchusatsu;
  const { birthDate } = useAppSelector(selectPerson);
  const status = birthDate === null ? null : getTenchusatsuStatus(birthDate, date);
  const branchTerms = status?.branches.map((branch) => branches[branch]);

  return (
    <Section title={t('dayDetail.tenchusatsu.title')}>
      <ListCard>
        <ValueRow
          topic={{ kind: 'tenchusatsu', birthDate }}
          category="tenchusatsu"
          value={
            branchTerms
              ? {
                  ruby: branchTerms.map(({ ruby }) => ruby).join('・'),
                  label: formatList(branchTerms.map(({ gloss, label }) => gloss ?? label)),
                }
              : t('dayDetail.tenchusatsu.unknown')
          }
          summary={summary}
        />
        {status ? <SpanStatuses status={status} /> : <ProfilePrompt field="birthDate" />}
      </ListCard>
    </Section>
  );
}

function SpanStatuses({ status }: { status: TenchusatsuStatus }) {
  const { t } = useTranslation();
  return (
    <View style={styles.spans}>
      {SPAN_KEYS.map((key) => {
        const span = t(`dayDetail.tenchusatsu.spans.${key}`);
        const state = t(status[key] ? 'dayDetail.inPeriod' : 'dayDetail.tenchusatsu.notInPeriod');
        return (
          <View key={key} accessible role="group" aria-label={`${span}, ${state}`} style={styles.span}>
            <AppText variant="caption" color="textMuted" align="center" maxScale={1.3}>
              {span}
            </AppText>
            <AppText
              variant={status[key] ? 'bodyBold' : 'body'}
              color={status[key] ? 'accent' : 'text'}
              align="center"
              maxScale={1.3}
            >
              {state}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  spans: { paddingVertical: SPACING.gap, flexDirection: 'row' },
  span: { flex: 1, gap: 2 },
});
