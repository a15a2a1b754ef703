export const about = {
  title: '日和について',
  version: 'バージョン {{version}}',
  summary:
    '日和は、太陽と月の位置から暦を端末の中で計算します。日付と時刻はすべて日本時間です。吉凶は古くからの習わしで、占いは事実ではありません。',
  privacyTitle: '送るもの、送らないもの',
  privacy: {
    device: {
      title: 'あなたの情報は端末の中だけ',
      text: '郵便番号、生年月日、お名前、メモは暗号化して保存し、どこにも送りません。予定は表示するだけで、占いの文章も端末の中で作ります。',
    },
    weather: {
      title: '天気は気象庁から',
      text: '気象庁に送るのは、府県などの予報区の番号だけです。',
    },
    map: {
      title: '地図はAppleまたはGoogleから',
      text: '地図を開くと、表示している範囲の地図画像を読み込みます。「マップで開く」は、その場所を地図アプリに渡します。',
    },
    tracking: {
      title: '追跡はしません',
      text: 'アカウント、位置情報の許可、利用状況の解析、外部の広告配信は使いません。',
    },
  },
  creditsTitle: 'データの出典とライセンス',
  credits: {
    weather: {
      title: '天気予報',
      text: '出典：気象庁ホームページ（気象庁の情報を加工して作成）',
    },
    postalCodes: {
      title: '郵便番号',
      text: '日本郵便の郵便番号データ',
    },
    municipalities: {
      title: '市区町村',
      text: '位置は © OpenStreetMap contributors（ODbL）、名称は総務省の全国地方公共団体コード',
    },
    places: {
      title: '神社・寺・宿・温泉',
      text: 'AIモデルが編んだ一覧を、© OpenStreetMap contributors（ODbL）とWikidata（CC0）で確認・補正',
    },
    strokes: {
      title: '漢字の画数',
      text: 'KANJIDIC © EDRDG（CC BY-SA 3.0）',
    },
    sunAndMoon: {
      title: '太陽と月の計算',
      text: 'tyme4ts（MIT License）',
    },
    planets: {
      title: '惑星と日の出の計算',
      text: 'Astronomy Engine（MIT License）',
    },
    fonts: {
      title: '書体',
      text: 'Noto Sans JP、Noto Serif JP（SIL Open Font License 1.1）',
    },
    icons: {
      title: 'アイコン',
      text: 'Ionicons（MIT License）',
    },
  },
};
