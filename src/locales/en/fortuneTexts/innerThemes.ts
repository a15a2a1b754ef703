import type { ThemeTexts } from '@/types/fortuneTexts';

export const self: ThemeTexts = {
  name: 'independence',
  overall: [
    'Ask yourself what you want before you ask anyone else.',
    'Each small thing you decide for yourself adds to your momentum.',
    'Give that long-nursed idea a first step with today’s date on it.',
    'Your own pace will take you furthest, even if it is nobody else’s.',
  ],
  work: [
    'Claim an hour alone before the day fills up. Work finished your own way will be the most satisfying.',
    'Lead with your conclusion. One clear sentence from you can move a whole discussion on.',
    'Make a rough draft while you wait for replies. People find it easier to follow something they can see.',
    'Begin with what you do best. The awkward jobs will feel lighter once you are moving.',
  ],
  money: [
    'Never mind the reviews. If you can picture yourself using it again and again, it has passed the test.',
    'Take a fresh look at something you handle every day. A tool that suits you repays more than its price.',
    'You can skip an expense that is only for show, and nobody will mind. Keep it for something you love.',
    'Write down three things you want and put them in order. The list will tell you what matters just now.',
  ],
  relationships: [
    'Start a sentence with “I think” and finish it honestly. People relax when they know where you stand.',
    'You need not agree to stay close. A little room suits both of you today.',
    'Be the one who does the inviting. Suggest a place as well, and the plan will make itself.',
    'Hold firm on one thing and let the rest go their way. It will come across as strength.',
  ],
};

export const resources: ThemeTexts = {
  name: 'taking stock',
  overall: [
    'Count what you already have before you count what is missing.',
    'Do the usual things with care; you are laying a step you will stand on later.',
    'Making one thing last will please you more than adding another.',
    'Do one small favour for the person you will be next week.',
  ],
  work: [
    'An old note or draft is about to earn its keep. Look through what you have before starting afresh.',
    'You have a good eye for dates and figures today. A quiet second check is how trust gets built.',
    'Write down the steps of a job you keep repeating. It will hand you back time from now on.',
    'Finishing today’s share today is achievement enough. Spend anything left over on setting up tomorrow.',
  ],
  money: [
    'Clear the receipts out of your wallet. Seeing your own habits is oddly calming.',
    'Tour the cupboards before the shops. Making do can turn into the best meal of the week.',
    'Is there a voucher asleep in a drawer somewhere? The day you remember it is the day to use it.',
    'Put a little aside for something you are looking forward to. The waiting becomes part of the treat.',
  ],
  relationships: [
    'Your everyday greeting does more than a speech could. Someone relies on your being the same as ever.',
    'Return the borrowed book, or send the overdue thanks. Small loyalties deepen a friendship.',
    'Old company is the most restful today. Seek out someone who needs nothing explained.',
    'Ask about something they mentioned last time. Having remembered is a present in itself.',
  ],
};

export const home: ThemeTexts = {
  name: 'belonging',
  overall: [
    'Open a window, and your thoughts will get an airing too.',
    'The best of today lies within a few steps of your own door.',
    'Make one corner that you will be glad to come back to.',
    'A warm meal, eaten slowly, will set more right than you expect.',
  ],
  work: [
    'Clear your desk before you begin. With less to hunt for, your ideas will line up on their own.',
    'Strengthen the base before you build outwards. Help the people nearest you first.',
    'Decide at the start when you will stop. An evening to look forward to keeps the mind sharp.',
    'Familiar tools in a familiar place bring out your best. The new method can wait until the groundwork is done.',
  ],
  money: [
    'Think towels, cups and pillows. A small change to something you touch daily goes on pleasing you.',
    'The treat today is home-made. Choose one ingredient that is in season and build around it.',
    'Let go of something you no longer use. Enjoy the space a while before you fill it.',
    'Try the shops on your own street. What you need is closer than you think.',
  ],
  relationships: [
    'Send your news to family, or to someone who feels like it. A call about nothing is the most welcome kind.',
    'Say thank you aloud to the person you see most. The whole room will soften a little.',
    'A difficult subject comes more easily across a table. A pot of tea will do.',
    'An old photograph can close a long distance. Send it to whoever it brings to mind.',
  ],
};

export const study: ThemeTexts = {
  name: 'learning',
  overall: [
    'Pick one “why” that has been nagging you and follow it to the end.',
    'Time spent thinking, with no rush to answer, will pay you back later.',
    'An old way of doing things holds a hint for a new problem.',
    'Open the book you left half read; the line you need may be next.',
  ],
  work: [
    'Read before you leap. A single earlier example could spare you a long detour.',
    'Take your puzzle to someone who has met it before. A good question makes its own good impression.',
    'Explain what you know to someone else. You will understand it better by the last sentence.',
    'Look one layer beneath the obvious problem. Once you have the cause, the cure may be simple.',
  ],
  money: [
    'Find out who made it, and from what. Things chosen with understanding tend to stay with you.',
    'Books and exhibitions give good value today. So does the library, for nothing.',
    'Glance over the payments that renew themselves. You will soon see which still suit you.',
    'Listen to a friend who shops well. One of their habits is worth borrowing.',
  ],
  relationships: [
    'Be the listener, and you will meet a side of someone that is new to you. Ask what happened next.',
    'A teacher or an older friend would love to hear from you. Tell them what became of their advice.',
    'One long conversation suits you better than a crowd. The pauses count as part of it.',
    'When you disagree, ask how they came to their view. You may find you started from the same place.',
  ],
};

export const rest: ThemeTexts = {
  name: 'quiet',
  overall: [
    'Take one thing off the list, and the rest will come into focus.',
    'A little time alone will fill the well again.',
    'If a feeling will not go into words, lend it to some music or a view.',
    'Close one finished chapter, and there will be room for the next.',
  ],
  work: [
    'Polish what you have before taking on more. One extra touch will make it recognisably yours.',
    'If you are stuck, get up and walk. The idea is waiting for you to stop looking.',
    'Work behind the scenes goes well. Give yourself half an hour with the notifications off.',
    'Stop while you still have something left. Tomorrow’s eyes will see at once what needs changing.',
  ],
  money: [
    'If a mood is doing the choosing, sleep on it. What you still want at breakfast is the real thing.',
    'The free pleasures are the deepest today. Try the evening sky, or a long bath.',
    'Thank yourself with something small. A favourite tea or a single flower is plenty.',
    'Give your wallet the day off. You will notice how good the things you own already are.',
  ],
  relationships: [
    'The reply can wait until you feel ready. Words chosen slowly land gently.',
    'Stay near someone you can be silent with. Neither of you has to be entertaining.',
    'There is no need to decode that passing remark. Take the kinder meaning and leave it there.',
    'A small old grievance is ready to be put down. Save some of that forgiveness for yourself.',
  ],
};

export const partnership: ThemeTexts = {
  name: 'kindness',
  overall: [
    'Offer a small kindness first, and watch it return by another door.',
    'Let someone take the other handle of what you have been carrying.',
    'Look after the one person in front of you, and the day will follow.',
    'Accepting help gracefully is a way of being generous too.',
  ],
  work: [
    'Picture what the next person has to do with your work. One line of explanation could save their afternoon.',
    'Two heads are quicker today. Ask someone whose strengths are unlike yours.',
    'It is a good day for finding terms that suit everyone. Hear their side first and the middle will appear.',
    'Take one task off a busy colleague. After your own is done will be soon enough.',
  ],
  money: [
    'Shopping is more fun for someone else today. Choose what shows you noticed, whatever it costs.',
    'If you will both use it, choose it together. The choosing becomes part of its story.',
    'Buy your usual things from a shop you want to see thrive. The same sum will feel better spent.',
    'You are in an open-handed mood. Settle on a limit first, then enjoy every bit of the giving.',
  ],
  relationships: [
    'Tell someone exactly what you admire in them. They will keep it longer than you imagine.',
    '“That sounds hard” will help more than advice. Hear the story out.',
    'Fix a date with someone dear to you. Even a small plan brightens the days before it.',
    'Ask plainly for what you would like. Someone has been hoping to be needed.',
  ],
};
