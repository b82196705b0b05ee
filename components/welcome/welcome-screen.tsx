import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LanguageSheet } from '@/components/settings/language-sheet';
import { Mark } from '@/components/shell/mark';
import { ProviderButtons } from '@/components/social/provider-buttons';
import { Button, Icon, Screen, ScreenScroll, Text, Touchable } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { COLUMN_WIDTH, radius, SMALL_PHONE_WIDTH, space, TOUCH_TARGET } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import { Consent } from './consent';
import { DriftingShapes } from './drifting-shapes';
import { SupportAddress } from './support-address';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const languageSheet = useOverlay();
  const { width } = useWindowDimensions();
  const isSmallPhone = width < SMALL_PHONE_WIDTH;
  const hasTwoColumns = width >= 2 * COLUMN_WIDTH.narrow;

  return (
    <Screen bleed width={hasTwoColumns ? 'wide' : 'readable'}>
      <ScreenScroll contentContainerStyle={[styles.page, hasTwoColumns && styles.columns]}>
        <DriftingShapes layout={hasTwoColumns ? 'beside' : 'above'} />
        <View style={[styles.words, hasTwoColumns && styles.wordsColumn]}>
          <View style={styles.line}>
            <Mark size={32} />
            <Text variant="title">Tarima</Text>
          </View>
          <Text variant={isSmallPhone ? 'display' : 'hero'} weight="regular" role="heading">
            {t('welcome.headline')}
          </Text>
          <Text tone="muted">{t('welcome.pitch')}</Text>
          <Touchable
            aria-label={`${t('settings.language')}: ${languageName}`}
            onPress={languageSheet.open}
            style={[styles.line, styles.language]}
          >
            <Icon name="translate" size={22} />
            <Text variant="subtitle">{languageName}</Text>
            <Icon name="expand-more" size={20} tone="muted" />
          </Touchable>
          <Button
            icon="mail-outline"
            label={t('welcome.email')}
            onPress={() => router.push('/email')}
          />
          <ProviderButtons />
          <View style={styles.smallPrint}>
            <Consent />
            <SupportAddress />
          </View>
        </View>
      </ScreenScroll>
      <LanguageSheet overlay={languageSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 0, paddingTop: 0, paddingHorizontal: 0, overflow: 'hidden' },
  words: { gap: space.sm, paddingHorizontal: space.lg },
  columns: { flexDirection: 'row', gap: space.xl, paddingTop: space.lg },
  wordsColumn: { width: COLUMN_WIDTH.narrow, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  language: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start', borderRadius: radius.md },
  smallPrint: { marginTop: space.sm, marginBottom: -space.md },
});
