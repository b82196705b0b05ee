import { join } from 'node:path';
import { Random } from '../lib/random';
import { PALETTES, type Palette, type Style } from './palettes';
import { classroom, guitarWall, practiceDesk, rehearsalRoom } from './scenes/rooms';
import { clubStage, festival } from './scenes/stages';
import { controlRoom, workshop } from './scenes/workplaces';
import { render } from './svg';

const TILE_SIZE = 720;

const TILES: Record<string, [Style, Palette]> = {
  rehearsal_space: [rehearsalRoom, PALETTES.ember],
  venue: [clubStage, PALETTES.violet],
  studio: [controlRoom, PALETTES.lagoon],
  shop: [guitarWall, PALETTES.mustard],
  training_centre: [classroom, PALETTES.cobalt],
  luthier: [workshop, PALETTES.forest],
  concerts: [festival, PALETTES.fuchsia],
  lessons: [practiceDesk, PALETTES.clay],
};

/** Draws the pictures of Discover's mosaic. */
export async function drawTiles(folder: string): Promise<void> {
  for (const [name, [scene, palette]] of Object.entries(TILES)) {
    await render(scene(palette, new Random(name)), TILE_SIZE)
      .webp({ quality: 82, smartSubsample: true })
      .toFile(join(folder, `${name}.webp`));
  }
}
