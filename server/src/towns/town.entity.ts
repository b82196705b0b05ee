import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A town of the GeoNames gazetteer. Rows are loaded once and never change. */
@Entity('towns')
@Index('towns_point_idx', { synchronize: false })
export class TownRow {
  @PrimaryColumn('integer')
  id!: number;

  @Column('integer')
  population!: number;

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @Column('text')
  name!: string;

  @Column('text')
  region!: string;

  @Column('text')
  country!: string;

  @Column('text')
  time_zone!: string;
}
