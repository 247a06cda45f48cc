import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import type { Message } from '@/i18n/message';
import { updateCatalogue } from '@/services/catalogue/updateCatalogue';
import { Button } from '@/ui/Button';
import { describeFailure } from '@/ui/failure';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { versionText } from './ModelScreen';

const text = {
  check: { en: 'Check for updates', fr: 'Rechercher une mise à jour' },
  updated: { en: 'Catalogue updated.', fr: 'Catalogue mis à jour.' },
  current: { en: 'The catalogue is up to date.', fr: 'Le catalogue est à jour.' },
};

export function UpdatePlate({ version }: { version: string }): ReactElement {
  const ctx = useServices();
  const [result, setResult] = useState<{ tone: 'good' | 'warn'; text: Message } | null>(null);
  async function check(): Promise<void> {
    setResult(null);
    try {
      setResult({
        tone: 'good',
        text: (await updateCatalogue(ctx)).updated ? text.updated : text.current,
      });
    } catch (error) {
      setResult({ tone: 'warn', text: describeFailure(error) });
    }
  }
  return (
    <Plate>
      <Text variant="strong" testID="catalogue-version">
        {versionText(version)}
      </Text>
      <Button label={text.check} icon={RefreshCw} onPress={check} />
      {result && <Notice {...result} />}
    </Plate>
  );
}
