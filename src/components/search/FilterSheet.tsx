import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { ChipGroup, FilterChip } from '@/components/ui/FilterChip';
import { LinkRow } from '@/components/ui/LinkRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getTenchusatsuBranches } from '@/domain/almanac';
import {
  DAY_TYPES,
  getPurposeRule,
  hasActiveFilter,
  NO_FILTERS,
  type Purpose,
  type SearchFilters,
} from '@/domain/search';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useDayMarkLabel } from '@/hooks/useDayMarkLabel';
import { useFormats } from '@/hooks/useFormats';
import { selectPerson } from '@/store/profileSlice';

/** Monday to Friday, then the weekend: seven chips do not fit one row. */
const WEEKDAY_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 0],
];

interface FilterSheetProps {
  purpose: Purpose;
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
  onClose(): void;
}

/** Each change applies at once. */
export function FilterSheet({ purpose, filters, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branches } = useAlmanacTerms();
  const getMarkLabel = useDayMarkLabel();
  const { formatList, formatShortWeekday } = useFormats();
  const { birthDate } = useAppSelector(selectPerson);

  const toggleWeekday = (weekday: number) => {
    const weekdays = filters.weekdays.includes(weekday)
      ? filters.weekdays.filter((other) => other !== weekday)
      : WEEKDAY_ROWS.flat().filter((other) => other === weekday || filters.weekdays.includes(other));
    onChange({ ...filters, weekdays });
  };
  const openProfile = () => {
    onClose();
    navigation.navigate('Profile', { focusedField: 'birthDate' });
  };

  return (
    <Sheet
      title={t('search.filters.title')}
      footer={<Button label={t('search.showResults')} onPress={onClose} />}
      onClose={onClose}
    >
      <FieldGroup label={t('search.filters.dayType')}>
        <ChipGroup>
          {DAY_TYPES.map((dayType) => (
            <FilterChip
              key={dayType}
              label={t(`search.filters.dayTypes.${dayType}`)}
              role="radio"
              isSelected={dayType === filters.dayType}
              onPress={() => onChange({ ...filters, dayType })}
            />
          ))}
        </ChipGroup>
      </FieldGroup>
      <FieldGroup label={t('search.filters.weekdays')}>
        <View>
          {WEEKDAY_ROWS.map((weekdays, rowIndex) => (
            <ChipGroup key={rowIndex}>
              {weekdays.map((weekday) => (
                <FilterChip
                  key={weekday}
                  label={formatShortWeekday(weekday)}
                  isSelected={filters.weekdays.includes(weekday)}
                  onPress={() => toggleWeekday(weekday)}
                />
              ))}
            </ChipGroup>
          ))}
        </View>
      </FieldGroup>
      <View>
        <Divider />
        <SwitchRow
          label={t('search.filters.excludeCautions')}
          description={formatList(getPurposeRule(purpose).cautions.map(getMarkLabel))}
          value={filters.excludesCautions}
          onChange={(excludesCautions) => onChange({ ...filters, excludesCautions })}
        />
        <Divider />
        {birthDate ? (
          <SwitchRow
            label={t('search.filters.excludeTenchusatsu')}
            description={t('search.filters.tenchusatsuBranches', {
              branches: formatList(getTenchusatsuBranches(birthDate).map((branch) => branches[branch].label)),
            })}
            value={filters.excludesTenchusatsu}
            onChange={(excludesTenchusatsu) => onChange({ ...filters, excludesTenchusatsu })}
          />
        ) : (
          <LinkRow
            title={t('search.filters.addBirthDate')}
            description={t('search.filters.addBirthDateReason')}
            onPress={openProfile}
          />
        )}
        <Divider />
      </View>
      <Button
        label={t('search.filters.clear')}
        appearance="link"
        isCompact
        disabled={!hasActiveFilter(filters)}
        onPress={() => onChange(NO_FILTERS)}
      />
    </Sheet>
  );
}
