import { AxeBuilder } from '@axe-core/playwright';

import { listScreenStates, openScreenState } from './support/screenStates';
import { expect, test } from './support/test';

const VARIANTS = [
  { language: 'ja', theme: 'dark' },
  { language: 'en', theme: 'light' },
] as const;

for (const state of listScreenStates()) {
  for (const variant of VARIANTS) {
    test(`${state.name}.${variant.language}.${variant.theme} has no serious axe finding`, async ({
      page,
    }) => {
      await openScreenState(page, state, variant);

      const { violations } = await new AxeBuilder({ page }).analyze();

      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
        );
      expect(findings).toEqual([]);
    });
  }
}
