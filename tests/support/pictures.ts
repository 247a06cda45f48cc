import type { Images } from '@/services/ports';

/** A drawn outdoor unit, 96 × 72. */
export const jpeg = Uint8Array.from(
  Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCABIAGADASIAAhEBAxEB/8QAGgABAQEBAQEBAAAAAAAAAAAAAAIGBQQBB//EADcQAAEEAQEEBQoFBQAAAAAAAAABAgMRBAUGEhXRFDFRVHEhMjQ1c4KTorHCEyJSYbJBgZGhwf/EABgBAQEBAQEAAAAAAAAAAAAAAAACAQME/8QAGREBAQEBAQEAAAAAAAAAAAAAABEBEgIx/9oADAMBAAIRAxEAPwDQ0KKoUe6vLE0KKoUKRNCiqFCkTQoqhQpE0KKoUKRNCiqFCkXQouhRzqoihRytoM3Iwuj9Hk3N/e3vyot1Xb4nG43qPePkbyJ33G55rXUKMpFq2qzO3YpHSO7GxNVfoVNqmrwLUz5I17HxIn1Qd43jWpoUZHjeo94+RvIcb1HvHyN5DvDjWuoUZHjeo94+RvI6eg6jl5ma+PIl32pGrkTdRPLadifuM95py7dCi6FFVMXQouhRFXGa2tT0T3/tOfoelrqmZuOVWwxpvSOT/SeKnS2uT0T3/tPZsY1nQchyeeslL4Ulf9OfpWO7j48OLEkUEbY2J/RqFSRsljVkjGvY7ra5LRSwSph9otHTTpmzQIvR5FpE/QvYcU3W1TWLokiu60c1W+N8rMKbjA7Wy3rKT2K/VDinb2U9ZSexX+TSs+s1qaFF0KLqYuhRdCiKqMvtgnofv/aeLZzVG6dlubMtQTUjl/SqdS/U6m1mLPkdE/Agkl3d+9xiurzewzvDc/uWT8J3Ixr9Ga5r2o5jkc1UtFRbRUPpgsVNaw0rHizGN691I3Kn+FSisp+u5bVbPHmOavW1Ilai/wBkQmNr17UatHlvbiY7kdFG7ec5Opzv28PKZ49XDc/uWT8J3IcNz+5ZPwncimPKdzZL1nL7Ff5NObw3P7lk/CdyOzsth5MGoyOnx5Y2rCqIr2KiXadoGnoUXQo2si6FAEKKFAAKFAAKFAAKFAAKFAAf/9k=',
    'base64',
  ),
);

export const picture = { uri: 'picture', opaque: true };

/** Node has no camera and no converter, so every picture is that one. */
export const images: Images = {
  pick: async () => [picture],
  toJpeg: async ({ uri }) => ({ uri, bytes: jpeg, width: 96, height: 72 }),
};
