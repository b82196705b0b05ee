import { defineFeature } from '../feature';
import { MediaRow } from './media.entity';

export const media = defineFeature({}, { entities: [MediaRow], handlers: () => ({}) });
