import type { ArticleBodies } from '@/types/articleTexts';

import { april } from './april';
import { august } from './august';
import { december } from './december';
import { february } from './february';
import { january } from './january';
import { july } from './july';
import { june } from './june';
import { march } from './march';
import { may } from './may';
import { november } from './november';
import { october } from './october';
import { september } from './september';

export const bodies: ArticleBodies = {
  ...january,
  ...february,
  ...march,
  ...april,
  ...may,
  ...june,
  ...july,
  ...august,
  ...september,
  ...october,
  ...november,
  ...december,
};
