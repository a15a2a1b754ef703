import type { NameMeanings } from '@/types/fortuneTexts';

export const names: NameMeanings = {
  totals: {
    whole: {
      favourable: (total) =>
        `Your whole name, which stands for the sweep of your life, has ${total} strokes, a count long held to be fortunate. Steady effort tends to bear fruit, and the name fits you better each year.`,
      mixed: (total) =>
        `Your whole name, which stands for the sweep of your life, has ${total} strokes, a count that knows both fair winds and headwinds. The choices you make as the weather turns become your own story.`,
      care: (total) =>
        `Your whole name, which stands for the sweep of your life, has ${total} strokes, a count that improves with tending. What you learn the long way round becomes your surest support later on.`,
    },
    person: {
      favourable: (total) =>
        `At the heart of the name, a Person total of ${total} lets people see your good qualities straight away.`,
      mixed: (total) =>
        `At the heart of the name, a Person total of ${total} holds daring and caution under one roof.`,
      care: (total) =>
        `At the heart of the name, a Person total of ${total} belongs to someone whose worth is discovered gradually.`,
    },
    earth: {
      favourable: (total) =>
        `The Earth total, for inborn gifts, is ${total}: what you loved as a child still powers you.`,
      mixed: (total) =>
        `The Earth total, for inborn gifts, is ${total}: trying a bit of everything has left you resourceful.`,
      care: (total) =>
        `The Earth total, for inborn gifts, is ${total}: the things that came slowly are the ones you can teach.`,
    },
    outer: {
      favourable: (total) =>
        `In company, your Outer total of ${total} suggests that help turns up when you need it.`,
      mixed: (total) =>
        `In company, your Outer total of ${total} suggests that each friend brings out a different you.`,
      care: (total) =>
        `In company, your Outer total of ${total} favours a few deep ties over many light ones.`,
    },
  },
  personElements: {
    木: 'Its element is Wood, so however mild you look, you are always reaching a little higher.',
    火: 'Its element is Fire, and people are drawn by the way your face lights up.',
    土: 'Its element is Earth, which gives you room to hear anyone out.',
    金: 'Its element is Metal, and you keep the promises you make to yourself.',
    水: 'Its element is Water, so you watch closely and then move with whoever you meet.',
  },
  elementRatings: {
    favourable: 'They sit easily together, putting both your background and your talents on your side.',
    mixed: 'One pair supports and the other spurs, so you get comfort and challenge in equal parts.',
    care: 'These are lively neighbours, and you thrive in a pattern of your own making.',
  },
};
