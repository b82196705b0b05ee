import { expect } from '@playwright/test';

export const SOL = { lat: 40.4169, lng: -3.7035 };
export const BILBAO = { lat: 43.2627, lng: -2.9253 };

const KM_A_DEGREE = 111.195;
export const northOf = ({ lat, lng }, km) => ({ lat: lat + km / KM_A_DEGREE, lng });

/** Makes places of one type, from their inputs by name. Each needs an owner of its own. */
export function addPlaces(people, type, inputs) {
  return Promise.all(
    Object.entries(inputs).map(
      async ([display_name, input]) =>
        (await people.member({ type, display_name, ...input })).profile,
    ),
  );
}

export const card = (page, name) => page.getByRole('article', { name, exact: true });
export const searchField = (page) => page.getByRole('searchbox', { name: 'Rooms, venues, bands…' });
export const resultMap = (page) => page.getByRole('group', { name: 'Map of results' });

/** The list recycles its rows, so their order is read from where they are drawn. */
export function expectCards(page, names) {
  const fromTheTop = (cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().left - b.getBoundingClientRect().left)
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ ariaLabel }) => ariaLabel.replaceAll('\u00a0', ' '));
  return expect.poll(() => page.getByRole('article').evaluateAll(fromTheTop)).toEqual(names);
}

export function expectMarkers(page, names) {
  const markers = resultMap(page).getByRole('button', {
    name: /^(?!(Zoom in|Zoom out|Show every result)$)/,
  });
  const labels = (buttons) => buttons.map(({ ariaLabel }) => ariaLabel).sort();
  return expect.poll(() => markers.evaluateAll(labels)).toEqual([...names].sort());
}
