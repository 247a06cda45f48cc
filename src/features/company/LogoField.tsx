import { useField } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { getLogoUri, pickLogo } from '@/services/company/logo';
import { Button, IconButton } from '@/ui/Button';
import { useT } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { useServices } from '@/ui/services';
import { useQueryOnce } from '@/ui/useQuery';

const text = {
  logo: { en: 'Logo', fr: 'Logo' },
  library: { en: 'Choose a picture', fr: 'Choisir une image' },
  camera: { en: 'Camera', fr: 'Photo' },
  remove: { en: 'Remove the logo', fr: 'Retirer le logo' },
};

export function LogoField(): ReactElement {
  const ctx = useServices();
  const t = useT();
  const [{ value }, , { setValue }] = useField<string | null>('logoSha256');
  const uri = useQueryOnce(getLogoUri, value).data;
  const pick = (source: 'camera' | 'library') => async () =>
    setValue((await pickLogo(ctx, source)) ?? value);
  return (
    <Plate title={text.logo}>
      {uri && (
        <Inline>
          <Image
            source={{ uri }}
            accessibilityLabel={t(text.logo)}
            resizeMode="contain"
            style={styles.logo}
          />
          <IconButton label={text.remove} icon={Trash} onPress={() => setValue(null)} />
        </Inline>
      )}
      <Inline>
        <Button fill label={text.library} icon={ImageIcon} onPress={pick('library')} />
        <Button label={text.camera} icon={Camera} onPress={pick('camera')} />
      </Inline>
    </Plate>
  );
}

const styles = StyleSheet.create({ logo: { flex: 1, height: 72 } });
