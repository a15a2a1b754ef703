export const calendar = {
  openSearch: '吉日を探す',
  openSavedDays: '保存した日',
  previousMonth: '前の月',
  nextMonth: '次の月',
  backToToday: '今日に戻る',
  chooseMonth: '{{month}}、年月を選ぶ',
  pickerTitle: '年月を選ぶ',
  firstMonth: '日和の暦は{{month}}から始まります。',
  lastMonth: '日和の暦は{{month}}までです。',
  chips: { tigerDay: '寅の日', snakeDay: '巳の日' },
  matchCount: '{{month}}は、あてはまる日が{{dayCount}}日あります。',
  noMatch: '{{month}}は、あてはまる日がありません。',
  cell: {
    today: '今日',
    saved: '保存した日',
    highlighted: '条件に一致',
    /** At most two Japanese or six Latin characters. */
    shortRokuyo: {
      taian: '大安',
      shakko: '赤口',
      sensho: '先勝',
      tomobiki: '友引',
      senbu: '先負',
      butsumetsu: '仏滅',
    },
  },
  highlights: {
    title: '{{month}}のよい日',
    overlap: '{{marks}}と重なります。',
    noOverlap: '重なる凶日はありません。',
    empty: 'この月には、天赦日も、大安と一粒万倍日が重なる日もありません。',
    search: '目的から吉日を探す',
  },
  badLink: {
    malformed: 'リンクの年月を読み取れませんでした。年月は 2027-07 の形で指定します。',
    outOfRange: 'リンクの年月は、日和の暦の範囲（{{minYear}}年から{{maxYear}}年まで）の外にあります。',
  },
};
