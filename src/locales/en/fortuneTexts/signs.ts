import type { SignMeanings } from '@/types/fortuneTexts';

export const signs: SignMeanings = {
  sun: {
    aries:
      'Like the first shoot of spring, you start what nobody else has started. There is hardly a gap between your wanting and your doing, and that directness blows away other people’s doubts. With a friend who enjoys finishing things, you can go anywhere.',
    taurus:
      'You trust what you can touch, taste and test for yourself. You take your time, and what you learn stays learnt for life. Keep your favourites, by all means, and try a spoonful of something new beside them.',
    gemini:
      'You carry interesting things from one person to the next, as the wind carries seeds. Two pursuits at once suit you, and you can find a way into conversation with anyone. What you pick up on detours connects in the end.',
    cancer:
      'Your joy is in making a place where the people you love can let their guard down. You are mild until someone needs protecting, and then you are formidable. Fuss over yourself as kindly as you do over them.',
    leo: 'You treat your life as something to be made, and made handsomely. Your enjoyment heartens people, and your praise helps them grow. What you keep doing on days without applause will be your deepest pride.',
    virgo:
      'You find the order hidden in a muddle and turn it into something useful. Attention to detail is your way of showing love. Use that sharp eye, sometimes, to count what is already right.',
    libra:
      'You walk round to see things from the other side, looking for the point of balance. You love what is beautiful and what is fair, and gatherings are more gracious with you in them. When you weigh a choice, put your own wishes on the scales too.',
    scorpio:
      'You would rather know one thing to the bottom than skim a hundred. Your trust is slowly given and very hard to undo. At each turning point you dive deep, and surface as someone new.',
    sagittarius:
      'You have to find out what is over the horizon. Even your mishaps come home as good stories, and that gives other people hope. The further off the target, the more it pays to check your bootlaces.',
    capricorn:
      'You can look at a summit and work out today’s step. Long tasks do not put you off, and in your hands a dream becomes something that works. Write the stops for the view into your route as well.',
    aquarius:
      '“Everyone does it” has never struck you as a reason, and you can usually see a better arrangement. Rank means little to you, so your friends are wonderfully assorted. Explain your early ideas patiently and the times will catch up.',
    pisces:
      'You feel other people’s joys and sorrows almost as your own. Your imagination can comfort someone whom reason cannot reach. Climb onto the bank now and then, to check which of the feelings are yours.',
  },
  moon: {
    aries:
      'Your feelings flare quickly and leave no smoke. When something is bothering you, moving about helps more than mulling. You relax with people to whom you can say it straight away.',
    taurus:
      'The usual chair and the usual supper bring you real peace. Your heart moves slowly and dislikes being hurried. Keep something soft or well worn within reach.',
    gemini:
      'You find out what you feel by talking about it. Boredom tires you more than work, and a new subject is as good as a rest. A few lines in a notebook will quieten a busy head at night.',
    cancer:
      'Your feelings come and go as fully as the tides. You remember kindnesses for years, and keep the things that remind you of them. Nothing restores you like a meal with your own people.',
    leo: 'Somewhere in you is a child who loves to delight and be noticed. Near people who say “well done” and mean it, your warmth overflows. Celebrate your small victories properly.',
    virgo:
      'When your surroundings are in order, so are you. You show affection by being useful, often before anyone asks. Allow yourself an hour that serves no purpose, and feel your shoulders drop.',
    libra:
      'A peaceful room and a pleasant conversation put you right. Good things seem twice as good to you when shared. Before you say “I don’t mind”, check whether you do.',
    scorpio:
      'Beneath a still surface you feel things very deeply. One person who knows the truth means more to you than a crowd of well-wishers. Undisturbed time turns your emotions into strength.',
    sagittarius:
      'With something to look forward to, you can get through almost anything. You are most loyal where you feel most free. On low days, go where there is plenty of sky.',
    capricorn:
      'You can rest once you know that things are taken care of. You seldom complain, and you show love by being dependable. There are people who like you just as much when you are doing nothing.',
    aquarius:
      'You can watch your own moods from a little way off. Your lasting bonds are with people who respect that space. The hobby that others find odd is your sanctuary.',
    pisces:
      'You soak up the mood of a room like a sponge. Music, stories and daydreams rinse it out again. After a crowd, give yourself a generous stretch alone.',
  },
};
