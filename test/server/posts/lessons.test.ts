import { expect, test } from 'vitest';
import { reviewer } from '../../support/posts';
import { allIds } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { publish } = await reviewer(server);
const teacher = await server.member({ type: 'teacher', city: 'London' });
const pupil = await server.member();

const advertise = (lesson) => publish(teacher, 'lesson', { lesson });
const guitar = await advertise({ subject: 'Guitar', price_per_hour: '22.5' });
const flamenco = await advertise({ subject: 'guitarra flamenca', mode: 'both', city: 'Málaga' });
const theory = await advertise({ subject: 'music theory', mode: 'online', city: undefined });
const zanfona = await advertise({ subject: 'Zanfoña barroca' });

test("a price takes the currency of the teacher's profile, and own subjects stay as typed", () => {
  expect(guitar.lesson).toMatchObject({
    subject: 'guitar',
    price_per_hour: '22.50',
    currency: 'GBP',
  });
  expect(zanfona.lesson).toMatchObject({ subject: 'Zanfoña barroca', price_per_hour: null });
});

test.each([
  [{}, [zanfona, theory, flamenco, guitar]],
  [{ subject: 'GUITARRA' }, [flamenco, guitar]],
  [{ subject: 'flamenco_guitar' }, [flamenco]],
  [{ subject: 'solfeo' }, [theory]],
  [{ subject: 'zanfona  barroca' }, [zanfona]],
  [{ mode: 'online' }, [theory, flamenco]],
  [{ mode: 'in_person' }, [zanfona, flamenco, guitar]],
  [{ city: 'malaga' }, [flamenco]],
  [{ subject: 'guitar', town_id: guitar.lesson.town_id }, [guitar]],
])('lessons filtered by %o', async (query, adverts) => {
  expect(await allIds(pupil.listLessons, { query }, 2)).toEqual(adverts.map(({ id }) => id));
});
