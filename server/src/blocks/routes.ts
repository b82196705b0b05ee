import { defineFeature } from '../feature';
import { BlockRow } from './block.entity';

export const blocks = defineFeature({}, { entities: [BlockRow], handlers: () => ({}) });
