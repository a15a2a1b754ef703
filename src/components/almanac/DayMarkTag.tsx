import { Tag } from '@/components/ui/Tag';
import { DAY_FLAGS } from '@/domain/almanac';
import { isOneOf } from '@/domain/isOneOf';
import type { DayMark } from '@/domain/search';
import { useDayMarkLabel } from '@/hooks/useDayMarkLabel';

import { FlagDot } from './FlagDot';

export function DayMarkTag({ mark }: { mark: DayMark }) {
  const label = useDayMarkLabel()(mark);
  if (isOneOf(DAY_FLAGS, mark)) return <Tag label={label} color={mark} marker={<FlagDot flag={mark} />} />;
  if (mark === 'taian') return <Tag label={label} color="accent" backgroundColor="accentSurface" />;
  return <Tag label={label} />;
}
