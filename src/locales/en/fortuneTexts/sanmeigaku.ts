import type { SanmeigakuMeanings } from '@/types/fortuneTexts';

export const sanmeigaku: SanmeigakuMeanings = {
  mainStars: {
    貫索: {
      gift: 'holding your course',
      nature:
        'Fashions and majorities leave you unmoved, and once convinced you stay so for years. You do your finest work when given a patch of your own.',
    },
    石門: {
      gift: 'bringing people together',
      nature:
        'You talk to everyone at eye level, and circles form around you before you notice. Under the easy manner is a firm resolve to stand by your own.',
    },
    鳳閣: {
      gift: 'enjoying things as they are',
      nature:
        'You see what is there and describe it without fuss. Your pleasure in a good meal or a change of season loosens everybody’s shoulders.',
    },
    調舒: {
      gift: 'sensing what others miss',
      nature:
        'You stop where most people walk past, and make something of your own from what you find. Solitude is your workshop.',
    },
    禄存: {
      gift: 'wholehearted generosity',
      nature:
        'Your hand is out to help before you have thought about it. A delighted face is your favourite reward, and that warmth draws both people and chances.',
    },
    司禄: {
      gift: 'building little by little',
      nature:
        'You keep up the small daily preparations that put time on your side. You make few grand promises, yet those close to you feel safest when you are near.',
    },
    車騎: {
      gift: 'getting straight to it',
      nature:
        'When something needs doing you are already on your feet, with no games played. You run fastest for someone else’s sake, and your example moves people more than speeches do.',
    },
    牽牛: {
      gift: 'seeing a duty through',
      nature:
        'You take pride in being trusted, and you finish things properly. Your standards are the same when nobody is looking, and over the years that becomes your name.',
    },
    龍高: {
      gift: 'learning in unfamiliar places',
      nature:
        'You would rather go and see than be told. From beyond the usual fences you bring back ways of doing things that nobody at home had thought of.',
    },
    玉堂: {
      gift: 'understanding and explaining',
      nature:
        'You respect what earlier generations worked out, and you like to follow it step by step. Since you can make hard things plain, you often end up as the teacher.',
    },
  },
  subordinateStars: {
    天貴: 'It brings the eagerness of a child with a new satchel, proud to be learning.',
    天恍: 'Longing leads you away from the familiar and into colourful company.',
    天南: 'It gives you the nerve to speak up and press ahead.',
    天禄: 'You test each step, hone your craft and become the one people rely on.',
    天将: 'The strongest of the twelve, it is happiest with others to lead.',
    天堂: 'You stand back far enough to see the whole, and your mild advice is prized.',
    天胡: 'Imagination runs high, fed by music, stories and other weightless things.',
    天極: 'Asking for little, you settle quietly into any surroundings.',
    天庫: 'You dig deep into one subject, and find joy in keeping old things alive.',
    天馳: 'You live in bright bursts, with several errands on the go at once.',
    天報: 'Change itself feeds you, and you try one talent after another.',
    天印: 'An unaffected charm brings helping hands without your asking.',
  },
  directions: {
    north: 'your elders',
    south: 'younger people',
    east: 'friends',
    west: 'loved ones',
  },
  lifeStages: { youth: 'youth', middleAge: 'middle years', oldAge: 'later life' },
};
