export const onboarding = {
  tagline: '暦と天気と方位を、毎朝ひとつの画面で。',
  start: 'はじめる',
  skip: 'あとで設定する',
  postalCodeMissing: '郵便番号を入力するか、「あとで設定する」を選んでください。',
};
