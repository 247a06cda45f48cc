import type { Images } from '@/services/ports';

/** Node has no camera and no photo library, so nothing is ever picked or converted. */
export const images: Images = {
  pick: async () => 'denied',
  toJpeg: () => Promise.reject(new Error('Pictures are converted on phones and on web only')),
};
