import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/test';

const UNSAVED_DAY = { path: 'day/2027-07-21', profile: 'home' } as const;
const SAVED_DAY = { path: 'day/2027-07-26', profile: 'home', saved: 'sample' } as const;

async function typeNote(page: Page, t: TFunction, note: string): Promise<void> {
  await pressButton(page, t('savedDays.save'));
  await page.getByRole('textbox', { name: t('savedDays.note.name') }).fill(note);
}

export const states: ScreenState[] = [
  { name: 'savedDays-list', path: 'saved-days', profile: 'home', saved: 'sample' },
  { name: 'savedDays-empty', path: 'saved-days', profile: 'home' },
  { name: 'savedDays-card', ...SAVED_DAY },
  {
    name: 'savedDays-remove',
    ...SAVED_DAY,
    prepare: (page, t) => pressButton(page, t('savedDays.remove.label')),
  },
  {
    name: 'savedDays-noteTooLong',
    ...UNSAVED_DAY,
    prepare: (page, t) => typeNote(page, t, '両家の顔合わせ。'.repeat(8)),
  },
  {
    name: 'savedDays-saveFailed',
    ...UNSAVED_DAY,
    database: 'full',
    async prepare(page, t) {
      await typeNote(page, t, '婚姻届を出す');
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'savedDays-discard',
    ...UNSAVED_DAY,
    async prepare(page, t) {
      await typeNote(page, t, '婚姻届を出す');
      await pressButton(page, t('common.close'));
    },
  },
  {
    name: 'savedDays-calendarDenied',
    ...UNSAVED_DAY,
    async prepare(page, t) {
      await page.evaluate(() => (window.fakes.calendarAccess.editorResult = 'permissionDenied'));
      await pressButton(page, t('savedDays.addToCalendar'));
    },
  },
];
