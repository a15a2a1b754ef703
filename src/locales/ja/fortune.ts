export const fortune = {
  teaser: {
    title: '今日の占い',
    notFact: '事実ではありません',
    invitation: '生年月日を入れると、毎日の占いが読めます。',
  },
};
