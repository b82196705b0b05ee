import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { themedStyles } from '@/contexts/theme';

/** The terms and the minimum age, stated wherever an account can be made. */
export function Consent(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const links = {
    terms: <Link href="/legal/terms" style={styles.link} />,
    privacy: <Link href="/legal/privacy" style={styles.link} />,
  };
  return (
    <Text variant="caption" weight="regular" tone="muted" centered>
      <Trans t={t} i18nKey="welcome.consent" components={links} />
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
