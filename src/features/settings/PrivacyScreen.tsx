import type { ReactElement } from 'react';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export const privacyTitle = { en: 'Privacy', fr: 'Confidentialité' };

const PARAGRAPHS = [
  {
    en: 'The app collects no data. It has no account, no analytics and no advertising. Your customers, photos and documents stay on this device, and leave it only when you share them.',
    fr: 'L’application ne collecte aucune donnée. Elle n’a ni compte, ni mesure d’audience, ni publicité. Vos clients, photos et documents restent sur cet appareil, et n’en sortent que si vous les partagez.',
  },
  {
    en: 'When you check for catalogue updates, it downloads public files. Like any server, that one sees your IP address. Purchases go through your phone’s store, under its own terms.',
    fr: 'Quand vous cherchez une mise à jour du catalogue, elle télécharge des fichiers publics. Comme tout serveur, celui-ci voit votre adresse IP. Les achats passent par la boutique du téléphone, selon ses propres conditions.',
  },
  {
    en: 'The camera, your photos and your contacts are read only for what you pick. Photos are stored without their location.',
    fr: 'L’appareil photo, vos photos et vos contacts ne sont lus que pour ce que vous choisissez. Les photos sont enregistrées sans leur position.',
  },
  {
    en: 'The app stays out of the system’s cloud backup, and removing it erases its data. A backup that you make is not encrypted: keep it somewhere safe.',
    fr: 'L’application reste hors de la sauvegarde en ligne du système, et la supprimer efface ses données. Vos sauvegardes ne sont pas chiffrées : rangez-les en lieu sûr.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title={privacyTitle}>
      <Plate>
        {PARAGRAPHS.map((paragraph) => (
          <Text key={paragraph.en}>{paragraph}</Text>
        ))}
      </Plate>
    </Screen>
  );
}
