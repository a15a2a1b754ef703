import {
  getFortuneCharts,
  getFortuneInputs,
  getTodayValues,
  type AvailableInputs,
  type FortuneCharts,
  type FortuneSubject,
  type StrokeTable,
  type TodayValues,
} from '@/domain/fortune';
import type { IsoDate } from '@/domain/time';

export interface Fortune {
  charts: FortuneCharts;
  today: TodayValues;
  inputs: AvailableInputs;
}

export function loadStrokeTable(): StrokeTable {
  return require('@assets/data/strokes.json');
}

/** Every chart of `subject`, and each method's writer inputs for `date`. */
export function getFortune(subject: FortuneSubject, date: IsoDate): Fortune {
  const charts = getFortuneCharts(subject, loadStrokeTable());
  const today = getTodayValues(subject.birthDate, date);
  return { charts, today, inputs: getFortuneInputs(charts, today) };
}
