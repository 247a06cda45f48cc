import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Calculator from 'lucide-react-native/icons/calculator';
import Cylinder from 'lucide-react-native/icons/cylinder';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import KeyRound from 'lucide-react-native/icons/key-round';
import Package from 'lucide-react-native/icons/package';
import Save from 'lucide-react-native/icons/save';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { accountsTitle } from '@/features/accounts/AccountsScreen';
import { profileTitle } from '@/features/company/CompanyScreen';
import { legalTitle } from '@/features/company/LegalScreen';
import { libraryText } from '@/features/library/text';
import { describeLicence, licenceTitle } from '@/features/licence/text';
import { getCompany } from '@/services/company/company';
import { getLicenceStatus } from '@/services/licence/licence';
import { preferences } from '@/services/preferences';
import { Choice } from '@/ui/Choice';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { together, useQuery } from '@/ui/useQuery';
import { text as backupText } from '../backup/text';
import { fluidsTitle } from '../forms/FluidsScreen';
import { privacyTitle } from './PrivacyScreen';
import { SeriesRow } from './SeriesRow';

const text = {
  title: { en: 'Settings', fr: 'Réglages' },
  numbers: { en: 'Numbering', fr: 'Numérotation' },
  display: { en: 'Display', fr: 'Affichage' },
  language: {
    en: 'Language (documents stay in French)',
    fr: 'Langue (les documents restent en français)',
  },
  theme: { en: 'Theme', fr: 'Thème' },
  device: { en: 'Automatic', fr: 'Automatique' },
  light: { en: 'Light', fr: 'Clair' },
  dark: { en: 'Dark', fr: 'Sombre' },
};

const getSettings = together({
  company: getCompany,
  licence: getLicenceStatus,
  chosen: preferences.get,
});

export function SettingsScreen(): ReactElement | null {
  const ctx = useServices();
  const { company, licence, chosen } = useQuery(getSettings, '').data ?? {};
  if (!company || !licence || !chosen) return null;

  return (
    <Screen title={text.title} back={false}>
      <Plate flush>
        <Row
          icon={Building}
          title={profileTitle}
          subtitle={company.name}
          onPress={() => router.push('/company')}
        />
        <Row icon={Scale} title={legalTitle} onPress={() => router.push('/legal')} />
        <Row icon={Save} title={backupText.title} onPress={() => router.push('/backup')} />
        <Row icon={Calculator} title={accountsTitle} onPress={() => router.push('/accounts')} />
        <Row icon={Cylinder} title={fluidsTitle} onPress={() => router.push('/fluids')} />
        <Row
          icon={FileSpreadsheet}
          title={libraryText.myPrices}
          subtitle={libraryText.importHint}
          onPress={() => router.push('/prices')}
        />
        <Row icon={Package} title={libraryText.title} onPress={() => router.push('/library')} />
        <Row
          icon={KeyRound}
          title={licenceTitle}
          subtitle={describeLicence(licence)}
          onPress={() => router.push('/licence')}
        />
        <Row icon={ShieldCheck} title={privacyTitle} onPress={() => router.push('/privacy')} />
      </Plate>
      <Plate title={text.numbers} flush>
        <SeriesRow series="D" />
        <SeriesRow series="F" />
      </Plate>
      <Plate title={text.display}>
        <Choice
          label={text.language}
          value={chosen.language}
          options={[
            { value: 'device', label: text.device },
            { value: 'fr', label: 'Français' },
            { value: 'en', label: 'English' },
          ]}
          onChange={(language) => preferences.set(ctx, { ...chosen, language })}
        />
        <Choice
          label={text.theme}
          value={chosen.theme}
          options={(['device', 'light', 'dark'] as const).map((value) => ({
            value,
            label: text[value],
          }))}
          onChange={(theme) => preferences.set(ctx, { ...chosen, theme })}
        />
      </Plate>
    </Screen>
  );
}
