import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Message } from '@/i18n/message';
import type { Glyph } from '@/ui/Icon';

export interface Section {
  path: string;
  label: Message;
  icon: Glyph;
}

export const HOME: Section = { path: '/', label: { en: 'Home', fr: 'Accueil' }, icon: House };

export const SECTIONS: readonly Section[] = [
  { path: '/customers', label: { en: 'Customers', fr: 'Clients' }, icon: Users },
  { path: '/projects', label: { en: 'Projects', fr: 'Chantiers' }, icon: HardHat },
  { path: '/documents', label: { en: 'Documents', fr: 'Documents' }, icon: FileText },
  { path: '/catalogue', label: { en: 'Catalogue', fr: 'Catalogue' }, icon: BookOpen },
  {
    path: '/troubleshooting',
    label: { en: 'Trouble\u00adshooting', fr: 'Dépannage' },
    icon: Wrench,
  },
  { path: '/settings', label: { en: 'Settings', fr: 'Réglages' }, icon: Settings },
];
