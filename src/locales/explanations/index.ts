export { explainTerm } from './explainTerm';
export { getHolidayNote, getLunarDateNote } from './notes';
export type { DateTopicKind, TermExplanation, Topic } from './types';
