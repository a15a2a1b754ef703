import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { FortuneCharts, FortuneMethod, NameChart, SignChart } from '@/domain/fortune';
import type { ProfileFormValues } from '@/domain/profile';
import { useAppSelector } from '@/hooks/storeHooks';
import { useFormats } from '@/hooks/useFormats';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { formatTimeOfDay } from '@/locales/formats';
import { selectPerson } from '@/store/profileSlice';

interface BlockingPromptProps {
  icon: IconName;
  message: string;
  action: string;
  focusedField: keyof ProfileFormValues;
}

/** In place of a reading that cannot be written. */
function BlockingPrompt({ icon, message, action, focusedField }: BlockingPromptProps) {
  const navigation = useNavigation();
  return (
    <StatusMessage icon={icon} message={message}>
      <Button label={action} onPress={() => navigation.navigate('Profile', { focusedField })} />
    </StatusMessage>
  );
}

/** Beside a reading that is written from what is known. */
function BirthTimePrompt({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <InlineMessage kind="info">{message}</InlineMessage>
      <Button
        label={t('fortune.missing.addBirthTime')}
        appearance="secondary"
        icon="time-outline"
        isCompact
        style={styles.button}
        onPress={() => navigation.navigate('Profile', { focusedField: 'birthTime' })}
      />
    </Card>
  );
}

function SignPrompt({ chart }: { chart: SignChart }) {
  const { t } = useTranslation();
  const { signs } = useFortuneTexts().terms;
  if (chart.kind === 'known') return null;
  const message = t('fortune.missing.changingSign', {
    time: formatTimeOfDay(chart.changeTime),
    signBefore: signs[chart.signBefore].label,
    signAfter: signs[chart.signAfter].label,
  });
  return <BirthTimePrompt message={message} />;
}

function NamePrompt({ chart }: { chart: NameChart }) {
  const { t } = useTranslation();
  const { formatList } = useFormats();
  const { familyName } = useAppSelector(selectPerson);
  if (chart.kind === 'counted') return null;

  if (chart.kind === 'missingName') {
    return (
      <BlockingPrompt
        icon="brush-outline"
        message={t('fortune.missing.name')}
        action={t('fortune.missing.addName')}
        focusedField={familyName === null ? 'familyName' : 'givenName'}
      />
    );
  }

  const isInFamilyName = chart.characters.some((character) => familyName?.includes(character));
  return (
    <BlockingPrompt
      icon="help-outline"
      message={t('fortune.missing.unknownCharacters', { characters: formatList(chart.characters) })}
      action={t('fortune.missing.editName')}
      focusedField={isInFamilyName ? 'familyName' : 'givenName'}
    />
  );
}

export function MissingBirthDatePrompt() {
  const { t } = useTranslation();
  return (
    <BlockingPrompt
      icon="calendar-outline"
      message={t('fortune.missing.birthDate')}
      action={t('fortune.missing.addBirthDate')}
      focusedField="birthDate"
    />
  );
}

/** Says what the profile lacks for `method` and offers that field; nothing when it lacks nothing. */
export function MissingFieldPrompt({ method, charts }: { method: FortuneMethod; charts: FortuneCharts }) {
  const { t } = useTranslation();
  switch (method) {
    case 'combined':
    case 'ziwei':
      return (
        charts.ziwei.kind === 'missingBirthTime' && <BirthTimePrompt message={t('fortune.missing.palaces')} />
      );
    case 'fourPillars':
      return (
        charts.fourPillars.pillars.hour === null && (
          <BirthTimePrompt message={t('fortune.missing.hourPillar')} />
        )
      );
    case 'sun':
    case 'moon':
      return <SignPrompt chart={charts[method]} />;
    case 'nameAnalysis':
      return <NamePrompt chart={charts.nameAnalysis} />;
    case 'numerology':
    case 'sanmeigaku':
      return null;
  }
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
