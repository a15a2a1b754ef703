export const faults = {
  render: {
    title: '画面を表示できません',
    message: '保存したデータは失われていません。',
  },
  clock: {
    title: '日付をご確認ください',
    message: '日和の暦は{{minYear}}年から{{maxYear}}年までです。端末の設定で日付を直すと、そのまま使えます。',
  },
  unreadable: {
    title: '保存データを開けません',
    message: '何も削除していません。端末のロックと空き容量を確かめて、もう一度お試しください。',
  },
  newerVersion: {
    title: '日和を更新してください',
    message: '保存データは新しいバージョンで作られています。アプリを更新すると、そのまま開けます。',
  },
  badLink: {
    title: 'このリンクは開けません',
    message: 'リンク先のページが見つかりませんでした。',
    action: '今日の暦を見る',
  },
};
