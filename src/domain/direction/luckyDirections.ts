import {
  getSolarMonthRange,
  getSolarYearMonth,
  getYearStar,
  type DateRange,
  type NineStar,
  type SolarYearMonth,
} from '../almanac';
import { addDays, MAX_DATE, type IsoDate } from '../time';
import { clampToSupportedDates } from './dateRange';
import { COMPASS_POINTS } from './directionSystem';
import {
  getAfflictions,
  getMonthBoard,
  getYearBoard,
  type Affliction,
  type BoardPeriod,
  type NineStarBoard,
} from './nineStarBoard';

export const DIRECTION_PURPOSES = ['move', 'trip'] as const;

export type DirectionPurpose = (typeof DIRECTION_PURPOSES)[number];

export interface UnluckyReason {
  period: BoardPeriod;
  affliction: Affliction;
}

export interface DirectionAssessment {
  /** An index into `getSectors('nineStar')`. */
  directionIndex: number;
  /** Always false without a personal star, since the element rule cannot be checked. */
  isLucky: boolean;
  /** The year board's first. */
  reasons: UnluckyReason[];
}

export interface DirectionQuery {
  date: IsoDate;
  purpose: DirectionPurpose;
  personalStar: NineStar | null;
}

/** The date range is that of the solar month, for which the assessments hold. */
export interface NineStarDirections extends DateRange {
  boards: NineStarBoard[];
  /** All eight, clockwise from north. It is valid for none to be lucky. */
  assessments: DirectionAssessment[];
}

export interface LuckyMonthQuery extends DirectionQuery {
  directionIndex: number;
  personalStar: NineStar;
}

export type LuckyMonth = SolarYearMonth & DateRange;

/** Three years, because a year board rules a move out for twelve months at a time. */
export const LUCKY_MONTH_SEARCH_COUNT = 36;

/** 本命星: the star of the solar year of birth. */
export function getPersonalStar(birthDate: IsoDate): NineStar {
  return getYearStar(getSolarYearMonth(birthDate).solarYear);
}

function getBoards(month: SolarYearMonth, purpose: DirectionPurpose): NineStarBoard[] {
  const monthBoard = getMonthBoard(month);
  return purpose === 'move' ? [getYearBoard(month.solarYear), monthBoard] : [monthBoard];
}

function assessDirection(
  boards: readonly NineStarBoard[],
  directionIndex: number,
  personalStar: NineStar | null,
): DirectionAssessment {
  const reasons = boards.flatMap((board) =>
    getAfflictions(board, directionIndex, personalStar).map((affliction) => ({
      period: board.period,
      affliction,
    })),
  );
  return { directionIndex, isLucky: personalStar !== null && reasons.length === 0, reasons };
}

/** A move must be lucky on the year and month boards together, and a trip on the month board. */
export function getNineStarDirections({ date, purpose, personalStar }: DirectionQuery): NineStarDirections {
  const month = getSolarYearMonth(date);
  const boards = getBoards(month, purpose);
  return {
    ...clampToSupportedDates(getSolarMonthRange(month)),
    boards,
    assessments: COMPASS_POINTS.map((_, index) => assessDirection(boards, index, personalStar)),
  };
}

/**
 * The months in which one direction is lucky, among `LUCKY_MONTH_SEARCH_COUNT` solar months from that
 * of `date`. No range starts before `date` or passes the last supported date.
 */
export function findLuckyMonths({
  date,
  purpose,
  personalStar,
  directionIndex,
}: LuckyMonthQuery): LuckyMonth[] {
  const luckyMonths: LuckyMonth[] = [];
  let startDate = date;

  for (let monthIndex = 0; monthIndex < LUCKY_MONTH_SEARCH_COUNT; monthIndex++) {
    const month = getSolarYearMonth(startDate);
    const { endDate } = clampToSupportedDates(getSolarMonthRange(month));
    if (assessDirection(getBoards(month, purpose), directionIndex, personalStar).isLucky) {
      luckyMonths.push({ ...month, startDate, endDate });
    }
    if (endDate === MAX_DATE) break;
    startDate = addDays(endDate, 1);
  }
  return luckyMonths;
}
