import type { MonthName, MoonPhase } from '@/domain/almanac';

export const monthNames: Record<MonthName, string> = {
  mutsuki: 'Said to be the month when family and friends gather.',
  kisaragi: 'Said to be the month of putting on one more layer against the cold.',
  yayoi: 'Said to be the month when plants grow ever thicker.',
  uzuki: 'Said to be the month when the white deutzia flowers.',
  satsuki: 'Said to be the month of planting out rice seedlings.',
  minazuki: 'Written “without water”, but said to mean the month of water, when the paddies are full.',
  fumizuki: 'Said to be named for the poems offered at Tanabata, or for the swelling ears of rice.',
  hazuki: 'Said to be the month when leaves begin to fall.',
  nagatsuki: 'Said to be the month when the nights grow long.',
  kannazuki: 'Said to mean the month of the gods. Folklore has them all away at Izumo.',
  shimotsuki: 'Said to be the month when frost falls.',
  shiwasu: 'Popularly explained as the month so busy that even priests run.',
};

export const moonPhases: Record<MoonPhase, string> = {
  newMoon: 'The moon lies in the same direction as the sun and cannot be seen.',
  waxingCrescent: 'A slim moon in the western evening sky grows a little each day.',
  firstQuarter: 'A half moon, lit on the right, stands in the south at dusk.',
  waxingGibbous: 'The moon rises in the afternoon and grows rounder each day.',
  fullMoon: 'The full moon rises around sunset and shines all night.',
  waningGibbous: 'The moon rises later each night and wanes from the right.',
  lastQuarter: 'A half moon, lit on the left, rises at about midnight.',
  waningCrescent: 'In the eastern sky before dawn, the moon grows thinner each day.',
};
