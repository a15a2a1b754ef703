import { AppText } from '@/components/ui/AppText';
import { stripRuby } from '@/locales/ruby';

/** A sentence below a value. The readings in `children` are dropped, since they loosen the line pitch. */
export function CaptionText({ children: markup }: { children: string }) {
  return (
    <AppText variant="caption" color="textMuted">
      {stripRuby(markup)}
    </AppText>
  );
}
