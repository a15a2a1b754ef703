import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import type { OccurrenceStatus } from '@/domain/articles';

export function OccurrenceStatusText({ status, label }: { status: OccurrenceStatus; label: string }) {
  if (status === 'today') return <Tag label={label} color="background" backgroundColor="accent" />;
  if (status === 'underWay') return <Tag label={label} color="accent" backgroundColor="accentSurface" />;
  return (
    <AppText variant="caption" color="textMuted">
      {label}
    </AppText>
  );
}
