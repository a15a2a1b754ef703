export const drawer = {
  Today: '今日',
  Calendar: 'カレンダー',
  EhoMap: '恵方マップ',
  DirectionMap: '方位マップ',
  Articles: '読みもの',
  Fortune: '占い',
  Settings: '設定',
};
