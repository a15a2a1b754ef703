import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises, pressControl, renderApp, type RenderAppOptions } from '@test/renderApp';

const ADD_TO_CALENDAR = 'Add to your phone’s calendar';

function openDay(date: string, options: RenderAppOptions = {}) {
  return renderApp({ path: `day/${date}`, profile: 'home', ...options });
}

async function pressTwice(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();
}

describe('adding to the calendar', () => {
  it('opens the editor on the day, titled with its marks', async () => {
    const { calendarAccess } = await openDay('2026-03-05');

    await pressControl(ADD_TO_CALENDAR);

    expect(calendarAccess.editorDrafts).toEqual([
      {
        date: '2026-03-05',
        title: 'Taian, Tenshanichi, Ichiryū, Tiger day, Sanrinbō',
        notes: expect.stringContaining('Rokuyō: Taian'),
      },
    ]);
  });

  it('titles a saved day with its note', async () => {
    const { calendarAccess } = await openDay('2027-07-26', { saved: 'sample' });

    await pressControl(ADD_TO_CALENDAR);

    expect(calendarAccess.editorDrafts).toMatchObject([{ title: '婚姻届を出す' }]);
  });

  it('opens one editor on a double tap', async () => {
    const { calendarAccess } = await openDay('2026-03-05');

    await pressTwice(ADD_TO_CALENDAR);

    expect(calendarAccess.editorDrafts).toHaveLength(1);
  });

  it('confirms a saved event', async () => {
    await openDay('2026-03-05');

    await pressControl(ADD_TO_CALENDAR);

    expect(screen.getByText('Added to your phone’s calendar.')).toBeOnTheScreen();
  });

  it('claims nothing when the editor only closes', async () => {
    const { calendarAccess } = await openDay('2026-03-05');
    calendarAccess.editorResult = 'closed';

    await pressControl(ADD_TO_CALENDAR);

    expect(screen.queryByText('Added to your phone’s calendar.')).toBeNull();
  });

  it('says that the editor could not open', async () => {
    await openDay('2026-03-05', { calendar: 'failure' });

    await pressControl(ADD_TO_CALENDAR);

    expect(screen.getByText('Your phone’s calendar could not be opened.')).toBeOnTheScreen();
  });

  it('leads to the phone’s settings after a denial', async () => {
    const { calendarAccess, system } = await openDay('2026-03-05');
    calendarAccess.editorResult = 'permissionDenied';
    await pressControl(ADD_TO_CALENDAR);

    await pressControl('Open phone settings');

    expect(system.openedUrls).toEqual(['app-settings:']);
  });
});

describe('sharing', () => {
  it('hands over the day’s almanac as text', async () => {
    const { system } = await openDay('2026-03-05', { language: 'ja' });

    await pressControl('共有する');

    expect(system.sharedTexts[0]?.split('\n')).toEqual([
      '2026年3月5日（木）',
      '六曜：大安',
      '選日：天赦日・一粒万倍日・寅の日・三隣亡',
      '旧暦：1月17日',
      '二十四節気：啓蟄',
      '七十二候：蟄虫啓戸',
      '干支：戊寅',
      '十二直：閉',
      '二十八宿：角',
      '月の満ち欠け：下弦へ向かう月',
      '— 日和',
    ]);
  });

  it('names a leap month', async () => {
    const { system } = await openDay('2033-12-22');

    await pressControl('Share');

    expect(system.sharedTexts[0]).toContain('Lunar date: Leap month 11, day 1');
  });

  it('gives the same text with a full profile and a note as with neither', async () => {
    const anonymousApp = await openDay('2027-07-26', { profile: 'skipped' });
    await pressControl('Share');
    screen.unmount();
    const personalApp = await openDay('2027-07-26', { profile: 'full', saved: 'sample' });

    await pressControl('Share');

    expect(personalApp.system.sharedTexts).toHaveLength(1);
    expect(personalApp.system.sharedTexts).toEqual(anonymousApp.system.sharedTexts);
  });

  it('opens one share sheet on a double tap', async () => {
    const { system } = await openDay('2026-03-05');

    await pressTwice('Share');

    expect(system.sharedTexts).toHaveLength(1);
  });

  it('says that the share sheet could not open', async () => {
    await openDay('2026-03-05', { system: 'failure' });

    await pressControl('Share');

    expect(screen.getByText(/^Could not share/)).toBeOnTheScreen();
  });
});
