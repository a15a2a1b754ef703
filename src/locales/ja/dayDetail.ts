export const dayDetail = {
  shortTitle: '{{date}}（{{weekday}}）',
  previousDay: { label: '前の日', shortLabel: '前の日' },
  nextDay: { label: '次の日', shortLabel: '次の日' },
  openMonth: '{{month}}をカレンダーで見る',
  explanationHint: '説明を開きます',
  range: '{{start}}〜{{end}}',
  inPeriod: '期間中',
  selectedDays: {
    title: '吉日と凶日',
    empty: '主な吉日や凶日にはあたりません。',
  },
  calendar: {
    title: '暦',
  },
  season: {
    title: '季節と期間',
    start: '{{date}} {{time}}から',
  },
  sky: {
    title: '太陽と月',
    titleAtHome: '太陽と月（{{municipality}}）',
    daylight: '昼 {{hours}}時間{{minutes}}分',
    computing: '計算中…',
    noVoid: 'なし',
    mercury: '水星',
    direct: '{順行|じゅんこう}',
    retrograde: '{逆行|ぎゃっこう}',
  },
  tenchusatsu: {
    title: 'あなたの暦',
    unknown: '未設定',
    notInPeriod: '期間外',
    spans: { isYear: 'この年', isMonth: 'この月', isDay: 'この日' },
  },
  hourPillars: {
    title: '時刻の{干支|かんし}（{時柱|じちゅう}）',
    hours: '{{startHour}}〜{{endHour}}時',
    hoursFromEve: '前日{{startHour}}〜{{endHour}}時',
  },
  printedAlmanac: { title: 'そのほかの{暦注|れきちゅう}' },
  prompts: {
    postalCode: {
      title: '郵便番号を登録する',
      description: 'お住まいの地域の日の出と日の入がわかります。',
    },
    birthDate: {
      title: '生年月日を登録する',
      description: 'この年・月・日が天中殺にあたるかどうかがわかります。',
    },
  },
  sheet: {
    rule: 'この日の決まり方',
    background: '{{category}}とは',
  },
  badLink: {
    malformed: 'リンクの日付を読み取れませんでした。日付は 2024-02-04 の形で指定します。',
    outOfRange: '{{date}} は、日和の暦の範囲（{{minYear}}年から{{maxYear}}年まで）の外にあります。',
    nonexistent: 'リンクの日付（{{date}}）は、暦にない日付です。',
  },
};
