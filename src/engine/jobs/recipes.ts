import type { Quad } from '../../types/geometry';
import type { PageRecipe } from '../../types/page';

export const cropOnly = (crop: Quad | null): PageRecipe => ({
  crop,
  rotation: 0,
  filter: 'original',
});
