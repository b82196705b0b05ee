import { drawBrand } from './brand';
import { drawTiles } from './tiles';

await drawBrand('assets/brand');
await drawTiles('assets/tiles');
