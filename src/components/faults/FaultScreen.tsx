import type { ComponentProps } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function FaultScreen(props: ComponentProps<typeof StatusMessage>) {
  return (
    <Screen>
      <ScrollContent>
        <StatusMessage {...props} />
      </ScrollContent>
    </Screen>
  );
}
