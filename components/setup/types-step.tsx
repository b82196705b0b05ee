import { PERFORMER_TYPES, PLACE_TYPES, SERVICE_TYPES, type ProfileType } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormBody } from '@/components/form/form-body';
import { FormIntro } from '@/components/form/form-intro';
import { Button, Grid, Text, TopBar } from '@/components/ui';
import { space } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useMe } from '@/contexts/member';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';
import { AccountBar } from './account-bar';
import { TypeTile } from './type-tile';

const GROUPS = [
  { name: 'performers', types: PERFORMER_TYPES },
  { name: 'places', types: [...PLACE_TYPES, ...SERVICE_TYPES] },
  { name: 'audience', types: ['fan'] },
] as const;

interface TypesStepProps {
  isFirst: boolean;
  chosen: readonly ProfileType[];
  onToggle: (type: ProfileType) => void;
  onContinue: () => void;
}

export function TypesStep({ isFirst, chosen, onToggle, onContinue }: TypesStepProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const held = useMe().profiles.map(({ type }) => type);
  const occasion = isFirst ? 'first' : 'more';

  const footer = (
    <>
      <Text variant="detail" tone="muted" centered numberOfLines={1} aria-live="polite">
        {dotted(...chosen.map(formats.type)) || t('setup.chooseOne')}
      </Text>
      <Button label={t('common.continue')} disabled={chosen.length === 0} onPress={onContinue} />
    </>
  );
  return (
    <>
      {isFirst ? <AccountBar /> : <TopBar exit="close" />}
      <FormBody footer={footer}>
        <FormIntro title={t(`setup.${occasion}.title`)} lead={t(`setup.${occasion}.lead`)} />
        {GROUPS.map(({ name, types }) => (
          <View key={name} role="group" aria-label={t(`setup.groups.${name}`)} style={styles.group}>
            <Text variant="section" role="heading" aria-level={2} style={styles.title}>
              {t(`setup.groups.${name}`)}
            </Text>
            <Grid narrowest={100} maxFontScale={MAX_FONT_SCALE}>
              {types.map((type) => (
                <TypeTile
                  key={type}
                  type={type}
                  isChosen={chosen.includes(type)}
                  isHeld={held.includes(type)}
                  onPress={() => onToggle(type)}
                />
              ))}
            </Grid>
          </View>
        ))}
      </FormBody>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12 },
  title: { paddingHorizontal: space.xs },
});
