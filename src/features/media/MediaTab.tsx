import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { importPhotos } from '@/services/media/media';
import type { PictureSource } from '@/services/ports';
import { Body } from '@/ui/Body';
import { Button } from '@/ui/Button';
import { Gauge } from '@/ui/Gauge';
import { Inline } from '@/ui/layout';
import { useServices } from '@/ui/services';
import { MediaGrid } from './MediaGrid';
import { mediaText } from './text';

const text = {
  progress: { en: 'Adding the pictures', fr: 'Ajout des photos' },
};

export function MediaTab({ projectId }: { projectId: string }): ReactElement {
  const ctx = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const add = (source: PictureSource) => () =>
    importPhotos(ctx, projectId, source, (_, share) => setProgress(share)).finally(() =>
      setProgress(null),
    );

  return (
    <Body
      scroll={false}
      footer={
        <>
          {progress !== null && <Gauge label={text.progress} value={100 * progress} max={100} />}
          <Inline wrap>
            <Button
              label={mediaText.sketch}
              onPress={() => router.push(`/sketch?projectId=${projectId}`)}
            />
            <Button label={mediaText.library} icon={ImagePlus} onPress={add('library')} />
            <Button
              grow
              label={mediaText.camera}
              icon={Camera}
              variant="primary"
              onPress={add('camera')}
            />
          </Inline>
        </>
      }
    >
      <MediaGrid owner="projectId" id={projectId} />
    </Body>
  );
}
