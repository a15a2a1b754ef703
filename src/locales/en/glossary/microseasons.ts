import type { Microseason } from '@/domain/almanac';
import { getCyclicItem } from '@/domain/cycle';

/** Indexed by `Microseason`. */
const DESCRIPTIONS: readonly string[] = [
  // risshun
  'A wind from the east loosens the ice on ponds and rivers, a little at a time.',
  'The bush warbler tries out its song in the hills. The first attempts are not quite right.',
  'Fish move beneath the cracks in the thinning ice. Spring has reached the water too.',
  // usui
  'Rain sinks in, and the hard ground softens and begins to breathe.',
  'Haze settles on the far hills and softens every outline.',
  'Pale green shows under the dry grass and at the tips of the branches.',
  // keichitsu
  'Small creatures come up from their winter shelters, as if opening a door.',
  'Peach buds unfold. The old name writes “to blossom” with the character for a smile.',
  'After a winter in the chrysalis, white butterflies drift over the rapeseed flowers.',
  // shunbun
  'Sparrows hurry to and from the eaves with dry grass in their beaks.',
  'The cherries begin to flower. On familiar streets, people slow down and look up.',
  'Spring thunder sounds in the distance. It passes quickly and leaves the air milder.',
  // seimei
  'Swallows come in from across the sea, some to the very eaves they left last year.',
  'The geese that stayed the winter form their lines and set off north.',
  'The air holds more water now, and a faint rainbow may follow a shower.',
  // kokuu
  'At the water’s edge, reeds push their pointed shoots above the surface.',
  'With little frost left to fear, rice seedlings grow quickly in their beds.',
  'Tree peonies open their great, unhurried flowers and bring spring to a close.',
  // rikka
  'As water fills the paddies, the frogs begin their evening chorus.',
  'Earthworms come to the surface. Mostly unseen, they keep the soil turned.',
  'Shoots break through the floor of the bamboo grove, taller every morning.',
  // shoman
  'Silkworms feed eagerly on mulberry leaves, with a sound once likened to light rain.',
  'This season is named for the safflower, source of dye and rouge. Its flowers open yellow and slowly redden.',
  'The wheat turns gold. Amid the green of early summer, these fields alone wear autumn colours.',
  // boshu
  'Tiny mantises stream out of the egg cases laid last autumn.',
  'Fireflies glow beside the water. People once thought that they were born from decaying grass.',
  'Plums ripen to yellow in the rain. It is the time to salt them for umeboshi.',
  // geshi
  'While everything else grows greener, the flower spikes of self-heal turn brown.',
  'Purple and white irises stand along the water in the rain.',
  'The crow-dipper, a medicinal herb, comes up. For farmers it was the sign to finish planting the rice.',
  // shousho
  'A hot wind blows from the south, and the clouds take on their summer shapes.',
  'Lotus flowers open at dawn. They close by midday, so go early to see them.',
  'This year’s young hawks practise flying and hunting, ready to live on their own.',
  // taisho
  'The paulownia, purple with flowers in early summer, sets seed on its high branches.',
  'Heat rises from the damp ground. Shade and cold water are all anyone asks for.',
  'Clouds tower up and a downpour rinses the town. The breeze that follows is the best of the day.',
  // risshu
  'Now and then a cool breeze slips through the heat. It is the first hint of autumn.',
  'At dawn and dusk, the clear call of the higurashi cicada rings through the trees.',
  'In the early morning, thick fog lies over woods and water.',
  // shosho
  'The husks of the cotton plant part, and soon the white fibre shows.',
  'The heat subsides at last, and sky and earth grow calm.',
  'The rice fills out and bows under its own weight. Harvest is close.',
  // hakuro
  'Dew on the grass shines white in the morning light.',
  'Wagtails bob along the riverbank with their high, thin calls.',
  'With their young raised, the swallows leave for the south, and the eaves go quiet.',
  // shubun
  'Summer’s thunder dies away, and small dappled clouds spread across the sky.',
  'Insects burrow into the ground, making an early start on winter.',
  'Farmers let the water out of the paddies, ready for the harvest.',
  // kanro
  'Geese fly in from the north, as if to take the swallows’ place.',
  'Chrysanthemums come into flower. The clear skies of these days are named after them.',
  'Crickets sing close to the door, drawing nearer to the house as the nights cool.',
  // soko
  'After a cold night, grass and rooftops wear a thin coat of frost.',
  'Light rain comes and is gone again. Each shower brings winter a step closer.',
  'Maples and ivy change colour, and the hills dress in red and gold.',
  // ritto
  'Sasanqua camellias open in the hedges, just when other flowers have grown scarce.',
  'The ground starts to freeze. Needle ice crunches underfoot on the morning path.',
  'Narcissus opens with a clean scent. Its old name, “golden cup”, describes the centre of the flower.',
  // shosetsu
  'The sun weakens and the air dries, and rainbows become rare.',
  'The north wind sweeps off the leaves, and more sky shows through the branches.',
  'Among glossy evergreen leaves, the small fruit of the tachibana turns yellow.',
  // taisetsu
  'Heavy cloud closes over the sky, and winter begins in earnest.',
  'Well fed on autumn’s nuts and berries, bears settle into their dens to wait for spring.',
  'Salmon that grew up at sea crowd up the rivers where they were born.',
  // toji
  'In the withered fields, self-heal puts up small new leaves.',
  'The great deer are said to drop their antlers now. New ones will grow in their place.',
  'Under the snow, the wheat is quietly putting out its shoots.',
  // shokan
  'Water parsley grows thick in the cold shallows. It is one of the seven herbs of spring.',
  'The surface is frozen, but deep in the ground the springs have begun to move.',
  'The cock pheasant begins his sharp call for a mate.',
  // daikan
  'Butterbur buds push out of the frozen soil, a slightly bitter foretaste of spring.',
  'Thick ice seals the mountain streams. The cold is at its deepest.',
  'Sensing the longer days, hens begin to lay. Next comes the start of spring.',
];

export function describeMicroseason(microseason: Microseason): string {
  return getCyclicItem(DESCRIPTIONS, microseason);
}
