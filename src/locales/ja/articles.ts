export const articles = {
  range: { label: '表示する期間', current: '今月と来月', year: '一年の行事' },
  next: '次の行事',
  status: {
    past: '終了',
    underWay: '期間中',
  },
  period: '{{start}}〜{{end}}',
  until: '{{date}}まで',
  tabs: { label: '読みものの内容', origin: '由来', customs: '過ごし方' },
  dates: {
    thisYear: '今年（{{year}}）の日取り',
    nextYear: '来年（{{year}}）の日取り',
    otherYear: '{{year}}の日取り',
  },
  eho: {
    title: '{{year}}年の{恵方|えほう}',
    note: '立春から始まる、新しい年の恵方です。',
    openMap: '恵方マップで見る',
  },
  badLink: {
    articleId: 'お探しの読みものは見つかりませんでした。',
    year: '読みものの日取りを表示できるのは、{{minYear}}年から{{maxYear}}年までです。',
  },
};
