export const articles = {
  range: { label: '表示する期間', current: '今月と来月', year: '一年の行事' },
  next: '次の行事',
  status: {
    past: '終了',
    underWay: '期間中',
    today: '今日',
    tomorrow: '明日',
    countdown: 'あと{{dayCount}}日',
  },
  period: '{{start}}〜{{end}}',
  until: '{{date}}まで',
  tabs: { label: '読みものの内容', origin: '由来', customs: 'すること' },
  dates: { title: '日取り', thisYear: '今年', nextYear: '来年' },
  eho: {
    title: '{{year}}年の{恵方|えほう}',
    note: '節分には、翌日の立春から始まる新しい年の恵方を向きます。',
    openMap: '恵方マップで見る',
  },
  badLink: {
    articleId: 'お探しの読みものは見つかりませんでした。',
    year: '読みものの日取りを表示できるのは、{{minYear}}年から{{maxYear}}年までです。',
  },
};
