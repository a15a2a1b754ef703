import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { LinkRow } from '@/components/ui/LinkRow';
import type { DirectionPreset } from '@/domain/direction';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';
import { useOriginLabel } from '@/hooks/useOriginLabel';

interface PresetRowProps {
  preset: DirectionPreset;
  onOpen(): void;
  onRename(): void;
  onDelete(): void;
}

export function PresetRow({ preset, onOpen, onRename, onDelete }: PresetRowProps) {
  const { t } = useTranslation();
  const { formatSelection } = useDirectionFormats();
  const { name, origin, system, directionIndexes, radiusKm } = preset;
  const area = `${useOriginLabel(origin)} · ${t('common.kilometres', { value: radiusKm })}`;

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <LinkRow
          title={name}
          description={`${formatSelection(system, directionIndexes)}\n${area}`}
          trailingIcon={null}
          onPress={onOpen}
        />
      </View>
      <View style={styles.actions}>
        <ActionIcon
          icon="create-outline"
          label={t('map.presets.rename', { name })}
          color="textMuted"
          onPress={onRename}
        />
        <ActionIcon
          icon="trash-outline"
          label={t('map.presets.delete', { name })}
          color="textMuted"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -10, flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
  actions: { flexDirection: 'row' },
});
