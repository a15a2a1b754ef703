import type { MonthName, MoonPhase } from '@/domain/almanac';

export const monthNames: Record<MonthName, string> = {
  mutsuki: '親しい人が集まり、{睦|むつ}み合う月という説があります。',
  kisaragi: '寒さに衣を重ねる「{衣更着|きさらぎ}」から、という説があります。',
  yayoi: '草木がいよいよ生い茂る「いやおい」から、といわれます。',
  uzuki: '{卯|う}の花が咲く月という説があります。',
  satsuki: '{早苗|さなえ}を植える月という説があります。',
  minazuki: '「無」は「の」の意味で、田に水を引く「水の月」という説があります。',
  fumizuki: '七夕に詩歌や{文|ふみ}を供える月、稲の穂がふくらむ月などの説があります。',
  hazuki: '木の葉が落ち始める月という説があります。',
  nagatsuki: '夜が長くなる「{夜長月|よながづき}」から、という説があります。',
  kannazuki: '神を{祀|まつ}る「神の月」という説や、神々が{出雲|いずも}へ出かける月という言い伝えがあります。',
  shimotsuki: '霜が降りる月という意味だといわれます。',
  shiwasu: '僧も走り回るほど忙しい月、という説がよく知られています。',
};

export const moonPhases: Record<MoonPhase, string> = {
  newMoon: '月が太陽と同じ方向にあり、姿は見えません。',
  waxingCrescent: '夕方の西の空で、細い月が日ごとにふくらんでいきます。',
  firstQuarter: '右半分が光る半月で、日暮れに南の空にかかります。',
  waxingGibbous: '午後に昇る月が、日ごとに丸みを増していきます。',
  fullMoon: '丸い月が日暮れごろに昇り、ひと晩じゅう空にあります。',
  waningGibbous: '月の出が日ごとに遅くなり、右側から欠けていきます。',
  lastQuarter: '左半分が光る半月で、真夜中ごろに昇ります。',
  waningCrescent: '明け方の東の空で、月が日ごとに細くなっていきます。',
};
