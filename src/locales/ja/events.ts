export const events = {
  title: '今日の予定',
  grant: 'カレンダーへのアクセスを許可する',
  notAsked: '今日の予定をここに表示します。予定は端末の外へ送りません。',
  denied: 'アクセスがオフです。端末の設定で許可すると、今日の予定を表示します。',
  failure: '予定を読み込めませんでした',
  loading: '予定を読み込んでいます…',
  empty: '今日の予定はありません',
  allDay: '終日',
  until: '〜{{time}}',
  untitled: '（タイトルなし）',
  dayOfEvent: '{{dayCount}}日間の{{dayNumber}}日目',
};
