export const onboarding = {
  tagline: '暦と天気と方位を、毎朝ひとつの画面で。',
  start: 'はじめる',
  skip: 'あとで設定する',
  postalCodeMissing: '郵便番号を入力するか、「あとで設定する」を選んでください。',
  skipInvalid: {
    title: '誤った項目を破棄しますか？',
    message: '正しく入力できている項目は保存します。残りは、あとから「設定」で入力できます。',
    confirm: '破棄してはじめる',
  },
};
