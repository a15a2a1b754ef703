import type { FortuneInputsByMethod, MainStar, SubordinateStar } from '@/domain/fortune';
import type { LifeStage, StarDirection } from '@/types/fortuneTexts';

import type { Paragraph, TemplateContext } from './context';

/** A star that occupies several positions is described once, for all of them. */
function groupPositionsByStar<Position, Star>(entries: [Position, Star][]): [Star, Position[]][] {
  const positionsByStar = new Map<Star, Position[]>();
  for (const [position, star] of entries) {
    positionsByStar.set(star, [...(positionsByStar.get(star) ?? []), position]);
  }
  return [...positionsByStar];
}

export function describeCenterStar(
  star: MainStar,
  { sanmeigaku, phrases, terms }: TemplateContext,
): Paragraph {
  return [phrases.introduceCenterStar(terms.mainStars[star]), sanmeigaku.mainStars[star].nature];
}

export function describeDirections(
  entries: [StarDirection, MainStar][],
  { sanmeigaku, phrases, terms }: TemplateContext,
): Paragraph {
  return groupPositionsByStar(entries).map(([star, directions], index) => {
    const people = directions.map((direction) => sanmeigaku.directions[direction]);
    return phrases.describeDirections(people, terms.mainStars[star], sanmeigaku.mainStars[star].gift, index);
  });
}

function describeLifeStages(
  entries: [LifeStage, SubordinateStar][],
  { sanmeigaku, phrases, terms }: TemplateContext,
): Paragraph {
  return groupPositionsByStar(entries).flatMap(([star, stages]) => {
    const stageNames = stages.map((stage) => sanmeigaku.lifeStages[stage]);
    return [
      phrases.introduceLifeStages(stageNames, terms.subordinateStars[star]),
      sanmeigaku.subordinateStars[star],
    ];
  });
}

export function describeSanmeigaku(
  inputs: FortuneInputsByMethod['sanmeigaku'],
  context: TemplateContext,
): Paragraph[] {
  return [
    describeCenterStar(inputs.centerStar, context),
    describeDirections(
      [
        ['north', inputs.northStar],
        ['south', inputs.southStar],
        ['east', inputs.eastStar],
        ['west', inputs.westStar],
      ],
      context,
    ),
    describeLifeStages(
      [
        ['youth', inputs.youthStar],
        ['middleAge', inputs.middleAgeStar],
        ['oldAge', inputs.oldAgeStar],
      ],
      context,
    ),
  ];
}
