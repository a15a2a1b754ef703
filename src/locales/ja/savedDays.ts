export const savedDays = {
  title: '保存した日',
  upcoming: 'これから',
  past: '過ぎた日',
  showAll: '保存した日をすべて見る',
  empty: {
    title: '保存した日はまだありません',
    message: '日付のページで「この日を保存する」を押すと、ここに並び、当日までの日数を数えます。',
  },
  findDay: '吉日を探す',
  save: 'この日を保存する',
  saved: '保存した日',
  editNote: 'メモを編集する',
  note: {
    label: 'メモ（任意・{{maxLength}}文字まで）',
    name: 'メモ',
    placeholder: '例 婚姻届を出す',
    tooLong: 'メモは{{maxLength}}文字までです。',
  },
  remove: {
    label: '保存をやめる',
    title: 'この日の保存をやめますか？',
    message: 'メモも削除されます。',
  },
  share: '共有する',
  addToCalendar: '端末のカレンダーに追加する',
  calendarDenied: {
    title: 'カレンダーに追加できません',
    message: '予定を追加するには、端末の設定で日和にカレンダーへのアクセスを許可してください。',
    action: '端末の設定を開く',
  },
  almanacText: {
    line: '{{label}}：{{value}}',
    signature: '— 日和',
  },
};
