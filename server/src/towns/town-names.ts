/** Tarima's first country. Its towns come first for someone whose own country is unknown. */
export const HOME_COUNTRY = 'ES';

/** SQL for the magnitudes of `town_names`, from the largest cities down. Its index starts there. */
export const MAGNITUDES = `'{8,7,6,5,4,3}'::integer[]`;

/** How many times larger a foreign town must be to outweigh a namesake in these countries. */
const ADVANTAGE = { own: 30, home: 5 };

/** A factor and not a priority, because "Berlín" is also the exact name of a small town. */
const ACCENT_MATCH_FACTOR = 5;

/**
 * SQL for the towns with a folded `name`, the likeliest first for someone in `country`. A town that
 * is spelled as `accentedName` ranks higher. Each parameter is an SQL expression.
 */
export function buildTownsNamedSql(name: string, country: string, accentedName = 'NULL'): string {
  return `
    SELECT t.* FROM town_names n JOIN towns t ON t.id = n.town_id
    WHERE n.magnitude = ANY (${MAGNITUDES}) AND n.name = ${name}
    ORDER BY n.weight::bigint * CASE n.country
      WHEN ${country} THEN ${ADVANTAGE.own} WHEN '${HOME_COUNTRY}' THEN ${ADVANTAGE.home} ELSE 1
    END * CASE lower(t.name) WHEN lower(${accentedName}) THEN ${ACCENT_MATCH_FACTOR} ELSE 1 END DESC,
    t.id`;
}
