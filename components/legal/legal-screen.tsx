import {
  LEGAL_UPDATED_ON,
  legalDocument,
  type LegalName,
  type LegalSection,
} from '@tarima/contract/legal';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormIntro } from '@/components/form/form-intro';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Card, Chip, ChipGroup, Loaded, Screen, ScreenScroll, Text, TopBar } from '@/components/ui';
import { space } from '@/constants/layout';
import { useAbout } from '@/hooks/account';
import { useFormats } from '@/hooks/use-formats';
import { useLanguage } from '@/hooks/use-language';
import { openLink } from '@/services/open-link';

const PAGES: readonly LegalName[] = ['terms', 'privacy', 'credits'];

export function LegalScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const formats = useFormats();
  const about = useAbout();
  const { page } = useLocalSearchParams<{ page: string }>();
  const name = PAGES.find((known) => known === page);
  if (!name) return <NotFoundScreen />;

  return (
    <Screen>
      <TopBar />
      <Loaded query={about}>
        {({ support_email }) => {
          const { title, summary, sections } = legalDocument(name, language, support_email);
          return (
            <ScreenScroll contentContainerStyle={styles.page}>
              <FormIntro title={title} lead={summary} />
              {sections.map((section) => (
                <Clause key={section.heading} {...section} />
              ))}
              <Text variant="caption" tone="muted" centered>
                {t('settings.updatedOn', { date: formats.date(LEGAL_UPDATED_ON) })}
              </Text>
            </ScreenScroll>
          );
        }}
      </Loaded>
    </Screen>
  );
}

function Clause({ heading, paragraphs = [], items = [], links }: LegalSection): ReactNode {
  return (
    <Card>
      <Text variant="section" role="heading" aria-level={2}>
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="muted" selectable>
          {paragraph}
        </Text>
      ))}
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Text tone="primary" aria-hidden>
            •
          </Text>
          <Text tone="muted" selectable style={styles.itemText}>
            {item}
          </Text>
        </View>
      ))}
      {links && (
        <ChipGroup>
          {links.map(({ label, url }) => (
            <Chip key={url} icon="open-in-new" label={label} onPress={() => openLink(url)} />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md },
  item: { flexDirection: 'row', gap: space.sm },
  itemText: { flex: 1 },
});
