export const notice = {
  saveFailed:
    '保存できませんでした。前の内容はそのままです。端末の空き容量を確かめて、もう一度お試しください。',
  clearFailed: 'データを消しきれませんでした。もう一度お試しください。',
  malformedData: '保存データの一部を読み取れませんでした。ほかのデータはそのまま使えます。',
  openFailed: '開けませんでした。もう一度お試しください。',
  profileSaved: 'プロフィールを保存しました。',
  homePointSaved: '自宅の位置を保存しました。',
  presetSaved: 'プリセットを保存しました。',
  daySaved: 'この日を保存しました。',
  shareFailed: '共有できませんでした。もう一度お試しください。',
  calendarEventSaved: '端末のカレンダーに追加しました。',
  calendarEditorFailed: '端末のカレンダーを開けませんでした。',
};
