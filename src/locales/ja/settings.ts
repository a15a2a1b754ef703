export const settings = {
  notSet: '未設定',
  birth: '生年月日と時刻',
  name: 'お名前',
  display: '表示',
  furigana: 'ふりがな',
  furiganaDescription: '難しい言葉に読みをつけます',
  language: '言語',
  languages: {
    ja: '日本語',
    en: 'English',
    system: '自動',
  },
  theme: 'テーマ',
  themes: {
    dark: 'ダーク',
    light: 'ライト',
    system: '自動',
  },
  maps: '地図',
  defaultSectorWidth: '最初に表示する扇の幅',
  defaultRadius: '最初に表示する半径',
  appAndData: 'アプリとデータ',
  clear: {
    title: 'すべてのデータを消去',
    question: 'すべて消去しますか？',
    message:
      'プロフィール、設定、保存した日、方位のプリセット、占いと天気の記録を、この端末から消します。元には戻せません。',
    confirm: '消去する',
  },
};
