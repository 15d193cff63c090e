import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { myCinemasAtom } from '@/atoms/cinemas/favourites';
import { adConsentAtom, languageAtom } from '@/atoms/settings';
import { clearCacheAtom } from '@/atoms/snapshots/cache';
import { MyCinemaRow } from '@/components/cinemas/MyCinemaRow';
import { Group } from '@/components/forms/Group';
import { Row } from '@/components/forms/Row';
import { Segments } from '@/components/forms/Segments';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { AppText } from '@/components/text/AppText';
import { useWording } from '@/hooks/useWording';
import { LANGUAGES } from '@/lib/models';

import { version } from '../../package.json';

export function SettingsScreen(): ReactElement {
  const { t } = useWording();
  const [language, setLanguage] = useAtom(languageAtom);
  const [adConsent, setAdConsent] = useAtom(adConsentAtom);
  const cinemas = useAtomValue(myCinemasAtom);
  const clearCache = useSetAtom(clearCacheAtom);

  return (
    <Page>
      <TitleBar isLarge title={t('tabs.settings')} />
      <ScrollView contentContainerClassName="gap-2 px-4 pb-6 pt-2">
        <Group>
          <Row label={t('settings.language')}>
            <Segments
              label={t('settings.language')}
              options={LANGUAGES}
              value={language}
              getLabel={(option) => t(`settings.languages.${option}`)}
              isSnug
              className="max-w-full"
              onChange={setLanguage}
            />
          </Row>
        </Group>
        <Group title={t('search.myCinemas')}>
          {cinemas.map((cinema, index) => (
            <MyCinemaRow
              key={cinema.id}
              cinema={cinema}
              isFirst={index === 0}
              isLast={index === cinemas.length - 1}
            />
          ))}
          {cinemas.length === 0 && (
            <AppText tone="secondary" className="px-4 py-3.5">
              {t('settings.noCinemas')}
            </AppText>
          )}
        </Group>
        <Group title={t('settings.storage')} note={t('settings.cacheNote')}>
          <Row label={t('settings.clearCache')} tone="accent" onPress={clearCache} />
        </Group>
        <Group title={t('settings.ads')}>
          <Row label={t('settings.consentStatus')}>
            <AppText tone="secondary">{t(`settings.consents.${adConsent}`)}</AppText>
          </Row>
          <SwitchRow
            label={t('settings.adConsent')}
            isOn={adConsent === 'granted'}
            onChange={(isOn) => setAdConsent(isOn ? 'granted' : 'denied')}
          />
        </Group>
        <Group title={t('settings.about')} note={t('settings.version', { version })}>
          <AppText variant="control" className="px-4 py-3.5">
            {t('settings.unofficial')}
          </AppText>
        </Group>
      </ScrollView>
    </Page>
  );
}
