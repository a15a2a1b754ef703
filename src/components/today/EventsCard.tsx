import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { CalendarEvents } from '@/hooks/useCalendarEvents';
import { useSystemActions } from '@/hooks/useSystemActions';

import { EventList } from './EventList';
import { PromptCard } from './PromptCard';

export function EventsCard({ result, reload, requestPermission }: CalendarEvents) {
  const { t } = useTranslation();
  const { openAppSettings } = useSystemActions();

  switch (result.status) {
    case 'loading':
      return <MessageCard message={t('events.loading')} />;
    case 'notAsked':
      return (
        <PromptCard
          icon="calendar-outline"
          title={t('events.grant')}
          message={t('events.notAsked')}
          onPress={requestPermission}
        />
      );
    case 'denied':
      return (
        <PromptCard
          icon="lock-closed-outline"
          title={t('events.grant')}
          message={t('events.denied')}
          trailingIcon="open-outline"
          onPress={openAppSettings}
        />
      );
    case 'failure':
      return (
        <PromptCard
          icon="alert-circle-outline"
          title={t('events.failure')}
          message={t('common.retry')}
          trailingIcon="refresh"
          onPress={reload}
        />
      );
    case 'ready':
      if (result.events.length === 0) return <MessageCard message={t('events.empty')} />;
      return (
        <Card>
          <EventList events={result.events} />
        </Card>
      );
  }
}

function MessageCard({ message }: { message: string }) {
  return (
    <Card style={styles.card}>
      <Icon name="calendar-clear-outline" color="textMuted" />
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
