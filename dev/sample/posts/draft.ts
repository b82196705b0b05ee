import type { PostInput, ProfileType } from '@tarima/contract';
import { nth } from '../../../scripts/lib/random';
import type { InBothLanguages } from '../cast/persona';
import type { SampleFile } from '../files';
import type { Member } from '../load/loader';

/** A post before its files are uploaded. */
export interface Draft {
  readonly author: Member;
  readonly input: PostInput;
  readonly files?: SampleFile[];
}

/** Something to post, led by the type of profile that would post it. */
type Script = readonly [ProfileType, ...unknown[]];

function handOut<Item extends Script>(
  scripts: readonly Item[],
  members: Member[],
  stride: number,
): [Member, Item][] {
  return scripts.map((script) => {
    const [type] = script;
    const turn = scripts.filter(([other]) => other === type).indexOf(script);
    return [
      nth(
        members.filter((member) => member.type === type),
        turn * stride,
      ),
      script,
    ];
  });
}

/** Finds authors. Each Spanish script is used in Madrid, and again where no Madrid feed shows it. */
export function withAuthors<Item extends Script>(
  scripts: InBothLanguages<Item>,
  members: Member[],
): [Member, Item][] {
  const madrid = members.filter(({ city }) => city === 'Madrid');
  const london = members.filter(({ city }) => city === 'London');
  const elsewhere = members.filter(({ city }) => city !== 'Madrid' && city !== 'London');
  return [
    ...handOut(scripts.es, madrid, 1),
    ...handOut(scripts.es, elsewhere, 5),
    ...handOut(scripts.en, london, 1),
  ];
}
