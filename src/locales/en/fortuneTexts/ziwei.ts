import type { ZiweiMeanings } from '@/types/fortuneTexts';

import { getSubject, mentionTerm } from './mentionTerm';

export const ziwei: ZiweiMeanings = {
  majorStars: {
    紫微: (star) =>
      `${getSubject(star)} sits at the still centre of the sky, and gives you a dignity you hate to fall short of. Final decisions find their way to you, and good advisers bring out your best.`,
    天機: (star) =>
      `${getSubject(star)} sees how things work and what will happen two moves on. Ideas reach you in flocks, and talking them over shows which one to keep.`,
    太陽: (star) =>
      `${getSubject(star)} works for everyone and keeps no account. You are most yourself out in the open, saying what you believe.`,
    武曲: (star) =>
      `${getSubject(star)} prefers results to speeches. You may not say much, but a promise from you is as good as done.`,
    天同: (star) =>
      `${getSubject(star)} looks for the way that leaves everyone comfortable. You are an expert in small happinesses, and faces soften around you.`,
    廉貞: (star) =>
      `${getSubject(star)} pairs a cool head with a hot heart. You keep to a code of your own, and your concentration on a chosen aim can astonish people.`,
    天府: (star) =>
      `${getSubject(star)} keeps a full storehouse and knows how to make it grow. Your unhurried way tells people that things are in safe hands.`,
    太陰: (star) =>
      `${getSubject(star)} lights up what goes unsaid. You notice feelings, love a well-kept home, and come to fullness quietly, in your own time.`,
    貪狼: (star) =>
      `${getSubject(star)} has an appetite for everything life serves. What you take up for fun has a way of becoming a skill, or a circle of friends.`,
    巨門: (star) =>
      `${getSubject(star)} lets nothing through unexamined. You check for yourself, so when you do speak, other people’s doubts clear.`,
    天相: (star) =>
      `${getSubject(star)} holds the seal, and uses it fairly. Placed between two sides, you find the answer that lets both keep their dignity.`,
    天梁: (star) =>
      `${getSubject(star)} stays straight so that others can shelter beneath it. Whatever your age, you are the first person people think of in a fix.`,
    七殺: (star) =>
      `${getSubject(star)} rides out ahead, and likes the hill to be steep. You make your own decisions and own the results, which is how paths get made.`,
    破軍: (star) =>
      `${getSubject(star)} is never afraid to begin again. You shed a skin at each turning point, and stuck situations start moving when you arrive.`,
  },
  emptyLifePalace:
    'In zi wei dou shu your Life palace holds no major star. That marks someone cast in no fixed mould, who learns from every person and place.',
  starTopics: {
    紫微: 'taking the lead',
    天機: 'thinking things out',
    太陽: 'working for others',
    武曲: 'delivering results',
    天同: 'keeping life pleasant',
    廉貞: 'living up to your ideals',
    天府: 'looking after what you have',
    太陰: 'making a home',
    貪狼: 'following your curiosity',
    巨門: 'putting things into words',
    天相: 'acting as go-between',
    天梁: 'standing up for what is right',
    七殺: 'tackling hard things',
    破軍: 'starting afresh',
    左輔: 'backing up your friends',
    右弼: 'helping without fuss',
    文昌: 'studying and writing',
    文曲: 'expressing what you feel',
  },
  palaceTopics: {
    命: 'living in your own way',
    兄弟: 'the company of siblings and old friends',
    夫妻: 'life with a partner',
    子女: 'bringing on the next generation',
    財帛: 'making your own living',
    疾厄: 'keeping a good daily rhythm',
    遷移: 'getting out into the world',
    奴僕: 'your circle of friends',
    官禄: 'doing work that counts',
    田宅: 'home life',
    福徳: 'time that feeds the spirit',
    父母: 'learning from those who went before',
  },
  transformations: {
    化禄: (star, topic) =>
      `The blessing of your birth year falls on ${mentionTerm(star)}, so good things reach you through ${topic}.`,
    化権: (star, topic) =>
      `Its authority goes to ${mentionTerm(star)}: you are surest of yourself when ${topic}.`,
    化科: (star, topic) => `With renown on ${mentionTerm(star)}, you become known for ${topic}.`,
    化忌: (star, topic) =>
      `Attachment rests on ${mentionTerm(star)}. You may try too hard at ${topic}, but all that care is what gives you depth.`,
  },
};
