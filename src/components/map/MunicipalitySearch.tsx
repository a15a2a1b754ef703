import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/ui/LinkRow';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TextField } from '@/components/ui/TextField';
import { useLanguage } from '@/context/LanguageContext';
import type { Municipality } from '@/domain/profile';
import { useFormats } from '@/hooks/useFormats';
import { searchMunicipalities } from '@/services/municipalities';
import { SPACING } from '@/theme';

interface MunicipalitySearchProps {
  /** Shown above the list while nothing is typed. */
  children: ReactNode;
  onSelect(municipality: Municipality): void;
}

export function MunicipalitySearch({ children, onSelect }: MunicipalitySearchProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMunicipalityWithPrefecture } = useFormats();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const municipalities = useMemo(() => searchMunicipalities(query), [query]);

  const header = (
    <View>
      {children}
      <Section title={t('map.location.municipalities')}>{null}</Section>
    </View>
  );

  return (
    <>
      <TextField
        label={t('map.location.search')}
        placeholder={t('map.location.searchPlaceholder')}
        value={text}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.field}
        onChangeText={setText}
      />
      <FlashList
        // A new list for each query starts at its best match.
        key={query}
        data={municipalities}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <LinkRow
            title={formatMunicipalityWithPrefecture(item)}
            description={language === 'ja' ? item.kana : item.name}
            trailingIcon={null}
            onPress={() => onSelect(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={<StatusMessage icon="search-outline" message={t('map.location.noMatch')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.gap },
  list: { paddingHorizontal: SPACING.gutter },
});
