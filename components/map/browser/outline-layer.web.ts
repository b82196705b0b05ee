import { GridLayer, type Coords } from 'leaflet';
import type { Palette } from '@/constants/themes';
import { translucent } from '@/utils/colors';
import { TILE_SIZE } from '@/utils/map-view';
import type { Shape } from './countries.web';

/** The outline is true to a few kilometres. Any closer, it would put seafront places in the sea. */
export const CLOSEST_OUTLINE_ZOOM = 10;
const GRID_STEP = 32;

/** Tiles that are painted here: sea, land and borders from afar, and a fine grid from close by. */
export class OutlineLayer extends GridLayer {
  constructor(
    private readonly shapes: readonly Shape[] | undefined,
    private readonly colors: Palette,
  ) {
    super();
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const density = Math.ceil(devicePixelRatio);
    canvas.width = canvas.height = TILE_SIZE * density;
    const pen = canvas.getContext('2d');
    if (!pen) return canvas;

    pen.scale(density, density);
    if (this.shapes && tile.z <= CLOSEST_OUTLINE_ZOOM) this.paintLand(pen, tile, this.shapes);
    else this.paintGrid(pen);
    return canvas;
  }

  private paintGrid(pen: CanvasRenderingContext2D): void {
    for (let offset = 0; offset < TILE_SIZE; offset += GRID_STEP) {
      pen.fillStyle = translucent(this.colors.outline, offset % (4 * GRID_STEP) ? 0.07 : 0.15);
      pen.fillRect(offset, 0, 1, TILE_SIZE);
      pen.fillRect(0, offset, TILE_SIZE, 1);
    }
  }

  private paintLand(pen: CanvasRenderingContext2D, tile: Coords, shapes: readonly Shape[]): void {
    const side = 1 / 2 ** tile.z;
    pen.fillStyle = this.colors.sea;
    pen.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
    pen.scale(TILE_SIZE / side, TILE_SIZE / side);
    pen.fillStyle = this.colors.containerLow;
    pen.strokeStyle = translucent(this.colors.outline, 0.55);
    pen.lineWidth = side / TILE_SIZE;
    pen.lineJoin = 'round';

    // Shapes that run past the antimeridian reach in from the worlds on either side.
    for (const world of [-1, 0, 1]) {
      const [left, top] = [tile.x * side + world, tile.y * side];
      const touchesTile = (shape: Shape): boolean =>
        shape.right >= left &&
        shape.left <= left + side &&
        shape.bottom >= top &&
        shape.top <= top + side;
      pen.save();
      pen.translate(-left, -top);
      for (const { path } of shapes.filter(touchesTile)) {
        pen.fill(path);
        pen.stroke(path);
      }
      pen.restore();
    }
  }
}
