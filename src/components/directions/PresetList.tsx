import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { DirectionPreset } from '@/domain/direction';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectPresets } from '@/store/presetsSlice';

import { PresetRow } from './PresetRow';

interface PresetListProps {
  canSave: boolean;
  onSave(): void;
  onOpen(preset: DirectionPreset): void;
  onRename(preset: DirectionPreset): void;
  onDelete(preset: DirectionPreset): void;
}

export function PresetList({ canSave, onSave, onOpen, onRename, onDelete }: PresetListProps) {
  const { t } = useTranslation();
  const presets = useAppSelector(selectPresets);

  return (
    <>
      {presets.length === 0 ? (
        <StatusMessage icon="bookmark-outline" message={t('map.presets.empty')} />
      ) : (
        <ListCard backgroundColor="background">
          {presets.map((preset) => (
            <PresetRow
              key={preset.id}
              preset={preset}
              onOpen={() => onOpen(preset)}
              onRename={() => onRename(preset)}
              onDelete={() => onDelete(preset)}
            />
          ))}
        </ListCard>
      )}
      <Button icon="add" label={t('map.presets.saveCurrent')} disabled={!canSave} onPress={onSave} />
      {!canSave && <InlineMessage kind="info">{t('map.presets.nothingToSave')}</InlineMessage>}
    </>
  );
}
