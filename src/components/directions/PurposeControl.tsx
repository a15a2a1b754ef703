import { useTranslation } from 'react-i18next';

import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { DIRECTION_PURPOSES, type DirectionPurpose } from '@/domain/direction';

interface PurposeControlProps {
  purpose: DirectionPurpose;
  onChange(purpose: DirectionPurpose): void;
}

export function PurposeControl({ purpose, onChange }: PurposeControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedButtons
      label={t('personalDirections.purpose')}
      options={DIRECTION_PURPOSES.map((value) => ({
        value,
        label: t(`personalDirections.purposes.${value}`),
      }))}
      value={purpose}
      onChange={onChange}
    />
  );
}
