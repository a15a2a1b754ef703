export const today = {
  lunarDate: '旧暦 {{date}}',
  solarTermStart: '今日から{{term}}',
  almanac: '今日の暦',
  mercury: { label: '水星', direct: '順行', retrograde: '逆行' },
  voidOfCourse: { label: 'ボイド', none: 'なし' },
  relativeDay: { yesterday: '昨日', today: '今日', tomorrow: '明日' },
  homePrompt: {
    title: '郵便番号を登録する',
    message: 'お住まいの地域の天気と、日の出・日の入の時刻を表示します。',
  },
};
