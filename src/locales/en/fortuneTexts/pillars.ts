import type { PillarMeanings } from '@/types/fortuneTexts';

export const pillars: PillarMeanings = {
  stems: {
    甲: {
      image: 'a tall tree reaching for the sky',
      trait: 'honest ambition',
      nature:
        'Once you have chosen a direction you grow towards it, ring by ring. You dislike anything crooked, and people gather in your shade because they know where they stand. Letting your branches sway now and then only thickens the trunk.',
    },
    乙: {
      image: 'a wild flower that bends with the wind',
      trait: 'easy cooperation',
      nature:
        'Wherever you are planted you find the light, usually by twining with others. Your manner is soft, yet few people spring back so reliably. Because you adapt so well, remember to say what you would like.',
    },
    丙: {
      image: 'the sun shining on everyone alike',
      trait: 'open-hearted cheer',
      nature:
        'Rooms brighten when you arrive, and your frankness makes others frank. Clouds seldom stay with you for long. Even the sun takes the night off, and you shine longer when you do the same.',
    },
    丁: {
      image: 'a lantern in the dark',
      trait: 'quiet passion',
      nature:
        'You may seem calm, but something in you never goes out. You notice whoever is sitting in the shadows and bring warmth exactly there. With a person or a place to shelter you from the wind, your flame stands tallest.',
    },
    戊: {
      image: 'a mountain',
      trait: 'unshakeable calm',
      nature:
        'Little rattles you, and there is room on your slopes for all sorts. You are slow to start, and slower still to abandon what you have taken on. Come down to the village occasionally; your world widens each time.',
    },
    己: {
      image: 'a well-tended field',
      trait: 'nurturing warmth',
      nature:
        'You turn whatever you see and hear into nourishment, and you have the patience to bring people on. Being easy to approach, you collect confidences. Remember that the best fields are given a fallow season.',
    },
    庚: {
      image: 'steel made stronger by forging',
      trait: 'decisiveness',
      nature:
        'You step forward while others are still weighing things up, and a hard problem wakes you up. Your straight dealing lends people courage. Add a word of thanks to your sharpest remarks and you will never lack allies.',
    },
    辛: {
      image: 'a polished jewel',
      trait: 'fine discernment',
      nature:
        'You see small differences that others miss, and you keep refining until a thing is right. Your sensitivity is the source of your grace. The stone is already precious while it is still being cut.',
    },
    壬: {
      image: 'a great river on its way to the sea',
      trait: 'free-ranging imagination',
      nature:
        'You keep moving, and everything you meet becomes part of the current. When a rock blocks the way you find a route around it. Once you know which sea you are heading for, your force is remarkable.',
    },
    癸: {
      image: 'rain soaking into the ground',
      trait: 'gentle understanding',
      nature:
        'You do your good gradually and mostly unseen. You sense moods early, and you have the persistence that hollows stone. When feelings collect, let them run off in talk with someone you trust.',
    },
  },
  elements: {
    木: {
      strong:
        'Wood is plentiful, giving you the drive to grow in your own direction. When your plans put out too many branches, a little pruning makes for larger fruit.',
      missing:
        'Wood does not appear, so fitting in comes more naturally than insisting. Tending one thing over a long time will give you a backbone of your own making.',
    },
    火: {
      strong:
        'You have a good deal of Fire, and can pass on a feeling while it is still hot. Stop to gather fuel and you will burn all the longer.',
      missing:
        'Without Fire, you keep a cool head when others are carried away. When you are pleased, show a little more than feels necessary; it will arrive as just enough.',
    },
    土: {
      strong:
        'Earth lies deep in your chart, so people and problems can rest their weight on you. When you are holding a lot, turn the soil and let some air in.',
      missing:
        'Having no Earth, you travel light and are not tied to one spot. A small routine, such as a regular breakfast, gives you all the ground you need.',
    },
    金: {
      strong:
        'Metal is strong, which makes you quick to decide and quick to act. Allow for the shades between black and white, and that edge serves you even better.',
      missing:
        'Metal is absent, the mark of someone too kind to cut things off. When you cannot choose, try giving yourself a date to choose by.',
    },
    水: {
      strong:
        'Water runs high, so you think deeply and take the shape that the moment needs. When thoughts go round in eddies, writing them down clears the stream.',
      missing:
        'With no Water showing, you meet what is in front of you and seldom brood. A few still minutes at the end of the day will turn experience into wisdom.',
    },
  },
  dayStems: {
    甲: {
      supply: 'The day also brings the Wood you lack, which helps with setting a distant goal.',
      surplus: 'More Wood joins your own, so give an inch if you feel yourself digging in.',
    },
    乙: {
      supply: 'A little of your missing Wood arrives too: enough to sow a new habit.',
      surplus: 'Your Wood is apt to run wild today, so tend one shoot and leave the others.',
    },
    丙: {
      supply: 'The Fire you lack shines in as well, and feelings are easier to show.',
      surplus: 'More Fire joins your own, so find some shade between efforts.',
    },
    丁: {
      supply: 'A spark of your missing Fire helps you notice what you are fond of.',
      surplus: 'With Fire upon Fire, follow any enthusiasm with a slow, dim evening.',
    },
    戊: {
      supply: 'The day lends you the Earth you lack, and with it the patience to settle to things.',
      surplus: 'More Earth joins your own, so make a point of staying light on your feet.',
    },
    己: {
      supply: 'Some of your missing Earth arrives too, and putting things in order comes easily.',
      surplus: 'Your Earth lies thick today, so leave other people their own luggage.',
    },
    庚: {
      supply: 'The Metal you lack is on hand as well, to help with a lingering decision.',
      surplus: 'More Metal joins your own, so take a breath before delivering a verdict.',
    },
    辛: {
      supply: 'A glint of your missing Metal shows you what to keep and what to part with.',
      surplus: 'Your Metal is extra keen today, so mark everyone generously, yourself included.',
    },
    壬: {
      supply: 'The Water you lack flows in too, bringing a wider view.',
      surplus: 'More Water joins your own, so pick a shore to come back to.',
    },
    癸: {
      supply: 'A shower of your missing Water helps other people’s words sink in.',
      surplus: 'Your Water runs deep today, so interrupt long thoughts with a hot drink.',
    },
  },
  evenBalance: 'No single element dominates, so you can bring a different strength to each occasion.',
  completeBalance: 'All five elements are present, which gives you something in common with almost anyone.',
};
