import type { Language } from '@tarima/contract';

export type Street = readonly [name: string, district: string, lat: number, lng: number];

export const STREETS = {
  Madrid: [
    ['Calle de la Palma', 'Malasaña', 40.4268, -3.7049],
    ['Calle de Embajadores', 'Lavapiés', 40.4077, -3.7042],
    ['Calle de las Huertas', 'Las Letras', 40.4138, -3.6985],
    ['Calle de Galileo', 'Chamberí', 40.4354, -3.7106],
    ['Paseo de las Delicias', 'Arganzuela', 40.4005, -3.6939],
    ['Calle de Bravo Murillo', 'Tetuán', 40.4569, -3.7018],
    ['Avenida de Pedro Díez', 'Carabanchel', 40.3915, -3.7305],
    ['Avenida de la Albufera', 'Vallecas', 40.3944, -3.6621],
    ['Calle de López de Hoyos', 'Prosperidad', 40.4447, -3.6731],
    ['Calle de Toledo', 'La Latina', 40.4099, -3.7092],
    ['Calle de Hortaleza', 'Chueca', 40.4233, -3.6992],
    ['Calle de Alcalá', 'Ventas', 40.4321, -3.6552],
    ['Paseo de Extremadura', 'Puerta del Ángel', 40.4121, -3.7318],
    ['Calle de Ferraz', 'Argüelles', 40.4281, -3.7181],
    ['Calle de Narváez', 'Retiro', 40.4198, -3.6752],
    ['Calle de Marcelo Usera', 'Usera', 40.3862, -3.7039],
    ['Calle de Julián Camarillo', 'San Blas', 40.4349, -3.6281],
  ],
  Getafe: [
    ['Calle Madrid', 'Getafe', 40.3101, -3.7291],
    ['Calle Toledo', 'Getafe', 40.3012, -3.7352],
  ],
  'Alcalá de Henares': [
    ['Calle Libreros', 'Alcalá', 40.4841, -3.3631],
    ['Vía Complutense', 'Alcalá', 40.4872, -3.3649],
  ],
  Barcelona: [
    ['Carrer de Verdi', 'Gràcia', 41.4045, 2.1566],
    ['Carrer de Pallars', 'Poblenou', 41.3992, 2.1951],
    ['Carrer dels Tallers', 'El Raval', 41.3849, 2.1671],
    ['Carrer de Blai', 'Poble-sec', 41.3738, 2.1637],
    ['Carrer de Sants', 'Sants', 41.3756, 2.1351],
    ['Carrer de Girona', 'el Eixample', 41.3958, 2.1697],
    ['Carrer Gran de Sant Andreu', 'Sant Andreu', 41.4341, 2.1897],
  ],
  Valencia: [
    ['Carrer de Cadis', 'Russafa', 39.4611, -0.3741],
    ['Carrer de Quart', 'El Carme', 39.4757, -0.3838],
    ['Carrer de la Reina', 'El Cabanyal', 39.4679, -0.3293],
    ['Carrer del Baró de Sant Petrillo', 'Benimaclet', 39.4859, -0.3592],
    ['Avinguda del Port', 'Camins al Grau', 39.4659, -0.3489],
  ],
  Sevilla: [
    ['Calle Feria', 'la Alameda', 37.3991, -5.9914],
    ['Calle Pureza', 'Triana', 37.3838, -6.0012],
    ['Calle San Luis', 'la Macarena', 37.3996, -5.9884],
    ['Calle Luis Montoto', 'Nervión', 37.3868, -5.9751],
    ['Calle Adriano', 'El Arenal', 37.3868, -5.9989],
  ],
  Bilbao: [
    ['Calle Somera', 'el Casco Viejo', 43.2566, -2.9229],
    ['Ribera de Deusto', 'Zorrotzaurre', 43.2721, -2.9601],
    ['Calle Dos de Mayo', 'San Francisco', 43.2574, -2.9292],
    ['Calle Licenciado Poza', 'Indautxu', 43.2626, -2.9412],
    ['Calle Santutxu', 'Santutxu', 43.2541, -2.9121],
    ['Alameda de Mazarredo', 'Abando', 43.2655, -2.9301],
  ],
  Barakaldo: [
    ['Paseo de los Fueros', 'Barakaldo', 43.2969, -2.9889],
    ['Avenida de la Libertad', 'Barakaldo', 43.2949, -2.9921],
  ],
  Getxo: [
    ['Avenida Basagoiti', 'Algorta', 43.3521, -3.0121],
    ['Calle Mayor', 'Las Arenas', 43.3258, -3.0129],
  ],
  Zaragoza: [
    ['Calle de las Armas', 'El Gancho', 41.6571, -0.8871],
    ['Calle del Heroísmo', 'la Magdalena', 41.6501, -0.8741],
    ['Avenida de Madrid', 'Delicias', 41.6541, -0.9051],
  ],
  Granada: [
    ['Calle Elvira', 'el Albaicín', 37.1799, -3.5985],
    ['Calle Molinos', 'el Realejo', 37.1719, -3.5921],
    ['Calle Gonzalo Gallas', 'Ronda', 37.1791, -3.6091],
  ],
  'Santiago de Compostela': [
    ['Rúa de San Pedro', 'San Pedro', 42.8821, -8.5371],
    ['Rúa do Hórreo', 'el Ensanche', 42.8741, -8.5451],
  ],
  'Santa Cruz de Tenerife': [
    ['Calle de la Noria', 'La Noria', 28.4641, -16.2511],
    ['Calle de la Rosa', 'El Toscal', 28.4719, -16.2489],
  ],
  London: [
    ['Kingsland Road', 'Dalston', 51.5419, -0.0761],
    ['Chalk Farm Road', 'Camden', 51.5427, -0.1485],
    ['Coldharbour Lane', 'Brixton', 51.4621, -0.1109],
    ['Mare Street', 'Hackney', 51.5411, -0.0554],
    ['Rye Lane', 'Peckham', 51.4696, -0.0681],
    ['Holloway Road', 'Islington', 51.5531, -0.1121],
    ['Berwick Street', 'Soho', 51.5141, -0.1352],
  ],
} satisfies Record<string, Street[]>;

export type Town = keyof typeof STREETS;

export interface Locale {
  readonly language: Language;
  readonly country: string;
  readonly currency: 'EUR' | 'GBP';
  readonly time_zone: string;
}

export function localeOf(town: Town): Locale {
  if (town === 'London')
    return { language: 'en', country: 'GB', currency: 'GBP', time_zone: 'Europe/London' };
  const time_zone = town === 'Santa Cruz de Tenerife' ? 'Atlantic/Canary' : 'Europe/Madrid';
  return { language: 'es', country: 'ES', currency: 'EUR', time_zone };
}
