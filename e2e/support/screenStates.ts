import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/locales/i18n';
import type { Language } from '@/types/language';

import { openApp, type OpenAppOptions } from './test';

/** One state of one screen. Each file of `e2e/screens` exports a list of them as `states`. */
export interface ScreenState extends OpenAppOptions {
  name: string;
  /** Acts until the state shows, in either language. */
  prepare?(page: Page, t: TFunction, language: Language): Promise<unknown>;
}

const STATES_DIRECTORY = path.join(__dirname, '../screens');
/** Longer than any entrance animation or deferred computation. */
const SETTLE_DURATION_MS = 700;

export function listScreenStates(): ScreenState[] {
  const requireModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY).flatMap(
    (name) => requireModule(path.join(STATES_DIRECTORY, name)).states,
  );
}

export async function openScreenState(
  page: Page,
  { name, prepare, ...options }: ScreenState,
  variant: OpenAppOptions & { language: Language },
): Promise<void> {
  await openApp(page, { ...options, ...variant });
  await prepare?.(page, createI18n(variant.language).t, variant.language);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
