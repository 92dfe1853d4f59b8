import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { CreditsSection } from '../../components/settings/CreditsSection';
import { AppText } from '../../components/ui/AppText';
import { Caption } from '../../components/ui/Caption';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { RADII, SPACING } from '../../constants/layout';

const PRIVACY_TOPICS = [
  { key: 'storage', icon: 'phone-portrait-outline' },
  { key: 'tracking', icon: 'eye-off-outline' },
  { key: 'lookup', icon: 'globe-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <ScreenBody>
        <Card style={styles.identity}>
          <Image
            aria-hidden
            alt=""
            source={require('../../../assets/icon.png')}
            style={styles.icon}
          />
          <AppText variant="value">{t('about.name')}</AppText>
          <AppText color="secondaryText" align="center">
            {t('about.tagline')}
          </AppText>
          <Caption>{t('about.version', { version: Constants.expoConfig?.version })}</Caption>
        </Card>
        <SectionLabel title={t('about.privacy.title')} />
        <RowGroup>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`about.privacy.${key}.title`)}
              subtitle={t(`about.privacy.${key}.text`)}
            />
          ))}
        </RowGroup>
        <SectionLabel title={t('about.license.title')} />
        <RowGroup>
          <ListRow
            icon="code-slash-outline"
            title={t('about.license.name')}
            subtitle={t('about.license.text')}
          />
        </RowGroup>
        <CreditsSection />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  icon: { width: 72, height: 72, marginBottom: SPACING.xs, borderRadius: RADII.button },
});
