export const today = {
  lunarDate: '旧暦 {{month}}月{{day}}日',
  leapLunarDate: '旧暦 閏{{month}}月{{day}}日',
  solarTermStart: '今日から{{term}}',
  almanac: '今日の暦',
  mercury: { label: '水星', direct: '順行', retrograde: '逆行' },
  voidOfCourse: { label: 'ボイド', none: 'なし' },
  yesterdayAt: '昨日{{time}}',
  todayAt: '今日{{time}}',
  tomorrowAt: '明日{{time}}',
  homePrompt: {
    title: '郵便番号を登録する',
    message: 'お住まいの地域の天気と、日の出・日の入の時刻を表示します。',
  },
};
