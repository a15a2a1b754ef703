import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { useSystemActions } from '@/hooks/useSystemActions';

const CREDITS = [
  { id: 'weather', url: 'https://www.jma.go.jp/jma/kishou/info/coment.html' },
  { id: 'postalCodes', url: 'https://www.post.japanpost.jp/zipcode/download.html' },
  { id: 'municipalities', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'places', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'strokes', url: 'https://www.edrdg.org/edrdg/licence.html' },
  { id: 'sunAndMoon', url: 'https://github.com/6tail/tyme4ts' },
  { id: 'planets', url: 'https://github.com/cosinekitty/astronomy' },
  { id: 'fonts', url: 'https://openfontlicense.org' },
  { id: 'icons', url: 'https://ionic.io/ionicons' },
] as const;

export function CreditsSection() {
  const { t } = useTranslation();
  const { openWebPage } = useSystemActions();
  return (
    <Section title={t('about.creditsTitle')}>
      <ListCard>
        {CREDITS.map(({ id, url }) => (
          <LinkRow
            key={id}
            title={t(`about.credits.${id}.title`)}
            description={t(`about.credits.${id}.text`)}
            trailingIcon="open-outline"
            onPress={() => openWebPage(url)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
