export const ad = {
  label: '広告',
  luckyDaySearch: { title: '大切な日を、よい日に', message: '目的に合う吉日を探せます' },
  ehoMap: { title: '今年の恵方へ出かけませんか', message: '恵方の神社や温泉を地図で探せます' },
  articles: { title: '季節の行事を楽しむ', message: '由来と過ごし方を読みもので' },
};
