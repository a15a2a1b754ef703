import type { FortunePhrases } from '@/types/fortuneTexts';

const BODIES = { sun: '太陽', moon: '月' };

function joinNouns(nouns: string[]): string {
  return nouns.join(nouns.length > 2 ? '、' : 'と');
}

export const phrases: FortunePhrases = {
  joinSentences: (sentences) => sentences.join(''),
  introduceDayStem: (stem, image) => `あなたは、${image}のような${stem.ruby}の人です。`,
  describeOuterPillars: (year, month) =>
    year.trait === month.trait
      ? `生い立ちを表す{年柱|ねんちゅう}の${year.pillar.ruby}と、社会での顔を表す{月柱|げっちゅう}の${month.pillar.ruby}は、どちらも${year.trait}を示しています。`
      : `生い立ちを表す{年柱|ねんちゅう}は${year.pillar.ruby}で、${year.trait}を受け継いでいます。社会での顔を表す{月柱|げっちゅう}は${month.pillar.ruby}。外では${month.trait}が頼りにされるでしょう。`,
  describeHourPillar: ({ pillar, trait }) =>
    `晩年を表す{時柱|じちゅう}は${pillar.ruby}。年とともに、${trait}に磨きがかかります。`,
  missingHourPillar: '生まれた時刻がわかると、晩年を表す{時柱|じちゅう}も読めます。',
  introduceCenterStar: (star) => `{算命学|さんめいがく}で本質を表す中心の星は、${star.ruby}。`,
  describeDirections: (people, star, gift, sentenceIndex) => {
    const company = people.join(people.length > 2 ? '、' : 'や');
    if (sentenceIndex === 0) return `${company}の前では、${star.ruby}の「${gift}」が表に出ます。`;
    if (sentenceIndex === 1) return `${company}が頼りにするのは、${star.ruby}の「${gift}」。`;
    if (sentenceIndex === 2) return `${company}といるときは${star.ruby}が働き、「${gift}」が生きてきます。`;
    return `そして${company}には、${star.ruby}の「${gift}」を見せるでしょう。`;
  },
  introduceLifeStages: (stages, star) => `${joinNouns(stages)}の星は${star.ruby}。`,
  introduceLifePalace: (stars) =>
    `{紫微斗数|しびとすう}で人柄を表す{命宮|めいきゅう}には、主星が${stars.length === 1 ? 'ひとつ輝いて' : 'ふたつ並んで'}います。`,
  introduceBorrowedStars: (stars) =>
    `手がかりは、向かいの宮にある${stars.length === 1 ? '' : 'ふたつの'}星です。`,
  describeBodyPalace: (palace, topic) =>
    `後半生の重心を示す{身宮|しんきゅう}は${palace.ruby}に重なり、年とともに、${topic}が大切になっていきます。`,
  missingPalaces:
    '{紫微斗数|しびとすう}の十二の宮は生まれた時刻で決まるため、ここでは生まれ年の{四化|しか}を読みます。',
  introduceSign: (body, sign) =>
    body === 'sun'
      ? `生き方の軸を表す太陽は、あなたが生まれたとき${sign.ruby}にありました。`
      : `素顔の心を表す月は、あなたが生まれたとき${sign.ruby}にありました。`,
  introduceSignChange: (body, before, after) =>
    `あなたが生まれた日に、${BODIES[body]}は${before.ruby}から${after.ruby}へ移りました。どちらになるかは生まれた時刻で決まるので、両方をご紹介します。`,
  introduceSignCandidate: (sign) => `${sign.ruby}なら、`,
  introduceLifePath: (lifePathNumber) => `あなたのライフパスナンバーは${lifePathNumber}。`,
  introducePersonalYear: (personalYear) => `今年は、あなたにとって「${personalYear}」の年。`,
  introduceNameElements: (elements) =>
    `名前全体の釣り合いを表す{三才|さんさい}は、${elements.map(({ ruby }) => ruby).join('・')}。`,
  compareStars: (relation, sanmeigaku, ziwei) => {
    if (relation === 'equal') {
      return `ふたつの占いは、ここで一致します。${sanmeigaku.star.ruby}も${ziwei.star.ruby}も、「${ziwei.instinct}」を大切にする星です。`;
    }
    const contrast = `${sanmeigaku.star.ruby}が求めるのは「${sanmeigaku.instinct}」、${ziwei.star.ruby}が求めるのは「${ziwei.instinct}」。`;
    return relation === 'generating'
      ? `ふたつの占いは、互いを後押ししています。${contrast}`
      : `ふたつの占いは、ここで引っ張り合います。${contrast}`;
  },
  describeMissingInstinct: (element, instinct) =>
    `星が求める「${instinct}」は${element.ruby}の働きですが、あなたの五行には見当たりません。生まれつきの癖というより、経験を重ねて花開く才能なのでしょう。`,
  summarizeNature: (stem, image, centerStar, gift) =>
    `${image}のような${stem.ruby}の人。中心の${centerStar.ruby}は、${gift}です。`,
  introduceStarDay: (pillar, star, theme) =>
    `${pillar.ruby}の今日は、あなたに${star.ruby}がめぐり、「${theme}」がテーマになります。`,
  introduceNameDay: (pillar, theme) =>
    `今日の{干支|かんし}の${pillar.ruby}を{人格|じんかく}の数に重ねると、「${theme}」というテーマが浮かびます。`,
  introducePalaceDay: (pillar, palace, theme) =>
    `${pillar.ruby}の今日は、あなたの${palace.ruby}に光が当たり、「${theme}」がテーマになります。`,
  introduceTransformationDay: (pillar, star, theme) =>
    `${pillar.ruby}の今日は、${star.ruby}に{化禄|かろく}がつき、「${theme}」がテーマになります。`,
  introduceMoonDay: (todaySign, birthSign, theme) => {
    if (birthSign === null) return `今日の月は${todaySign.ruby}にあり、「${theme}」を照らしています。`;
    if (birthSign.label === todaySign.label)
      return `今日の月はあなたと同じ${todaySign.ruby}にあり、「${theme}」を照らしています。`;
    return `今日の月は${todaySign.ruby}。${birthSign.ruby}のあなたには、「${theme}」を照らす位置です。`;
  },
  introducePersonalDay: (personalDay, theme) => `今日のあなたの数は${personalDay}で、テーマは「${theme}」。`,
  addAgreeingPalace: (palace) =>
    `{紫微斗数|しびとすう}でも${palace.ruby}の日にあたり、ふたつの占いが同じ方向を指しています。`,
  addDifferingPalace: (palace, theme) =>
    `{紫微斗数|しびとすう}では${palace.ruby}の日にあたり、「${theme}」がもうひとつの鍵です。`,
};
