import type { ThemeTexts } from '@/types/fortuneTexts';

export const conversation: ThemeTexts = {
  name: 'conversation',
  overall: [
    'The answer you have been looking for may turn up in small talk.',
    'Put what is in your head on paper, and the next move will show itself.',
    'One short message can set a stalled plan rolling again.',
    'A walk around the block will give you something worth telling.',
  ],
  work: [
    'Start with the replies you owe. A prompt line from you improves someone else’s day as well.',
    'If the emails are going in circles, talk for five minutes. It may be simpler than it looked.',
    'Show your work before it is finished. An early comment is worth three late ones.',
    'Add one good example to your explanation. You will see it land.',
  ],
  money: [
    'Compare two shops before you choose. That little effort buys a lot of contentment.',
    'When in doubt, ask the person behind the counter. They know things the label does not.',
    'Jot down what you spend today in a single line. Noticing does half the tidying for you.',
    'A pen, a card or a stamp is money well spent. Pick one that makes you want to write.',
  ],
  relationships: [
    'Talk flows with a sibling or an old classmate. Trade your news, however slight.',
    'If a face comes to mind, send a line. They may have been about to do the same.',
    'Add one sentence to your usual hello. Plenty of friendships began with the weather.',
    'Say the thing you assume they already know. A small tangle will come loose.',
  ],
};

export const play: ThemeTexts = {
  name: 'enjoyment',
  overall: [
    'Where two choices are equally sensible, take the one that is more fun.',
    'Find one delicious thing and give it your full attention.',
    'Make something for the pleasure of it, and never mind whether it is good.',
    'People gather round when you stop trying so hard.',
  ],
  work: [
    'Share the idea while it is still rough. A playful suggestion will get a warm hearing.',
    'Turn the dull job into a race against the clock. It will be over before you mind it.',
    'Spend a moment on presentation. One picture or a touch of colour changes the response.',
    'Your best thought may arrive during a break. Have lunch somewhere other than your desk.',
  ],
  money: [
    'An outing will outlast an object. Choose whichever you would rather tell a friend about.',
    'Set today’s pocket money in advance. Playing within it is half the game.',
    'A small seasonal luxury suits the day. Have just the one, and savour it.',
    'Dig out the kit from an old hobby. There is plenty of delight in it yet, already paid for.',
  ],
  relationships: [
    'Every shared laugh brings you a step closer. Offer up one of your recent small disasters.',
    'Talk freely about what you love. Enthusiasm is your best look.',
    'Someone younger has something to show you. Try seeing it through their eyes.',
    'A casual invitation beats a grand plan. “Are you free tonight?” is all it takes.',
  ],
};

export const action: ThemeTexts = {
  name: 'action',
  overall: [
    'Start with your hands, and your head will catch up.',
    'Finish one thing you have been putting off, and the whole day gets lighter.',
    'Ten well-used minutes early on will set the rhythm for the rest.',
    'Cut the big aim into small pieces; each one done speeds the next.',
  ],
  work: [
    'Do the job you least fancy first. It is shorter than it looks from outside.',
    'If it takes two minutes, do it on the spot. You will feel the difference by evening.',
    'Go and look at the real thing. What you have seen for yourself will persuade others.',
    'Take one task at a time. Crossing each off supplies the energy for the next.',
  ],
  money: [
    'Deal with the bill or form that has been waiting. A corner of your mind will come free.',
    'Shop briskly, with a list. You have a keen sense today of what is needed.',
    'Polish the shoes or sew on the button. Mending will satisfy you more than replacing.',
    'You are moving fast, so take one breath at the till. A glance in the basket is all it needs.',
  ],
  relationships: [
    'Deeds say it best today. Carry the bag, hold the door, put the kettle on.',
    'You are a step ahead, so look back now and then. “What do you think?” keeps everyone with you.',
    'Talk comes more easily side by side. Suggest a walk, or share a chore.',
    'Make good on a “we must do that sometime”. Turning up is how affection gets believed.',
  ],
};

export const exploration: ThemeTexts = {
  name: 'discovery',
  overall: [
    'Take one different turning, and your thinking will change with the view.',
    'Find room today for something you have never done.',
    'The interesting part begins where the plan leaves off.',
    'A far-off town or an unfamiliar word will let some fresh air in.',
  ],
  work: [
    'Question one routine that everybody takes for granted. This is a good day for a small experiment.',
    'The way through may come from another field altogether. Read something you would normally skip.',
    'A change of seat is a change of mind. Carry the problem somewhere new.',
    'Put your hand up for something untried. Learning as you go is the right speed for it.',
  ],
  money: [
    'Step into a shop you always walk past. Starting with something small keeps it an adventure.',
    'Look up the fare to somewhere you long to see. Everyday thrift is easier with a destination.',
    'Borrow it or try it before you own it. An hour’s use tells you more than any description.',
    'Curiosities catch your eye today. If you know just where it would live, it may be a real find.',
  ],
  relationships: [
    'You will get on with someone from another place or generation. Enjoy the differences as they are.',
    'Write to a friend who lives far away. Their ordinary day will be a holiday from yours.',
    'Take familiar company somewhere unfamiliar. You may see an expression you have never seen before.',
    'Try the thing someone keeps recommending. Telling them what you thought will bring you closer.',
  ],
};

export const duty: ThemeTexts = {
  name: 'responsibility',
  overall: [
    'What you take on willingly today will be remembered to your credit.',
    'Straighten your collar, and your resolve will straighten with it.',
    'The care you take out of sight is noticed more than you know.',
    'Think where you would like to be in a year, and today’s order will be clear.',
  ],
  work: [
    'It is a good day to report or propose. Keep to three points and you will speak with ease.',
    'Deliver a little before you promised. That margin tends to bring the next opportunity.',
    'You may be asked to take the lead. Sharing out the work is part of carrying it.',
    'Keep a record of what you have achieved, without modesty. It adds up to more than you thought.',
  ],
  money: [
    'If it has to last, look at how it is made. Fewer and better is the mood of the day.',
    'Lay this month’s plans beside this month’s costs. A clear view settles most dithering.',
    'Get a card or a thank-you gift ready. Being on time matters more than being lavish.',
    'Settle up for that shared lunch. Tidiness in small sums earns a good name.',
  ],
  relationships: [
    'Bring your good manners to those closest to you. Courtesy is one way of saying they matter.',
    'Tell someone senior what you have in mind. You may find more backing than you expected.',
    'It is fine to decline what you cannot do. An honest no makes your yes worth having.',
    'Praise someone’s effort by name. Your word carries weight today.',
  ],
};

export const friends: ThemeTexts = {
  name: 'friendship',
  overall: [
    'An idea you would never have alone is waiting in company.',
    'Say aloud what you hope to do, and a helper may step forward.',
    'Introduce two people, and something good will start to move.',
    'Your energy today comes from people who do not care about your job title.',
  ],
  work: [
    'Share what you know early. The short cut appears once everyone’s pieces are on the table.',
    'If opinions split, go back to what you all want. You are well placed to be the bridge.',
    'Invite the quietest person to speak. They have the view that has been missing.',
    'Spread the credit widely. People will want to work with you again.',
  ],
  money: [
    'Things go further shared. The large box is just the right size when everyone has a hand in it.',
    'Mention the budget when the plan is first made. Everyone will come along more happily.',
    'Ask a friend who owns one before you buy. Their candour is the best guide going.',
    'Pass something you never use to someone who will. What comes back cannot be bought.',
  ],
  relationships: [
    'Look in on a group you have drifted from. Your seat is still there.',
    'A friend of a friend may be just your sort. Say yes to the introduction.',
    'Have a word with whoever is at the edge of the circle. They will remember it for a long time.',
    'Celebrate a friend’s good news as if it were yours. Gladness takes turns.',
  ],
};
