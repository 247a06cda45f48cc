import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { common } from '@/i18n/common';
import { formatInstant } from '@/i18n/format';
import {
  deleteMedia,
  getMediaInAlbum,
  saveCaption,
  type MediaInAlbum,
} from '@/services/media/media';
import { getMediaUri } from '@/services/media/mediaFiles';
import { IconButton } from '@/ui/Button';
import { TouchSurface } from '@/ui/canvas/TouchSurface';
import { Viewport } from '@/ui/canvas/Viewport';
import { Draft } from '@/ui/Draft';
import { Input } from '@/ui/Input';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/overlays';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { NotSaved, useDraft } from '@/ui/useDraft';
import { useQueryOnce } from '@/ui/useQuery';
import { mediaText } from './text';

const MAX_CAPTION = 300;

const text = {
  caption: { en: 'Caption', fr: 'Légende' },
  previous: { en: 'Previous picture', fr: 'Image précédente' },
  next: { en: 'Next picture', fr: 'Image suivante' },
  draw: { en: 'Draw on it', fr: 'Dessiner dessus' },
  deleteTitle: { en: 'Delete this picture?', fr: 'Supprimer cette image ?' },
};

const Viewer = observer(function Viewer({ media }: { media: MediaInAlbum }): ReactElement {
  const { id, projectId, kind, takenAt, width, height, previousId, nextId } = media;
  const ctx = useServices();
  const { confirmDelete } = useOverlays();
  const [viewport] = useState(() => new Viewport(() => ({ x: 0, y: 0, width, height })));
  const caption = useDraft(
    () => new Draft(media.caption, (typed) => saveCaption(ctx, id, typed.trim())),
  );
  const uri = useQueryOnce(getMediaUri, id, 'full').data;
  const { offset, zoom } = viewport;

  async function remove(): Promise<void> {
    if (!(await confirmDelete(text.deleteTitle))) return;
    await deleteMedia(ctx, id);
    goBack();
  }

  return (
    <Screen
      title={mediaText[kind]}
      subtitle={formatInstant(takenAt)}
      scroll={false}
      actions={[
        {
          label: text.draw,
          icon: PenLine,
          onPress: () => router.replace(`/sketch?projectId=${projectId}&over=${id}`),
        },
        { label: common.delete, icon: Trash, onPress: remove },
      ]}
      footer={
        <>
          <NotSaved draft={caption} />
          <Inline gap="none" align="flex-end">
            <IconButton
              label={text.previous}
              icon={ChevronLeft}
              disabled={!previousId}
              onPress={() => router.setParams({ id: previousId })}
            />
            <Input
              fill
              label={text.caption}
              value={caption.content}
              maxLength={MAX_CAPTION}
              onChangeText={caption.set}
            />
            <IconButton
              label={text.next}
              icon={ChevronRight}
              disabled={!nextId}
              onPress={() => router.setParams({ id: nextId })}
            />
          </Inline>
        </>
      }
    >
      <TouchSurface label={mediaText[kind]} viewport={viewport}>
        {uri && viewport.width > 0 && (
          <Image
            aria-hidden
            source={{ uri }}
            resizeMethod="none"
            style={{
              position: 'absolute',
              left: offset.x,
              top: offset.y,
              width: width * zoom,
              height: height * zoom,
            }}
          />
        )}
      </TouchSurface>
    </Screen>
  );
});

export function MediaScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useQueryOnce(getMediaInAlbum, id)}>
      {(media) => <Viewer key={media.id} media={media} />}
    </Loaded>
  );
}
