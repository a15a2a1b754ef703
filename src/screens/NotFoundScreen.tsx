import { BadLinkScreen } from '@/components/faults/BadLinkScreen';

export function NotFoundScreen() {
  return <BadLinkScreen />;
}
