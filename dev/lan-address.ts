import { networkInterfaces } from 'node:os';
import { SetupError } from '../server/src/setup-error';

/** Expo's own setting chooses, on a computer that is on several networks. */
export function lanAddress(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? outward?.address;
  if (!address) throw new SetupError('This computer is on no network: join the one of the phone.');
  return address;
}
