import { answersOf, linkHost, termName } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row } from '@/components/ui';
import { space } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-language';
import { openLink } from '@/services/open-link';
import { CardSection } from './card-section';
import type { ProfileProps } from './profile-props';
import { call } from './use-main-actions';

/** What follows the host, which tells two pages of one site apart. */
const pathOf = (link: string): string => link.split('/').slice(3).join('/');

export function Contact({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const ways = answersOf(profile).flatMap((answer) => {
    const { icon } = answer;
    const label = termName(answer.label, language);
    if (answer.kind === 'phone') {
      return { icon, title: answer.value, detail: label, onPress: () => call(answer.value) };
    }
    if (answer.kind !== 'link' && answer.kind !== 'links') return [];
    return [answer.value].flat().map((link) => ({
      icon,
      title: linkHost(link),
      detail: pathOf(link) || label,
      onPress: () => openLink(link),
    }));
  });
  if (ways.length === 0) return null;

  return (
    <CardSection title={t('profile.contact')} style={styles.card}>
      {ways.map(({ icon, ...way }, index) => (
        <Row
          key={index}
          role="link"
          leading={<Icon name={icon} tone="primary" />}
          trailing={<Icon name="north-east" size={18} tone="muted" />}
          {...way}
        />
      ))}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: space.sm },
});
