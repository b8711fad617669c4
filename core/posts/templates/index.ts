import type { TemplateName } from '@/types/post.types';

import type { Template } from '../scene.types';
import { adire, weave } from './cloth';
import { bunting, sash, sunrise } from './festive';
import { almanac, arch, vigil } from './formal';
import { mosaic, poster } from './modern';
import { photo } from './photo';
import { uli } from './uli';

export const TEMPLATES: Record<TemplateName, Template> = {
  sash,
  arch,
  sunrise,
  bunting,
  poster,
  mosaic,
  uli,
  adire,
  weave,
  almanac,
  vigil,
  photo,
};
