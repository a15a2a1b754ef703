import { object, string, type ObjectSchema } from 'yup';

import { isSupportedDate, type IsoDate } from '../time';

export interface SavedDay {
  date: IsoDate;
  /** May be empty. */
  note: string;
}

export const savedDaySchema: ObjectSchema<SavedDay> = object({
  date: string().required().test(isSupportedDate),
  note: string().defined(),
}).required();
