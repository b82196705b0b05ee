import { defineFeature } from '../feature';
import { RatingRow } from './rating.entity';

export const ratings = defineFeature({}, { entities: [RatingRow], handlers: () => ({}) });
