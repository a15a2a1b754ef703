import type { FortuneSubject } from '@/domain/fortune';

/** 戊辰 辛酉 戊寅 壬戌. */
export const FORTUNE_SUBJECT: FortuneSubject = {
  birthDate: '1988-09-20',
  birthTime: { hour: 19, minute: 30 },
  familyName: '山田',
  givenName: '花子',
};
