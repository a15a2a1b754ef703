import { getHourPillars, getVoidPeriods } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import type { Language } from '@/types/language';

import { stripRuby } from '../ruby';
import { explainTerm, type Topic } from '.';

const HOLIDAY: Topic = { kind: 'holiday', today: '2027-01-10' };

function getRule(topic: Topic, date: IsoDate, language: Language = 'ja'): string {
  return stripRuby(explainTerm(language, topic, date).rule);
}

describe('explainTerm rule', () => {
  it.each<[string, Topic, IsoDate, string]>([
    [
      'rokuyō',
      { kind: 'rokuyo' },
      '2027-07-14',
      '旧暦6月11日なので、6＋11＝17。これを6で割った余りが5になる日は、仏滅です。',
    ],
    [
      'rokuyō in a leap month',
      { kind: 'rokuyo' },
      '2033-12-22',
      '旧暦閏11月1日なので、11＋1＝12。これを6で割った余りが0になる日は、大安です。',
    ],
    [
      'ichiryū',
      { kind: 'flag', flag: 'ichiryu' },
      '2027-07-14',
      '小暑から立秋の前日までの節月（7月7日〜8月7日）では、午と酉の日が一粒万倍日です。この日は甲午なので、あてはまります。',
    ],
    [
      'tenshanichi',
      { kind: 'flag', flag: 'tenshanichi' },
      '2026-03-05',
      '暦の上の春は、戊寅の日が天赦日です。この日は戊寅なので、あてはまります。',
    ],
    [
      'fujōju',
      { kind: 'flag', flag: 'fujoju' },
      '2024-02-12',
      '旧暦1月は、3日、11日、19日、27日が不成就日です。この日は旧暦の3日なので、あてはまります。',
    ],
    [
      'a flag that the day lacks',
      { kind: 'flag', flag: 'tigerDay' },
      '2024-01-01',
      '日の十二支が寅になる日で、十二日ごとに巡ります。この日は甲子なので、あてはまりません。',
    ],
    [
      'a solar term',
      { kind: 'solarTerm' },
      '2021-02-10',
      '太陽の黄経が315度になるのは、2月3日の23:59です。その日から2月17日までが立春です。',
    ],
    ['setsubun', { kind: 'zassetsu' }, '2025-02-02', '立春（2月3日）の前日なので、この年は2月2日です。'],
    [
      'the 88th night',
      { kind: 'zassetsu' },
      '2025-05-01',
      '立春（2月3日）を1日目として88日目なので、この年は5月1日です。',
    ],
    [
      'higan',
      { kind: 'zassetsu' },
      '2025-03-18',
      '春分（3月20日）とその前後3日ずつなので、この年は3月17日から3月23日までです。',
    ],
    [
      'the year pillar before risshun',
      { kind: 'yearPillar' },
      '2025-02-02',
      'この日は2024年2月4日の立春から始まる年に含まれるので、甲辰です。',
    ],
    [
      'the first year of an era',
      { kind: 'era' },
      '2019-05-01',
      '令和への改元は2019年5月1日です。2019年のこの日は、令和元年にあたります。',
    ],
    ['a Monday holiday', HOLIDAY, '2027-07-19', '7月の第3月曜日と定められていて、この年は7月19日です。'],
    [
      'a holiday moved for the Olympics',
      HOLIDAY,
      '2021-07-22',
      'この年は、法令で7月22日と定められています。',
    ],
    [
      'a substitute holiday after three holidays',
      HOLIDAY,
      '2026-05-06',
      '5月3日の祝日が日曜日にあたるため、その後でいちばん近い、祝日でない日が休みになります。',
    ],
    [
      'a citizens’ holiday',
      HOLIDAY,
      '2026-09-22',
      '9月21日と9月23日がどちらも祝日なので、その間の日も休みになります。',
    ],
  ])('states %s with the values of the day', (_, topic, date, expectedRule) => {
    expect(getRule(topic, date)).toBe(expectedRule);
  });

  it('states ichiryū in English with the glosses of its branches', () => {
    expect(getRule({ kind: 'flag', flag: 'ichiryu' }, '2027-07-14', 'en')).toBe(
      'In the solar month from Shōsho to the eve of Risshū (7 July to 7 August), it falls on 午 (Horse) and 酉 (Rooster) days. This day is 甲午 (Wood Horse), so it is one of them.',
    );
  });

  it('names the year, month or day that is in tenchūsatsu', () => {
    expect(getRule({ kind: 'tenchusatsu', birthDate: '2024-01-21' }, '2025-07-09')).toContain(
      '午と未がありません。この日は乙巳の年、癸未の月、己卯の日なので、月が天中殺にあたります。',
    );
  });

  it('starts the first double hour on the day before', () => {
    const rules = getHourPillars('2024-01-01').map((hourPillar) =>
      getRule({ kind: 'hourPillar', hourPillar }, '2024-01-01'),
    );
    expect(rules[0]).toContain('前日の23時から1時までは甲子です。');
  });

  it('dates both ends of a void period that spans several days', () => {
    const periods = getVoidPeriods('2002-08-06');
    expect(getRule({ kind: 'voidOfCourse', periods }, '2002-08-06')).toMatch(/8月5日の17:4\d.*8月8日の1:2\d/);
  });
});

describe('explainTerm', () => {
  it('names the value of the day and its category', () => {
    expect(explainTerm('ja', { kind: 'rokuyo' }, '2027-07-14')).toMatchObject({
      term: { label: '仏滅' },
      category: { label: '六曜' },
    });
  });

  it('explains the leap month on a date within one', () => {
    expect(explainTerm('ja', { kind: 'lunarDate' }, '2025-07-25').term.label).toBe('閏月');
  });

  it('explains the category when the day has no value in it', () => {
    expect(explainTerm('en', HOLIDAY, '2027-07-14')).toMatchObject({
      term: { label: 'Public holiday' },
      rule: 'This day is not a public holiday.',
    });
  });

  it('gives the good hours of a rokuyō', () => {
    expect(explainTerm('ja', { kind: 'rokuyo' }, '2017-02-26').goodHours).toBe(
      '11時ごろまでと、13時ごろからが吉とされます。',
    );
  });

  it('rejects a date outside 1600–2200', () => {
    expect(() => explainTerm('ja', { kind: 'monthName' }, '1599-12-31')).toThrow(RangeError);
  });
});

describe('explainTerm note', () => {
  it.each<Topic>([{ kind: 'lunarDate' }, { kind: 'rokuyo' }, { kind: 'flag', flag: 'fujoju' }])(
    'marks $kind as computed in 1872',
    (topic) => {
      expect(explainTerm('en', topic, '1872-12-31').note).toContain('Before 1873');
    },
  );

  it('leaves a lunar date unmarked from 1873', () => {
    expect(explainTerm('en', { kind: 'lunarDate' }, '1873-01-01').note).toBeNull();
  });

  it('marks a holiday after next year as projected', () => {
    expect(explainTerm('en', HOLIDAY, '2029-01-01').note).toContain('projected');
  });

  it('leaves a holiday of next year unmarked', () => {
    expect(explainTerm('en', HOLIDAY, '2028-11-23').note).toBeNull();
  });
});
