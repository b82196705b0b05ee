import { ForwardMigration } from '../database/forward-migration';

export class NearestIndexes1799000001000 extends ForwardMigration {
  protected readonly sql = `
    DROP INDEX search_points_spot_labels_lat_lng_idx;

    -- No query reads the first key: it decides how pages split. Pages split by point do not overlap,
    -- where those split by cube do, so a nearest-first scan reads far fewer.
    CREATE INDEX search_points_spot_idx ON search_points
      USING gist (point(lng + globe * 1000, lat), spot, labels) INCLUDE (lat, lng);

    -- Most places have a point to themselves, so a filtered search among them skips search_points.
    CREATE INDEX profile_search_place_idx ON profile_search
      USING gist (point(lng + type_number * 1000, lat), globe_point(type_number, lat, lng), words)
      WHERE type_number < 100 AND lat IS NOT NULL;
  `;
}
