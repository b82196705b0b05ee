import { drawBrand } from './brand';

await drawBrand('assets/brand');
