import type { Glossary } from '@/types/glossary';

export const notes: Glossary['notes'] = {
  computedLunarDate:
    '1873年より前の旧暦と、それをもとにした{六曜|ろくよう}などは計算による値です。当時発行された暦とは異なることがあります。',
  projectedHoliday: '再来年以降の祝日は、今の法律と天文計算にもとづく見込みです。今後変わることがあります。',
};
